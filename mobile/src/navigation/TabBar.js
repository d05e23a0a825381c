import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

const toneOf = (isActive) => (isActive ? 'accent' : 'quiet');

export default function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { gap } = useTabBarSpace();
  // On the narrowest phones the margin gives way, so that six tabs still fit a thumb each.
  const paddingHorizontal = useWindowDimensions().width < 360 ? space.sm : space.lg;

  function open(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.frame, column, { bottom: gap, paddingHorizontal }]}>
      <View style={[styles.shape, { boxShadow: palette.lift, borderColor: palette.hairline }]}>
        <BlurView tint={palette.scheme} style={StyleSheet.absoluteFill} />
        <View role="tablist" style={[styles.tabs, { backgroundColor: palette.bar }]}>
          {state.routes.map((route, index) => {
            const isActive = index === state.index;
            const name = route.name.toLowerCase();
            const tone = toneOf(isActive);
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isActive}
                label={t(`tabs.${name}`)}
                testID={`tab-${name}`}
                onPress={() => open(route)}
                style={[styles.tab, isActive && { backgroundColor: palette.tinted }]}
              >
                <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
                <ThemedText variant="tab" tone={tone}>
                  {t(`tabs.${name}`)}
                </ThemedText>
              </Touchable>
            );
          })}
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
