import { useTranslation } from 'react-i18next';
import { confirm } from '../../stores/dialog';
import { keep, KEPT, queryClient } from '../../stores/queries';
import { showToast } from '../../stores/toast';
import usePhone from '../usePhone';
import useSyncStatus from '../useSyncStatus';
import useMembers from './useMembers';
import useServerAnswer from './useServerAnswer';
import useStanding from './useStanding';
import useStep from './useStep';

/** The `count` of phones that are signed in, once known, and `start()`, which signs the others out. */
export default function usePhones() {
  const { t } = useTranslation();
  const { account } = usePhone();
  const { email } = useStanding();
  const { isOwner, partner } = useMembers();
  const key = [...KEPT.phones, email];
  const isSignedIn = useSyncStatus((status) => Boolean(email) && !status.signedOut);
  const { data } = useServerAnswer(key, account.countPhones, { enabled: isSignedIn });

  const step = useStep(async () => {
    await account.signOutOthers();
    keep(key, 1);
    queryClient.removeQueries({ queryKey: KEPT.invite });
    showToast({ message: t('phones.done') });
  });

  async function start() {
    const isSure = await confirm({
      icon: 'phone-portrait-outline',
      title: t('phones.title'),
      points: [
        t('phones.effect', { email }),
        t('phones.kept'),
        isOwner && !partner && t('phones.invite'),
      ],
      action: t('phones.action'),
    });
    if (isSure) step.run();
  }
  return { count: isSignedIn ? data : null, start, isPending: step.isPending };
}
