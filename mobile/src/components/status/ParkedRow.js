import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useRecordLink from '../../hooks/useRecordLink';
import ListRow from '../ListRow';

/** A record that the server rejected, with the reason. It opens the record's editor. */
export default function ParkedRow({ kind, record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, title, route } = useRecordLink(kind, record);
  // The server does not say which value is out of range, so only the editor can give the range.
  const reason = record.sync_error === 'out_of_range' ? [] : [`errors.${record.sync_error}`];
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={title}
      detail={t([...reason, 'entry.needsFixing'])}
      detailTone="warning"
      testID={`parked-${record.id}`}
      onPress={() => navigation.navigate(...route)}
    />
  );
}
