import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useSleepClashes from '../../hooks/useSleepClashes';
import Notice from '../Notice';

/** Says, before a sleep is saved, what its times do to the other sleeps. */
export default function SleepClashes({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { stops, overlaps } = useSleepClashes(form);
  const from = (sleep) => format.dayAndTime(sleep.started_at, now);

  if (stops)
    return <Notice testID="sleep-clash" message={t('entry.stopsSleep', { from: from(stops) })} />;
  if (!overlaps) return null;
  const to = format.time(overlaps.ended_at);
  return (
    <Notice testID="sleep-clash" message={t('entry.overlaps', { from: from(overlaps), to })} />
  );
}
