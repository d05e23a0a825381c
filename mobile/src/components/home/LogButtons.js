import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import usePalette from '../../hooks/usePalette';
import { DIAGONAL, radii, space } from '../../theme';
import Icon, { TYPE_ICONS } from '../Icon';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';

const LAYOUT = [
  ['feed', 'diaper'],
  ['sleep', 'other'],
];
const MAX_SCALE = 1.3;

// A tap changes one hint, and should not redraw the other three buttons before its row shows.
const Face = memo(function Face({ type, title, hint, isCompact }) {
  const { typeGradients, glow } = usePalette();
  return (
    <LinearGradient
      colors={typeGradients[type]}
      {...DIAGONAL}
      style={[styles.face, isCompact && styles.compactFace, { boxShadow: glow }]}
    >
      <View style={isCompact ? styles.besideIcon : styles.underIcon}>
        <Icon name={TYPE_ICONS[type]} tone="onFill" size={isCompact ? 24 : 32} />
        <ThemedText variant="heading" tone="onFill" maxScale={isCompact ? 1 : MAX_SCALE}>
          {title}
        </ThemedText>
      </View>
      <ThemedText variant="caption" tone="onFill" maxScale={isCompact ? 1 : MAX_SCALE}>
        {hint}
      </ThemedText>
    </LinearGradient>
  );
});

function LogButton({ onPress, ...face }) {
  return (
    <Touchable
      label={`${face.title}, ${face.hint}`}
      testID={`log-${face.type}`}
      onPress={onPress}
      style={styles.button}
    >
      <Face {...face} />
    </Touchable>
  );
}

/** The four buttons. One tap stores an entry; nothing asks, and nothing waits for the network. */
export default function LogButtons({ home, isCompact, onTap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { feedsToday, lastDiaper, runningSleep } = home;
  const hints = {
    feed: feedsToday ? t('home.feedsToday', { n: feedsToday }) : t('home.tapToLog'),
    diaper: lastDiaper ? format.ago(now - Date.parse(lastDiaper.started_at)) : t('home.tapToLog'),
    sleep: t(runningSleep ? 'home.tapToEnd' : 'home.tapToStart'),
    other: t('home.otherHint'),
  };

  return LAYOUT.map((types) => (
    <View key={types[0]} style={styles.pair}>
      {types.map((type) => (
        <LogButton
          key={type}
          type={type}
          title={t(`types.${type}`)}
          hint={hints[type]}
          isCompact={isCompact}
          onPress={() => onTap(type)}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
  face: { flexGrow: 1, padding: 14, borderRadius: radii.xl },
  compactFace: {
    minHeight: 80,
    padding: space.md,
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  underIcon: { gap: space.sm },
  besideIcon: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
