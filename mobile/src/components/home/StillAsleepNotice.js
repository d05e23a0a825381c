import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { useHomeMemory } from '../../stores/home';
import Chip from '../Chip';
import { TYPE_ICONS } from '../Icon';
import Notice from '../Notice';

// One can be a dream feed.
const ASKS_AFTER = 2;

/** Asks about a sleep that has run on through `interruptions`: feeds and diapers, newest first. */
export default function StillAsleepNotice({ interruptions, onWake }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sleptThrough = useHomeMemory((memory) => memory.sleptThrough);
  const doubtful = interruptions.filter((entry) => entry.started_at > (sleptThrough ?? ''));
  if (doubtful.length < ASKS_AFTER) return null;
  const [newest, first] = [doubtful[0], doubtful.at(-1)];

  return (
    <Notice icon={TYPE_ICONS.sleep} testID="still-asleep" isBrief message={t('home.stillAsleep')}>
      <Chip
        label={t('home.wokeAt', { time: format.time(first.started_at) })}
        testID="woke"
        onPress={() => onWake(first)}
      />
      <Chip
        label={t('home.isAsleep')}
        testID="slept-through"
        onPress={() => useHomeMemory.setState({ sleptThrough: newest.started_at })}
      />
    </Notice>
  );
}
