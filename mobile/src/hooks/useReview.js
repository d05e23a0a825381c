import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  combine,
  duplicatesOf,
  idsOf,
  keepBoth,
  keepOne,
  listMergePairs,
  readPairs,
  undoAnswer,
} from '../db/duplicates';
import { hideToast, showToast } from '../stores/toast';
import useLogQuery from './useLogQuery';
import useLogWrite from './useLogWrite';

// More come into view as these are answered.
const SHOWN_PAIRS = 20;

/**
 * The likely duplicates to review: with `id` only that entry's, or else those of the merge that left
 * a `notice` of that kind. Each answer resolves with whether it was stored, and offers Undo.
 */
export default function useReview({ id, notice }) {
  const { t } = useTranslation();
  const write = useLogWrite();
  const review = useLogQuery(
    useCallback(
      async (sql) => {
        const all = await (id ? duplicatesOf(sql, id) : listMergePairs(sql, notice));
        return { all, pairs: await readPairs(sql, all.slice(0, SHOWN_PAIRS)) };
      },
      [id, notice],
    ),
  );

  async function answer(job, message) {
    const given = await write(job);
    if (!given?.ids?.length) return false;
    showToast({
      message,
      onUndo() {
        hideToast();
        write((sql, now) => undoAnswer(sql, given, now));
      },
    });
    return true;
  }

  const keep = (pairsOfIds, message) =>
    answer((sql, now) => keepBoth(sql, pairsOfIds, now), message);

  return {
    pairs: review?.pairs,
    total: review?.all.length,
    combine: (pair, choices) =>
      answer((sql, now) => combine(sql, idsOf(pair), choices, now), t('review.combined')),
    keepOne: (pair, keptId) =>
      answer((sql, now) => keepOne(sql, idsOf(pair), keptId, now), t('review.moved.kept')),
    keepBoth: (pair) => keep([idsOf(pair)], t('review.keptBoth')),
    keepAll: () => keep(review.all, t('review.keptAll')),
  };
}
