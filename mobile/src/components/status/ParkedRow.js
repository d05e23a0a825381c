import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import { TYPE_ICONS } from '../Icon';
import ListRow from '../ListRow';

const ROWS = {
  entries: ({ id, type, started_at }, { t, format, now }) => ({
    icon: TYPE_ICONS[type],
    title: `${t(`types.${type}`)} · ${format.dayAndTime(started_at, now)}`,
    route: ['Entry', { id }],
  }),
  measurements: ({ id, measured_on }, { format }) => ({
    icon: 'trending-up-outline',
    title: format.date(measured_on),
    route: ['Measurement', { id }],
  }),
  babies: ({ name }) => ({ icon: 'happy-outline', title: name, route: ['Profile'] }),
};

/** A record that the server rejected, with the reason. It opens the record's editor. */
export default function ParkedRow({ kind, record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, title, route } = ROWS[kind](record, { t, format: useFormat(), now: useNow() });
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
