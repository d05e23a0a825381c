import { BlurView } from 'expo-blur';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Icon from '../components/Icon';
import ThemedText from '../components/ThemedText';
import Touchable from '../components/Touchable';
import usePalette from '../hooks/usePalette';
import useTabBarSpace from '../hooks/useTabBarSpace';
import { column, radii, space, TAB_BAR_HEIGHT } from '../theme';

const ICONS = {
  home: 'home',
  history: 'time',
  reports: 'bar-chart',
  growth: 'trending-up',
  sounds: 'musical-notes',
  settings: 'settings',
};

// The navigator draws its bar twice for each change of tab, and only two tabs change.
const Tab = memo(function Tab({ route, routeKey, isActive, onOpen }) {
  const { t } = useTranslation();
  const { tinted } = usePalette();
  const name = route.toLowerCase();
  const tone = isActive ? 'accent' : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      label={t(`tabs.${name}`)}
      testID={`tab-${name}`}
      onPress={() => onOpen(route, routeKey)}
      style={[styles.tab, isActive && { backgroundColor: tinted }]}
    >
      <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
      <ThemedText variant="tab" tone={tone}>
        {t(`tabs.${name}`)}
      </ThemedText>
    </Touchable>
  );
});

export default function TabBar({ state, navigation }) {
  const palette = usePalette();
  const { gap } = useTabBarSpace();
  // On the narrowest phones the margin gives way, so that six tabs still fit a thumb each.
  const paddingHorizontal = useWindowDimensions().width < 360 ? space.sm : space.lg;

  const open = useLatestCallback((route, target) => {
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(route);
  });

  return (
    <View style={[styles.frame, column, { bottom: gap, paddingHorizontal }]}>
      <View style={[styles.shape, { boxShadow: palette.lift, borderColor: palette.hairline }]}>
        <BlurView tint={palette.scheme} style={StyleSheet.absoluteFill} />
        <View role="tablist" style={[styles.tabs, { backgroundColor: palette.bar }]}>
          {state.routes.map(({ key, name }, at) => (
            <Tab
              key={key}
              routeKey={key}
              route={name}
              isActive={at === state.index}
              onOpen={open}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
  shape: { height: TAB_BAR_HEIGHT, borderRadius: radii.bar, borderWidth: 1, overflow: 'hidden' },
  tabs: { flex: 1, flexDirection: 'row', padding: 5 },
  tab: { flex: 1, alignItems: 'center', gap: 2, borderRadius: radii.xl - 2 },
});
