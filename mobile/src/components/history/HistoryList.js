import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import useTabBarSpace from '../../hooks/useTabBarSpace';
import SwipeArea from '../timeline/SwipeArea';
import useTimeline from '../timeline/useTimeline';

// Otherwise a list opens by drawing and measuring two rows at a time.
const ALL_IN_VIEW = { initialDrawBatchSize: 20 };
// FlashList's own distance on a phone. Its web default is twice that.
const DRAW_DISTANCE = 250;
// An item with no more than this in view has gone by.
const SLIVER = 8;
const LEAST_ITEM_HEIGHT = 40;

/** The room under `items` that lets the first stay at the top edge when others come above it. */
const roomUnder = (items) => Dimensions.get('window').height - items.length * LEAST_ITEM_HEIGHT;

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
  const { clearance } = useTabBarSpace();
  const [room] = useState(() => (keepsPlace && items.length > 0 ? roomUnder(items) : 0));
  const [openedOn] = useState(items[0]?.key);
  const latest = useMemo(() => ({ current: { scrollToTop: onLatest } }), [onLatest]);
  useScrollToTop(keepsPlace ? latest : list);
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
      onTopDay(items[top].onDay, keepsPlace ? items[top].key === openedOn : top === 0);
  }

  return (
    <SwipeArea gesture={gesture}>
      <FlashList
        ref={list}
        data={items}
        drawDistance={DRAW_DISTANCE}
        overrideProps={ALL_IN_VIEW}
        maintainVisibleContentPosition={{ disabled: !keepsPlace }}
        contentContainerStyle={{ paddingBottom: Math.max(clearance, room) }}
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
