import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import Page from '../components/Page';
import MovedCard from '../components/review/MovedCard';
import PairCard from '../components/review/PairCard';
import ThemedText from '../components/ThemedText';
import { isMovedPair } from '../domain/duplicates';
import useFormat from '../hooks/useFormat';
import useReview from '../hooks/useReview';

/** Likely duplicates: all of them after a merge, or the one whose mark was tapped. */
export default function ReviewScreen({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, notice } = route.params ?? {};
  const { pairs, total, combine, keepOne, keepBoth, keepAll } = useReview({ id, notice });

  async function leaveOnce(answer) {
    if ((await answer) && id && navigation.isFocused()) navigation.goBack();
  }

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
      {pairs?.some((pair) => !isMovedPair(pair)) && (
        <ThemedText tone="quiet">{t('review.intro')}</ThemedText>
      )}
      {pairs?.map((pair) => {
        const Pair = isMovedPair(pair) ? MovedCard : PairCard;
        return (
          <Pair
            key={pair[0].id}
            pair={pair}
            onCombine={(choices) => leaveOnce(combine(pair, choices))}
            onKeepOne={(keptId) => leaveOnce(keepOne(pair, keptId))}
            onKeepBoth={() => leaveOnce(keepBoth(pair))}
          />
        );
      })}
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
