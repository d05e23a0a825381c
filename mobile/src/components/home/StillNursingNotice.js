import { HOUR_MS } from '@baby-log/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sidesOf } from '../../domain/nursing';
import useFormat from '../../hooks/useFormat';
import useHomePart, { useHomeTaps } from '../../hooks/useHomePart';
import { useHomeMemory } from '../../stores/home';
import Chip from '../Chip';
import Notice from '../Notice';

// After this, a Yes would be a slip that counts half a night.
const LONGEST_FEED_MS = 3 * HOUR_MS;

/** Asks about a timer that was left on. Whatever the answer, the turns that were timed stay. */
export default function StillNursingNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { answer } = useHomeTaps();
  const isTimed = useHomeMemory((memory) => memory.isTimed);
  const [entry, mayGoOn] = useHomePart(({ forgottenNursing, lastNursing, now }) => [
    forgottenNursing,
    forgottenNursing === lastNursing && now - Date.parse(lastNursing?.started_at) < LONGEST_FEED_MS,
  ]);
  if (!entry || !isTimed) return null;
  const { id, started_at, timer } = entry;

  return (
    <Notice
      icon="stopwatch-outline"
      testID="still-nursing"
      message={t('home.timer.forgotten', { time: format.time(started_at) })}
    >
      {mayGoOn && (
        <Chip
          label={t('home.timer.still')}
          testID="nursing-still"
          onPress={() => answer(id, 'resume')}
        />
      )}
      <Chip
        label={t('home.timer.enterLength')}
        testID="nursing-length"
        onPress={() => navigation.navigate('Entry', { id, focus: sidesOf(entry)[0] })}
      />
      <Chip
        label={t(timer === 'paused' ? 'common.done' : 'home.timer.unknown')}
        testID="nursing-unknown"
        onPress={() => answer(id, 'abandon')}
      />
    </Notice>
  );
}
