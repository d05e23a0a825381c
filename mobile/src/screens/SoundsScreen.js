import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../components/Chip';
import Header from '../components/Header';
import Page from '../components/Page';
import Row from '../components/Row';
import SectionLabel from '../components/SectionLabel';
import PlayerBar from '../components/sounds/PlayerBar';
import SoundGrid from '../components/sounds/SoundGrid';
import VolumeSlider from '../components/sounds/VolumeSlider';
import { TIMER_CHOICES } from '../domain/sounds';
import { chooseTimer, useSoundChoice } from '../stores/sound';

export default function SoundsScreen() {
  const { t } = useTranslation();
  const minutes = useSoundChoice((choice) => choice.minutes);

  return (
    <Page header={<Header title={t('tabs.sounds')} />} footer={<PlayerBar />}>
      <SoundGrid />
      <View>
        <SectionLabel>{t('sounds.timer')}</SectionLabel>
        <Row wrap gap={0} role="radiogroup" aria-label={t('sounds.timer')}>
          {TIMER_CHOICES.map((choice) => (
            <Chip
              key={choice}
              fill
              role="radio"
              label={choice ? String(choice) : t('sounds.timerOff')}
              spokenLabel={choice ? t('sounds.minutes', { n: choice }) : undefined}
              selected={choice === minutes}
              testID={`timer-${choice}`}
              onPress={() => chooseTimer(choice)}
              style={styles.timer}
            />
          ))}
        </Row>
        <VolumeSlider />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  timer: { paddingHorizontal: 2 },
});
