import { useTranslation } from 'react-i18next';
import { useHomeMemory } from '../../stores/home';
import Icon from '../Icon';
import ListRow from '../ListRow';

/** Settings' row that turns the nursing timer on or off, for this phone. */
export default function TimerChoice() {
  const { t } = useTranslation();
  const isOn = useHomeMemory((memory) => memory.isTimed);
  return (
    <ListRow
      icon="timer-outline"
      title={t('settings.nursingTimer')}
      detail={t(isOn ? 'settings.timerOn' : 'settings.timerOff')}
      role="switch"
      aria-checked={isOn}
      testID="nursing-timer-setting"
      onPress={() => useHomeMemory.setState({ isTimed: !isOn })}
      trailing={
        <Icon
          name={isOn ? 'checkbox' : 'square-outline'}
          tone={isOn ? 'accent' : 'quiet'}
          size={26}
        />
      }
    />
  );
}
