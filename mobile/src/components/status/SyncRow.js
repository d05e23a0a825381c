import { useNavigation } from '@react-navigation/native';
import useSyncSummary from '../../hooks/useSyncSummary';
import ListRow from '../ListRow';

export default function SyncRow() {
  const navigation = useNavigation();
  const { icon, tone, title, detail } = useSyncSummary();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      detail={detail}
      testID="sync-row"
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
