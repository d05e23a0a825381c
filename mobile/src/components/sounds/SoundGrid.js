import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SOUNDS } from '../../domain/sounds';
import usePalette from '../../hooks/usePalette';
import { playSound, stopSound, usePlayback, useSoundChoice } from '../../stores/sound';
import { fontScale, radii, space } from '../../theme';
import Icon from '../Icon';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';

const ICONS = {
  whiteNoise: 'radio',
  rain: 'rainy',
  shower: 'water',
  heartbeat: 'heart',
  fan: 'aperture',
  ocean: 'boat',
  lullaby: 'musical-notes',
};

/** One tap plays a sound, and a tap on the one that plays stops it. */
export default function SoundGrid() {
  const { t } = useTranslation();
  const palette = usePalette();
  const chosen = useSoundChoice((choice) => choice.sound);
  const isPlaying = usePlayback(({ status }) => status === 'playing');

  return (
    <View role="radiogroup" aria-label={t('tabs.sounds')} style={styles.grid}>
      {SOUNDS.map((sound) => {
        const isChosen = sound === chosen;
        const isHeard = isChosen && isPlaying;
        const name = t(`sounds.names.${sound}`);
        const look = {
          backgroundColor: isHeard ? palette.mainGradient[0] : palette.card,
          borderColor: isChosen ? palette.tones.accent : palette.hairline,
          minWidth: 128 * fontScale(),
        };
        return (
          <Touchable
            key={sound}
            role="radio"
            aria-checked={isChosen}
            label={name}
            testID={`sound-${sound}`}
            onPress={() => (isHeard ? stopSound() : playSound(sound))}
            style={[styles.tile, look]}
          >
            <Icon
              name={isHeard ? ICONS[sound] : `${ICONS[sound]}-outline`}
              tone={isHeard ? 'onFill' : 'accent'}
              size={26}
            />
            <ThemedText variant="label" tone={isHeard ? 'onFill' : 'text'} style={styles.name}>
              {name}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  name: { flex: 1 },
});
