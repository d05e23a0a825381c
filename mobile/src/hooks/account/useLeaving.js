import { useTranslation } from 'react-i18next';
import { confirm } from '../../stores/dialog';
import { showToast } from '../../stores/toast';
import useFormat from '../useFormat';
import usePhone from '../usePhone';
import useMembers from './useMembers';
import useStep from './useStep';

/** Ends the sharing, after a confirm: the owner removes the partner, and the partner leaves. */
export default function useLeaving() {
  const { t } = useTranslation();
  const { account } = usePhone();
  const { partner, isOwner } = useMembers();
  const name = useFormat().memberName(partner);
  const words = isOwner ? 'remove' : 'leave';

  const step = useStep((end) => end());

  async function end() {
    await (isOwner ? account.removeMember(partner.user_id) : account.leave());
    showToast({ message: t(`sharing.${words}.done`, { name }) });
  }

  async function start() {
    const isSure = await confirm({
      icon: isOwner ? 'person-remove-outline' : 'exit-outline',
      title: t(`sharing.${words}.title`, { name }),
      message: t(`sharing.${words}.message`, { name }),
      action: t(`sharing.${words}.action`),
    });
    // The members may have changed behind the dialog: do what it asked about.
    if (isSure) step.run(end);
  }
  return { start, isPending: step.isPending };
}
