import { View } from 'react-native';
import { useProgressWords } from '../../hooks/useDownload';
import EmptyState from '../EmptyState';

/** Stands in for what would be false while the log is still coming down. */
export default function PartialLog({ message }) {
  return (
    <View testID="partial-log">
      <EmptyState icon="cloud-download-outline" title={useProgressWords()} message={message} />
    </View>
  );
}
