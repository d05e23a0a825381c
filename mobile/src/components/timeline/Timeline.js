import ShortList from '../../platform/ShortList';
import SwipeArea from './SwipeArea';
import useTimeline from './useTimeline';

/** A day's items of `buildTimeline`, as a list. The other props are those of `ShortList`. */
export default function Timeline({ items, testPrefix, ...props }) {
  const { gesture, itemProps } = useTimeline({ testPrefix });
  return (
    <SwipeArea gesture={gesture}>
      <ShortList data={items} {...itemProps} {...props} />
    </SwipeArea>
  );
}
