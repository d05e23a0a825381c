import { memo, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import SwipeArea from '../timeline/SwipeArea';
import useTimeline from '../timeline/useTimeline';
import useOpening, { SLIVER } from './useOpening';

// A screen at first, and then few enough at a time to fit in a frame.
const FIRST = 12;
const BATCH = 3;
const NEAR = '900px';
// The next page is read while so many items are still to be drawn.
const IN_HAND = 12;
const CELL = { position: 'relative', display: 'flex', flexDirection: 'column' };

const Cell = memo(function Cell({ item, renderItem }) {
  return <div style={CELL}>{renderItem({ item })}</div>;
});

/** Calls `onNear` when `edge` comes near the view of `list`, and again after each change of `step`. */
function useNear(list, edge, step, onNear) {
  const tell = useEffectEvent(onNear);
  useEffect(() => {
    const observer = new IntersectionObserver(
      (sightings) => sightings.at(-1).isIntersecting && tell(),
      { root: list.current.getScrollableNode(), rootMargin: NEAR },
    );
    observer.observe(edge.current);
    return () => observer.disconnect();
  }, [list, edge, step]);
}

/** The first of the `cells` that reaches below `y`. */
function cellAt(cells, y) {
  let [low, high] = [0, cells.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (cells[middle].offsetTop + cells[middle].offsetHeight > y) high = middle;
    else low = middle + 1;
  }
  return low;
}

function GrowingList(props) {
  const { items, keepsPlace, onTopDay, onStartReached, onEndReached } = props;
  const [list, cells, top, bottom] = [useRef(null), useRef(null), useRef(null), useRef(null)];
  const { gesture, itemProps } = useTimeline({ testPrefix: 'history-entry', showsTotals: true });
  const { openedOn, paddingBottom } = useOpening(list, props);
  // How many items are drawn above the one that the list opened on, and from it downwards.
  const [above, setAbove] = useState(0);
  const [below, setBelow] = useState(FIRST);
  const opening = keepsPlace ? items.findIndex((item) => item.onDay <= openedOn?.onDay) : 0;
  const anchor = Math.max(0, opening);
  const start = Math.max(0, anchor - above);
  const drawn = items.slice(start, anchor + below);
  const toDraw = items.length - start - drawn.length;

  useNear(list, top, `${above} ${anchor}`, () => {
    if (start > 0) setAbove(above + BATCH);
    if (start < IN_HAND) onStartReached?.();
  });
  useNear(list, bottom, `${below} ${items.length}`, () => {
    if (toDraw > 0) setBelow(below + BATCH);
    if (toDraw < IN_HAND) onEndReached();
  });

  // Safari does not keep the place by itself, and no browser does at the very top.
  const anchorTop = useRef(0);
  useLayoutEffect(() => {
    if (!keepsPlace) return;
    const now = cells.current.children[anchor - start]?.offsetTop ?? 0;
    if (now !== anchorTop.current)
      list.current.getScrollableNode().scrollBy(0, now - anchorTop.current);
    anchorTop.current = now;
  });

  function tellTopDay({ nativeEvent }) {
    const at = cellAt(cells.current.children, nativeEvent.contentOffset.y + SLIVER);
    if (drawn[at]) onTopDay(drawn[at].onDay, start + at === anchor);
  }

  return (
    <SwipeArea gesture={gesture}>
      <ScrollView
        ref={list}
        style={keepsPlace && styles.unanchored}
        contentContainerStyle={{ paddingBottom }}
        scrollEventThrottle={50}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={tellTopDay}
      >
        <div ref={top} />
        {props.ListHeaderComponent}
        <div ref={cells}>
          {drawn.map((item) => (
            <Cell key={item.key} item={item} renderItem={itemProps.renderItem} />
          ))}
        </div>
        {items.length === 0 && props.ListEmptyComponent}
        <div ref={bottom} />
      </ScrollView>
    </SwipeArea>
  );
}

/**
 * As HistoryList.js, for a browser, which lays rows out sooner than FlashList can measure and place
 * them. It draws more at either end as that comes near.
 */
export default function HistoryList({ startsOver, ...props }) {
  return <GrowingList key={startsOver} {...props} />;
}

const styles = StyleSheet.create({
  unanchored: { overflowAnchor: 'none' },
});
