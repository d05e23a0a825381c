import { useTranslation } from 'react-i18next';
import { confirm } from '../../stores/dialog';
import { showToast } from '../../stores/toast';
import useFormat from '../useFormat';
import useLog from '../useLog';
import usePhone from '../usePhone';
import useMembers from './useMembers';
import useStanding from './useStanding';
import useStep from './useStep';

/** `start()` says what deleting does to the records on each phone, and deletes if the parent agrees. */
export default function useDeleteAccount() {
  const { t } = useTranslation();
  const { account } = usePhone();
  const { email } = useStanding();
  const { partner, isOwner } = useMembers();
  const name = useFormat().memberName(partner);
  const log = useLog();

  const step = useStep(async () => {
    await account.deleteAccount();
    showToast({ message: t('deleteAccount.done') });
  });

  function situation() {
    if (partner) return isOwner ? 'owner' : 'partner';
    return email ? 'solo' : 'phoneOnly';
  }

  async function start() {
    const isSure = await confirm({
      icon: 'trash-outline',
      title: t('deleteAccount.title'),
      message: t(`deleteAccount.effects.${situation()}`, { name, baby: log.baby.name }),
      action: t('common.delete'),
    });
    if (isSure) step.run();
  }
  return { start, isPending: step.isPending };
}
