import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useHomePart, { useHomeTaps } from '../../hooks/useHomePart';
import useLongPress from '../../hooks/useLongPress';
import usePalette from '../../hooks/usePalette';
import { describeButton } from '../../i18n/describeHome';
import { DIAGONAL, radii, space } from '../../theme';
import Icon, { TYPE_ICONS } from '../Icon';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';

const LAYOUT = [
  ['feed', 'diaper'],
  ['sleep', 'other'],
];
const MAX_SCALE = 1.3;

const scaleOf = (isCompact) => (isCompact ? 1 : MAX_SCALE);

/** The line under a button's title. It never wraps, so that no button changes its size. */
function useHint(type) {
  const { t } = useTranslation();
  const format = useFormat();
  return useHomePart((home) => describeButton(type, home, t, format));
}

function Hint({ type, isCompact }) {
  return (
    <ThemedText variant="caption" tone="onFill" maxScale={scaleOf(isCompact)} numberOfLines={1}>
      {useHint(type)}
    </ThemedText>
  );
}

// A tap changes one hint, and should not draw the rest again before its row shows.
const Face = memo(function Face({ type, isCompact }) {
  const { t } = useTranslation();
  const { typeGradients, glow } = usePalette();
  return (
    <LinearGradient
      colors={typeGradients[type]}
      {...DIAGONAL}
      style={[styles.face, isCompact && styles.compactFace, { boxShadow: glow }]}
    >
      <View style={isCompact ? styles.besideIcon : styles.underIcon}>
        <Icon name={TYPE_ICONS[type]} tone="onFill" size={isCompact ? 24 : 28} />
        <ThemedText variant="heading" tone="onFill" maxScale={scaleOf(isCompact)}>
          {t(`types.${type}`)}
        </ThemedText>
      </View>
      <Hint type={type} isCompact={isCompact} />
    </LinearGradient>
  );
});

function LogButton({ type, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { log } = useHomeTaps();
  const longPress = useLongPress(t('home.addEarlier'), () =>
    navigation.navigate('Entry', { type }),
  );
  return (
    <Touchable
      label={`${t(`types.${type}`)}, ${useHint(type)}`}
      testID={`log-${type}`}
      onPress={() => log(type)}
      {...longPress}
      style={styles.button}
    >
      <Face type={type} isCompact={isCompact} />
    </Touchable>
  );
}

/**
 * The four buttons. One tap stores an entry; nothing asks, and nothing waits for the network.
 * A long press opens the editor on a new entry, for what was forgotten.
 */
export default function LogButtons({ isCompact }) {
  return LAYOUT.map((types) => (
    <View key={types[0]} style={[styles.pair, isCompact && styles.compactPair]}>
      {types.map((type) => (
        <LogButton key={type} type={type} isCompact={isCompact} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  compactPair: { gap: space.sm },
  button: { flex: 1 },
  face: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: space.md, borderRadius: radii.xl },
  compactFace: {
    minHeight: 64,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  underIcon: { gap: 2 },
  besideIcon: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
