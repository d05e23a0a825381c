import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import Page from '../components/Page';
import Row from '../components/Row';
import SectionLabel from '../components/SectionLabel';
import ThemedText from '../components/ThemedText';
import EntryRow from '../components/timeline/EntryRow';
import useFormat from '../hooks/useFormat';
import useNow from '../hooks/useNow';
import useReview from '../hooks/useReview';
import { fontScale, space } from '../theme';

/** Likely duplicates: all of them after a merge, or the one whose mark was tapped. */
export default function ReviewScreen({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const id = route.params?.id;
  const { pairs, total, combine, keepBoth, keepAll } = useReview(id);
  const answer = (write, pair) => async () => (await write(pair)) && id && navigation.goBack();

  return (
    <Page header={<Header back title={t('review.title')} />}>
      {total === 0 && (
        <EmptyState
          icon="checkmark-done"
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
        />
      )}
      {total === 0 && (
        <Button label={t('common.done')} testID="review-done" onPress={() => navigation.goBack()} />
      )}
      {total > 0 && <ThemedText tone="quiet">{t('review.intro')}</ThemedText>}
      {pairs?.map((pair) => (
        <Card key={pair[0].id} testID="review-pair" style={styles.pair}>
          <SectionLabel>{format.day(pair[0].started_at, now)}</SectionLabel>
          <View>
            {pair.map((entry) => (
              <EntryRow key={entry.id} row={{ entry }} />
            ))}
          </View>
          <Row wrap style={styles.answers}>
            <Button
              variant="outline"
              label={t('review.keepBoth')}
              testID="keep-both"
              onPress={answer(keepBoth, pair)}
              style={styles.answer}
            />
            <Button
              label={t('review.combine')}
              testID="combine"
              onPress={answer(combine, pair)}
              style={styles.answer}
            />
          </Row>
        </Card>
      ))}
      {total > 1 && (
        <Button
          variant="link"
          label={t('review.keepAll', { n: format.number(total) })}
          testID="keep-all"
          onPress={keepAll}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.sm },
  answers: { rowGap: space.sm },
  answer: { flexGrow: 1, flexBasis: 110 * fontScale() },
});
