import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../domain/calendar';
import { childToName } from '../../domain/children';
import useFormat from '../../hooks/useFormat';
import useLog from '../../hooks/useLog';
import useNow from '../../hooks/useNow';
import { space } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import SectionLabel from '../SectionLabel';
import ThemedText from '../ThemedText';
import EntryRow from '../timeline/EntryRow';

/** Two imported entries of which one may correct the other. The parent keeps either, or both. */
export default function MovedCard({ pair, onKeepOne, onKeepBoth }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const [a, b] = pair;
  const child = childToName(useLog(), a);
  const sources = a.moved_from === b.id ? { earlier: b, later: a } : { earlier: a, later: b };

  return (
    <Card testID="review-moved" style={styles.card}>
      {child && <ThemedText variant="strong">{child.name}</ThemedText>}
      <ThemedText>{t('review.moved.question')}</ThemedText>
      {Object.entries(sources).map(([source, entry]) => (
        <View key={source}>
          <SectionLabel>
            {t(`review.moved.${source}`, { day: format.day(entry.started_at, today) })}
          </SectionLabel>
          <EntryRow row={{ entry }} isWhole />
          <Button
            variant="outline"
            label={t('review.moved.keepOnly')}
            testID={`keep-${source}`}
            onPress={() => onKeepOne(entry.id)}
          />
        </View>
      ))}
      <Button variant="link" label={t('review.keepBoth')} testID="keep-both" onPress={onKeepBoth} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
});
