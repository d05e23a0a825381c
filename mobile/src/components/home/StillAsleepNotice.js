import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useHomePart, { useHomeTaps } from '../../hooks/useHomePart';
import { useHomeMemory } from '../../stores/home';
import Chip from '../Chip';
import { TYPE_ICONS } from '../Icon';
import Notice from '../Notice';

// One can be a dream feed.
const ASKS_AFTER = 2;

/** Asks about a sleep that has run on through feeds and diapers. */
export default function StillAsleepNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const sleptThrough = useHomeMemory((memory) => memory.sleptThrough);
  const { wake } = useHomeTaps();
  const doubtful = useHomePart(({ interruptions }) =>
    interruptions.map((entry) => entry.started_at).filter((time) => time > (sleptThrough ?? '')),
  );
  if (doubtful.length < ASKS_AFTER) return null;
  const [newest, first] = [doubtful[0], doubtful.at(-1)];

  return (
    <Notice icon={TYPE_ICONS.sleep} testID="still-asleep" isBrief message={t('home.stillAsleep')}>
      <Chip
        label={t('home.wokeAt', { time: format.time(first) })}
        testID="woke"
        onPress={() => wake(first)}
      />
      <Chip
        label={t('home.isAsleep')}
        testID="slept-through"
        onPress={() => useHomeMemory.setState({ sleptThrough: newest })}
      />
    </Notice>
  );
}
