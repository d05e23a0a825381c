import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useStanding from '../../hooks/account/useStanding';
import useDeleteEntry from '../../hooks/useDeleteEntry';
import usePalette from '../../hooks/usePalette';
import useRowWords from '../../hooks/useRowWords';
import AwakeGap from './AwakeGap';
import DayHeading from './DayHeading';
import { createSwipe } from './swipe';
import TimelineRow from './TimelineRow';

const keyExtractor = (item) => item.key;
const getItemType = (item) => (item.entry && 'entry') || (item.awakeMs && 'gap') || 'day';

/**
 * What a list of `buildTimeline`'s items needs: the `gesture` to put around it, and `itemProps` for
 * it. All that its rows share is looked up here, once.
 */
export default function useTimeline({ testPrefix, showsTotals = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const wordsOf = useRowWords();
  const deleteEntry = useDeleteEntry();
  // Totals and gaps would be false for a day that has only partly come down.
  const { isWhole } = useStanding();
  const [swipe] = useState(createSwipe);

  return useMemo(() => {
    const actions = [
      { name: 'edit', icon: 'pencil', label: t('common.edit'), fill: palette.mainGradient[0] },
      { name: 'delete', icon: 'trash', label: t('common.delete'), fill: palette.dangerFill },
    ];
    const spokenActions = actions.map(({ name, label }) => ({ name, label }));
    const runs = {
      edit: ({ id }) => navigation.navigate('Entry', { id }),
      review: ({ id }) => navigation.navigate('Review', { id }),
      delete: deleteEntry,
    };
    const act = (name, entry) => runs[name]?.(entry);
    const list = { testPrefix, palette, wordsOf, swipe, actions, spokenActions, act };

    function renderItem({ item }) {
      if (item.entry) return <TimelineRow row={item} list={list} />;
      if (item.awakeMs) return isWhole ? <AwakeGap awakeMs={item.awakeMs} /> : null;
      return <DayHeading day={item.day} totals={showsTotals && isWhole ? item.totals : null} />;
    }

    return { gesture: swipe.gesture, itemProps: { keyExtractor, getItemType, renderItem } };
  }, [t, navigation, palette, wordsOf, deleteEntry, isWhole, swipe, testPrefix, showsTotals]);
}
