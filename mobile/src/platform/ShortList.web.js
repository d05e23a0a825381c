import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

// About a screen. So many more are drawn whenever the last of them comes near.
const BATCH = 8;
const NEAR = '300px';
const CELL = { position: 'relative', display: 'flex', flexDirection: 'column' };

/** A browser lays out a few screens by itself sooner than FlashList can measure and place them. */
export default function ShortList({
  data,
  keyExtractor,
  renderItem,
  startsOver,
  ListHeaderComponent,
  ListEmptyComponent,
  contentContainerStyle,
}) {
  const list = useRef(null);
  const end = useRef(null);
  const hasScrolled = useRef(false);
  const [count, setCount] = useState(BATCH);
  const hasMore = count < data.length;

  useScrollToTop(list);
  useLayoutEffect(() => {
    // Asking a list to scroll makes a browser lay it out, ahead of a tap's row.
    if (hasScrolled.current) list.current.scrollTo({ y: 0, animated: false });
  }, [startsOver]);

  useEffect(() => {
    if (!hasMore) return undefined;
    const observer = new IntersectionObserver(
      (sightings) => sightings.at(-1).isIntersecting && setCount(count + BATCH),
      { root: list.current.getScrollableNode(), rootMargin: NEAR },
    );
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [count, hasMore]);

  return (
    <ScrollView
      ref={list}
      contentContainerStyle={contentContainerStyle}
      onScroll={({ nativeEvent }) => (hasScrolled.current = nativeEvent.contentOffset.y > 0)}
    >
      {ListHeaderComponent}
      {data.slice(0, count).map((item) => (
        <div key={keyExtractor(item)} style={CELL}>
          {renderItem({ item })}
        </div>
      ))}
      {data.length === 0 && ListEmptyComponent}
      <div ref={end} />
    </ScrollView>
  );
}
