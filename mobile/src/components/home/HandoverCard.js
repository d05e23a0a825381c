import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dayOf } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import useHandover from '../../hooks/useHandover';
import useNow from '../../hooks/useNow';
import { nameOfDetails } from '../../i18n/describeTap';
import { space } from '../../theme';
import Card from '../Card';
import IconButton from '../IconButton';
import ThemedText from '../ThemedText';

/** "Bath · Tylenol 2.5 ml × 2", from a list that names some things more than once. */
const tally = (names) =>
  [...new Set(names)].map((name) => {
    const { length } = names.filter((each) => each === name);
    return length > 1 ? `${name} × ${length}` : name;
  });

/** Sums up what the partner logged while this parent was away. Most of the time it draws nothing. */
export default function HandoverCard({ entries }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const { partner, handover, dismiss } = useHandover(entries);
  if (!handover) return null;

  const { since, feeds, areBottles, volumeMl, diapers, sleepMs, others } = handover;
  const fed = [
    feeds && format.count(areBottles ? 'bottles' : 'feeds', feeds),
    volumeMl && format.quantity('amount_ml', volumeMl),
  ];
  const figures = [
    fed.filter(Boolean).join(', '),
    diapers && format.count('diapers', diapers),
    sleepMs && t('home.handover.asleep', { duration: format.duration(sleepMs) }),
    ...tally(others.map((entry) => nameOfDetails(entry, t, format))),
  ].filter(Boolean);
  if (figures.length === 0) return null;
  const time = format.time(since);
  const name = format.memberName(partner);

  return (
    <Card testID="handover" style={styles.card}>
      <ThemedText variant="caption" style={styles.words}>
        <ThemedText variant="label">
          {t(since < today ? 'home.handover.sinceYesterday' : 'home.handover.since', {
            time,
            name,
          })}
        </ThemedText>
        <ThemedText variant="caption">{` ${figures.join(' · ')}`}</ThemedText>
      </ThemedText>
      <IconButton
        icon="close"
        tone="quiet"
        label={t('home.handover.dismiss')}
        testID="dismiss-handover"
        onPress={dismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingLeft: space.md, gap: 0 },
  words: { flex: 1, paddingVertical: 6 },
});
