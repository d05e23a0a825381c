import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countdownText } from '../../domain/sounds';
import { playSound, stopSound, usePlayback, useSoundChoice } from '../../stores/sound';
import { space } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import IconButton from '../IconButton';
import ThemedText from '../ThemedText';

/** What plays and for how much longer, beside Play or Stop. */
export default function PlayerBar() {
  const { t } = useTranslation();
  const sound = useSoundChoice((choice) => choice.sound);
  const isSilent = useSoundChoice((choice) => choice.volumePercent === 0);
  const { status, secondsLeft } = usePlayback();
  const play = () => playSound(sound);
  const button =
    status === 'stopped'
      ? { label: t('sounds.play'), icon: 'play', testID: 'sound-play', onPress: play }
      : { label: t('sounds.stop'), icon: 'stop', testID: 'sound-stop', onPress: stopSound };

  return (
    <Card surface="tinted" style={styles.bar}>
      <View style={styles.words}>
        <ThemedText variant="strong" maxScale={1.4}>
          {t(`sounds.names.${sound}`)}
        </ThemedText>
        <ThemedText
          variant="caption"
          tone="accent"
          maxScale={1.4}
          testID="sound-status"
          style={styles.digits}
        >
          {status === 'playing' && Number.isFinite(secondsLeft)
            ? t('sounds.left', { time: countdownText(secondsLeft) })
            : t(`sounds.status.${status}`)}
        </ThemedText>
        {isSilent && (
          <ThemedText variant="caption" tone="danger" maxScale={1.4} aria-live="polite">
            {t('sounds.silent')}
          </ThemedText>
        )}
      </View>
      {status === 'paused' && (
        <IconButton icon="play" label={t('sounds.resume')} testID="sound-resume" onPress={play} />
      )}
      <Button {...button} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  words: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  button: { minWidth: 104 },
});
