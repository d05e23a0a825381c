import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import usePalette from '../hooks/usePalette';
import useTabBarSpace from '../hooks/useTabBarSpace';
import { column, space } from '../theme';

// For the web build's style sheet, in public/index.html.
const IS_PAGE = { page: '' };

/**
 * A screen's ground: clear of the status bar, the keyboard and the tab bar. `header` and `footer`
 * stay put while the children scroll. A screen with a list of its own sets `scrolls` to false.
 */
export default function Page({ header, footer, backdrop, scrolls = true, children }) {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarSpace();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottom = { paddingBottom: isTab ? clearance + space.sm : insets.bottom + space.lg };

  return (
    <LinearGradient
      dataSet={IS_PAGE}
      colors={usePalette().page}
      style={[styles.page, { paddingTop: insets.top }]}
    >
      {backdrop}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, column]}>
        {header}
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottom]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={[styles.footer, bottom]}>{footer}</View>}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.xs, gap: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
