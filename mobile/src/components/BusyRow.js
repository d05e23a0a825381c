import { ActivityIndicator } from 'react-native';
import usePalette from '../hooks/usePalette';
import ListRow from './ListRow';

/** A row that starts a step, and spins while the step runs. */
export default function BusyRow({ busy, trailing, ...props }) {
  const { tones } = usePalette();
  const spinner = <ActivityIndicator aria-hidden color={tones.quiet} />;
  return (
    <ListRow aria-busy={busy} disabled={busy} trailing={busy ? spinner : trailing} {...props} />
  );
}
