import { useNavigation } from '@react-navigation/native';
import useFormat from '../../hooks/useFormat';
import useRecordLink from '../../hooks/useRecordLink';
import ListRow from '../ListRow';

/** A record that the server rejected, with the reason. It opens the record's editor. */
export default function ParkedRow({ kind, record }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { icon, title, route } = useRecordLink(kind, record);
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={title}
      detail={format.rejection(record.sync_error)}
      detailTone="warning"
      testID={`parked-${record.id}`}
      onPress={() => navigation.navigate(...route)}
    />
  );
}
