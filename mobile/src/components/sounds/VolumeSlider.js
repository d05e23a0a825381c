import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import usePalette from '../../hooks/usePalette';
import { chooseVolume, useSoundChoice } from '../../stores/sound';
import { TARGET } from '../../theme';
import IconButton from '../IconButton';
import Row from '../Row';

export default function VolumeSlider() {
  const { t } = useTranslation();
  const { tones, outline } = usePalette();
  const percent = useSoundChoice((choice) => choice.volumePercent);
  return (
    <Row gap={0}>
      <IconButton
        repeats
        icon="volume-low-outline"
        label={t('sounds.quieter')}
        onPress={() => chooseVolume(percent - 10)}
      />
      <Slider
        accessibilityLabel={t('sounds.volume')}
        aria-valuenow={percent}
        testID="volume"
        value={percent}
        maximumValue={100}
        step={1}
        tapToSeek
        onValueChange={chooseVolume}
        minimumTrackTintColor={tones.accent}
        maximumTrackTintColor={outline}
        thumbTintColor={tones.accent}
        style={styles.slider}
      />
      <IconButton
        repeats
        icon="volume-high-outline"
        label={t('sounds.louder')}
        onPress={() => chooseVolume(percent + 10)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TARGET },
});
