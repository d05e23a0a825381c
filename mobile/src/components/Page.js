import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import usePalette from '../hooks/usePalette';
import useTabBarSpace from '../hooks/useTabBarSpace';
import { FormScrollView } from '../platform/keyboard';
import { column, space } from '../theme';

// For the web build's style sheet, in public/index.html.
const IS_PAGE = { page: '' };

/**
 * A screen's ground: clear of the status bar, the keyboard and the tab bar. `header` and `footer`
 * stay put while the children scroll. A screen with a list of its own sets `scrolls` to false.
 */
export default function Page({ header, footer, backdrop, scrolls = true, children }) {
  const { page } = usePalette();
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarSpace();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottom = { paddingBottom: isTab ? clearance + space.sm : insets.bottom + space.lg };
  const foot = footer && <View style={[styles.footer, bottom]}>{footer}</View>;

  return (
    <LinearGradient
      dataSet={IS_PAGE}
      colors={page}
      style={[styles.page, { paddingTop: insets.top }]}
    >
      {backdrop}
      <View style={[styles.fill, column]}>
        {header}
        {scrolls ? (
          <FormScrollView
            footer={foot}
            ground={page.at(-1)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottom]}
          >
            {children}
          </FormScrollView>
        ) : (
          <>
            {children}
            {foot}
          </>
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.xs, gap: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
