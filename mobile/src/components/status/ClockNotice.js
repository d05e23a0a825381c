import { MINUTE_MS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useSyncStatus from '../../hooks/useSyncStatus';
import Notice from '../Notice';

/** Says so when this phone's clock is over 5 minutes off. Children are the notice's chips. */
export default function ClockNotice({ children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const minutes = useSyncStatus(({ clockSkewMs }) => Math.round(clockSkewMs / MINUTE_MS));
  if (minutes === 0) return null;

  const duration = format.duration(Math.abs(minutes) * MINUTE_MS);
  const message = t(minutes > 0 ? 'sync.clockFast' : 'sync.clockSlow', { duration });
  return (
    <Notice icon="time-outline" message={message} testID="clock-notice">
      {children}
    </Notice>
  );
}
