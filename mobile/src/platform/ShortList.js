import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';

// Otherwise a new item arrives above the top edge, out of sight.
const FOLLOW_THE_TOP = { disabled: true };

/**
 * A list of a few screens, with FlashList's props. It goes back to the top when `startsOver` changes,
 * or its tab is tapped again.
 */
export default function ShortList({ startsOver, ...props }) {
  const list = useRef(null);
  useScrollToTop(list);
  useLayoutEffect(() => {
    list.current.scrollToTop();
  }, [startsOver]);
  return <FlashList ref={list} maintainVisibleContentPosition={FOLLOW_THE_TOP} {...props} />;
}
