import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../domain/calendar';
import { childToName } from '../../domain/children';
import useFormat from '../../hooks/useFormat';
import useLog from '../../hooks/useLog';
import useNow from '../../hooks/useNow';
import usePalette from '../../hooks/usePalette';
import { describeEntry } from '../../i18n/describeEntry';
import { describeMeasurement } from '../../i18n/describeMeasurement';
import { fontScale } from '../../theme';
import Chip from '../Chip';
import ListRow from '../ListRow';
import Row from '../Row';

/** A deleted entry or measurement, with its day, and the chip that brings it back. */
export default function DeletedRow({ kind, record, onRestore }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const log = useLog();
  const child = log && childToName(log, record);
  const { icon, tone, title, detail, when } =
    kind === 'entries'
      ? {
          // Deleted, an open sleep is not running.
          ...describeEntry({ entry: record, isStale: true }, t, format),
          when: format.dayAndTime(record.started_at, today),
        }
      : {
          icon: 'trending-up-outline',
          title: t('deleted.measurement'),
          detail: describeMeasurement(record, t, format),
          when: format.date(record.measured_on),
        };

  return (
    <Row wrap style={[styles.row, { borderColor: usePalette().hairline }]}>
      <View style={styles.words}>
        <ListRow
          testID={`deleted-${record.id}`}
          icon={icon}
          tone={tone}
          title={title}
          detail={[child?.name, when, detail].filter(Boolean).join('\n')}
          detailLines={5}
        />
      </View>
      <Chip
        isAnswer
        label={t('deleted.restore')}
        spokenLabel={[t('deleted.restore'), child?.name, title, when].filter(Boolean).join(', ')}
        testID={`restore-${record.id}`}
        onPress={onRestore}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', borderBottomWidth: 1 },
  // With large text the chip goes underneath.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 * fontScale() },
});
