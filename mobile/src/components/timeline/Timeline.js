import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';
import useStanding from '../../hooks/account/useStanding';
import useDeleteEntry from '../../hooks/useDeleteEntry';
import useDrawDistance from '../../hooks/useDrawDistance';
import AwakeGap from './AwakeGap';
import DayHeading from './DayHeading';
import TimelineRow from './TimelineRow';

const keyOf = (item) => item.key;
const typeOf = (item) => (item.entry && 'entry') || (item.awakeMs && 'gap') || 'day';
// Otherwise a list opens by drawing and measuring two rows at a time.
const ALL_IN_VIEW = { initialDrawBatchSize: 20 };
// Otherwise a new entry arrives above the top edge, out of sight.
const FOLLOW_THE_TOP = { disabled: true };

/**
 * The items of `buildTimeline` as a list. It goes back to the top when `startsOver` changes, or its
 * tab is tapped again. `onTopDay` hears which day is at the top edge: `null` under the first heading.
 */
export default function Timeline({
  items,
  showsTotals = false,
  testPrefix,
  startsOver,
  onTopDay,
  ...props
}) {
  const list = useRef(null);
  const drawDistance = useDrawDistance();
  const deleteEntry = useDeleteEntry();
  // Totals and gaps would be false for a day that has only partly come down.
  const { isWhole } = useStanding();
  useScrollToTop(list);
  useLayoutEffect(() => {
    // Asking a list to scroll makes a browser lay it out, ahead of a tap's row.
    if (list.current.getAbsoluteLastScrollOffset() > 0) list.current.scrollToTop();
  }, [startsOver]);

  const renderItem = useCallback(
    ({ item }) => {
      if (item.entry)
        return <TimelineRow row={item} testPrefix={testPrefix} onDelete={deleteEntry} />;
      if (item.awakeMs) return isWhole ? <AwakeGap awakeMs={item.awakeMs} /> : null;
      return <DayHeading day={item.day} totals={showsTotals && isWhole ? item.totals : null} />;
    },
    [testPrefix, showsTotals, isWhole, deleteEntry],
  );

  function tellTopDay() {
    const top = list.current.getFirstVisibleIndex();
    onTopDay(top > 0 ? items[top]?.onDay : null);
  }

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      drawDistance={drawDistance}
      overrideProps={ALL_IN_VIEW}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      renderItem={renderItem}
      onScroll={onTopDay && tellTopDay}
      {...props}
    />
  );
}
