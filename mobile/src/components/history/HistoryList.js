import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import SwipeArea from '../timeline/SwipeArea';
import useTimeline from '../timeline/useTimeline';
import useOpening, { SLIVER } from './useOpening';

// Otherwise a list opens by drawing and measuring two rows at a time.
const ALL_IN_VIEW = { initialDrawBatchSize: 20 };
// FlashList's own distance on a phone. Its web default is twice that.
const DRAW_DISTANCE = 250;

/**
 * The items of `useHistory`. It goes back to the top when `startsOver` changes, or its tab is tapped
 * again. With `keepsPlace`, as on an earlier day, items that are added at the top stay out of sight,
 * and that tap calls `onLatest`. `onTopDay` hears which day is at the top edge, and whether the list
 * is where it opened.
 */
export default function HistoryList({
  items,
  startsOver,
  keepsPlace,
  onTopDay,
  onLatest,
  ...props
}) {
  const list = useRef(null);
  const { gesture, itemProps } = useTimeline({ testPrefix: 'history-entry', showsTotals: true });
  const { openedOn, paddingBottom } = useOpening(list, { items, keepsPlace, onLatest });
  useLayoutEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0) list.current.scrollToTop();
  }, [startsOver]);

  function tellTopDay({ nativeEvent }) {
    const first = list.current.getFirstVisibleIndex();
    const layout = list.current.getLayout(first);
    if (!layout) return;
    const edge = nativeEvent.contentOffset.y - list.current.getFirstItemOffset();
    const top = layout.y + layout.height - edge > SLIVER ? first : first + 1;
    if (items[top])
      onTopDay(items[top].onDay, keepsPlace ? items[top].key === openedOn?.key : top === 0);
  }

  return (
    <SwipeArea gesture={gesture}>
      <FlashList
        ref={list}
        data={items}
        drawDistance={DRAW_DISTANCE}
        overrideProps={ALL_IN_VIEW}
        maintainVisibleContentPosition={{ disabled: !keepsPlace }}
        contentContainerStyle={{ paddingBottom }}
        onScroll={tellTopDay}
        onStartReachedThreshold={1}
        onEndReachedThreshold={2}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...itemProps}
        {...props}
      />
    </SwipeArea>
  );
}
