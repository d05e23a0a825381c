import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import DayHeading from './DayHeading';
import TimelineRow from './TimelineRow';

const keyOf = (item) => item.key;
const typeOf = (item) => (item.entry ? 'entry' : 'day');
// FlashList's own distance on a phone. Its web default is twice that, and each row slows a tap.
const DRAW_DISTANCE = 250;
// Otherwise a new entry arrives above the top edge, out of sight.
const FOLLOW_THE_TOP = { disabled: true };

/** The items of `buildTimeline` as a list. Tapping its tab again scrolls to the newest. */
export default function Timeline({ items, showsTotals = false, testPrefix, ...props }) {
  const list = useRef(null);
  useScrollToTop(list);
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      renderItem={({ item }) =>
        item.entry ? (
          <TimelineRow row={item} testPrefix={testPrefix} />
        ) : (
          <DayHeading day={item.day} totals={showsTotals ? item.totals : null} />
        )
      }
      {...props}
    />
  );
}
