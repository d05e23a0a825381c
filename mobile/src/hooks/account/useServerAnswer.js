import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

const ASK_AGAIN_MS = 5000;

/** A query of what only the server knows. It is asked while the screen is in view, and kept for offline. */
export default function useServerAnswer(queryKey, queryFn, { enabled = true } = {}) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn,
    enabled: enabled && isFocused,
    refetchInterval: ASK_AGAIN_MS,
    retry: false,
    networkMode: 'always',
  });
}
