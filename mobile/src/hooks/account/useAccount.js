import { KEPT, useKept } from '../../stores/queries';

const UNREAD = { notices: [] };

/** Where this phone stands (see `readAccount`). Until the first read, `email` is `undefined`. */
export default function useAccount() {
  return useKept(KEPT.account) ?? UNREAD;
}
