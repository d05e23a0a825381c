import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Dimensions } from 'react-native';
import useTabBarSpace from '../../hooks/useTabBarSpace';

const LEAST_ITEM_HEIGHT = 40;

/** An item with no more than this in view has gone by. */
export const SLIVER = 8;

/**
 * What both of History's lists keep from their opening: the item that they `openedOn`, and the
 * `paddingBottom` that lets it stay at the top edge when others come above it. It also answers a
 * second tap on the tab.
 */
export default function useOpening(list, { items, keepsPlace, onLatest }) {
  const { clearance } = useTabBarSpace();
  const [[openedOn, count]] = useState([items[0], items.length]);
  const latest = useMemo(() => ({ current: { scrollToTop: onLatest } }), [onLatest]);
  useScrollToTop(keepsPlace ? latest : list);

  const room =
    keepsPlace && count > 0 ? Dimensions.get('window').height - count * LEAST_ITEM_HEIGHT : 0;
  return { openedOn, paddingBottom: Math.max(clearance, room) };
}
