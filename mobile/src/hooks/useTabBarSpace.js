import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TAB_BAR_HEIGHT } from '../theme';

/** `gap` is the room under the floating tab bar; content ends at `clearance` to stay above it. */
export default function useTabBarSpace() {
  const gap = Math.max(useSafeAreaInsets().bottom, space.md);
  return { gap, clearance: gap + TAB_BAR_HEIGHT + space.sm };
}
