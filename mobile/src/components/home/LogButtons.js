import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { timeBetween } from '../../domain/lengths';
import { otherSide } from '../../domain/nursing';
import useFormat from '../../hooks/useFormat';
import useLongPress from '../../hooks/useLongPress';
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

function Face({ type, title, hint, isCompact }) {
  const { typeGradients, glow } = usePalette();
  return (
    <LinearGradient
      colors={typeGradients[type]}
      {...DIAGONAL}
      style={[styles.face, isCompact && styles.compactFace, { boxShadow: glow }]}
    >
      <View style={isCompact ? styles.besideIcon : styles.underIcon}>
        <Icon name={TYPE_ICONS[type]} tone="onFill" size={isCompact ? 24 : 28} />
        <ThemedText variant="heading" tone="onFill" maxScale={isCompact ? 1 : MAX_SCALE}>
          {title}
        </ThemedText>
      </View>
      <ThemedText
        variant="caption"
        tone="onFill"
        maxScale={isCompact ? 1 : MAX_SCALE}
        numberOfLines={1}
      >
        {hint}
      </ThemedText>
    </LinearGradient>
  );
}

// A tap changes one hint, and should not redraw the other three buttons before its row shows.
const LogButton = memo(function LogButton({ onTap, ...face }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const longPress = useLongPress(t('home.addEarlier'), () =>
    navigation.navigate('Entry', { type: face.type }),
  );
  return (
    <Touchable
      label={`${face.title}, ${face.hint}`}
      testID={`log-${face.type}`}
      onPress={() => onTap(face.type)}
      {...longPress}
      style={styles.button}
    >
      <Face {...face} />
    </Touchable>
  );
});

/** The line under each button's title. It never wraps, so that no button changes its size. */
function useHints({ feedsToday, lastNursing, timedNursing, lastDiaper, runningSleep, awakeMs }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  function feed() {
    if (lastNursing && !timedNursing) return t(`home.nextBreast.${otherSide(lastNursing)}`);
    return feedsToday ? t('home.feedsToday', { n: feedsToday }) : t('home.tapToLog');
  }

  function sleep() {
    if (runningSleep) {
      const slept = timeBetween(runningSleep.started_at, now);
      return slept > 0
        ? t('home.asleep', { duration: format.duration(slept) })
        : t('home.tapToEnd');
    }
    if (awakeMs === null) return t('home.tapToStart');
    return awakeMs > 0
      ? t('home.awake', { duration: format.duration(awakeMs) })
      : t('home.justAwake');
  }

  return {
    feed: feed(),
    diaper: lastDiaper ? format.ago(timeBetween(lastDiaper.started_at, now)) : t('home.tapToLog'),
    sleep: sleep(),
    other: t('home.otherHint'),
  };
}

/**
 * The four buttons. One tap stores an entry; nothing asks, and nothing waits for the network.
 * A long press opens the editor on a new entry, for what was forgotten.
 */
export default function LogButtons({ home, isCompact, onTap }) {
  const { t } = useTranslation();
  const hints = useHints(home);
  const tap = useLatestCallback(onTap);

  return LAYOUT.map((types) => (
    <View key={types[0]} style={styles.pair}>
      {types.map((type) => (
        <LogButton
          key={type}
          type={type}
          title={t(`types.${type}`)}
          hint={hints[type]}
          isCompact={isCompact}
          onTap={tap}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
  face: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: space.md, borderRadius: radii.xl },
  compactFace: {
    minHeight: 72,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  underIcon: { gap: 2 },
  besideIcon: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
