import { useTranslation } from 'react-i18next';
import useStep from '../../hooks/account/useStep';
import usePhone from '../../hooks/usePhone';
import useSyncStatus from '../../hooks/useSyncStatus';
import Button from '../Button';
import HeroPage from '../HeroPage';
import StepFailure from './StepFailure';

/** A join whose reply was lost. It is saved, so the parent may wait here or go on logging. */
export default function JoinWaiting() {
  const { t } = useTranslation();
  const { sync } = usePhone();
  const isSignedOut = useSyncStatus((status) => status.signedOut);
  const retry = useStep(() => sync.syncNow());

  return (
    <HeroPage
      back
      icon="hourglass-outline"
      title={t('join.waitingTitle')}
      message={t('errors.join_waiting')}
    >
      {isSignedOut && <StepFailure error={{ code: 'signed_out' }} />}
      <Button
        variant="outline"
        label={t('common.retry')}
        testID="join-retry"
        busy={retry.isPending}
        onPress={() => retry.run()}
      />
    </HeroPage>
  );
}
