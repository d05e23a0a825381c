import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useHomePart, { useHomeTaps } from '../../hooks/useHomePart';
import { acknowledge, useHomeMemory } from '../../stores/home';
import Chip from '../Chip';
import { TYPE_ICONS } from '../Icon';
import Notice from '../Notice';

// One can be a dream feed.
const ASKS_AFTER = 2;

/** Asks about a sleep that has run on through feeds and diapers. */
export default function StillAsleepNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const acknowledged = useHomeMemory((memory) => memory.acknowledged);
  const { wake } = useHomeTaps();
  const doubtful = useHomePart(({ interruptions }) =>
    interruptions.filter(({ id }) => !acknowledged.includes(id)),
  );
  if (doubtful.length < ASKS_AFTER) return null;
  const first = doubtful.at(-1).started_at;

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
        onPress={() => acknowledge(doubtful.map(({ id }) => id))}
      />
    </Notice>
  );
}
