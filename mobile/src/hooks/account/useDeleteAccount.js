import { useTranslation } from 'react-i18next';
import { listSetAside, summariseCurrent } from '../../db/account/setAside';
import { STATE } from '../../domain/standing';
import { namesOf } from '../../i18n/describeChildren';
import { ask } from '../../stores/dialog';
import { showToast } from '../../stores/toast';
import useExport from '../useExport';
import useFormat from '../useFormat';
import useLog from '../useLog';
import usePhone from '../usePhone';
import useStanding from './useStanding';
import useStep from './useStep';

const summariseAll = async (sql) => [await summariseCurrent(sql), ...(await listSetAside(sql))];

/** Says what deleting does on the server and on each phone, offers an export, and deletes if told to. */
export default function useDeleteAccount() {
  const { t } = useTranslation();
  const format = useFormat();
  const { db, account } = usePhone();
  const { state } = useStanding();
  const log = useLog();
  const { exportLogs } = useExport();

  async function agrees(deletion) {
    const { effects, children = log.children, partner } = deletion;
    const words = { name: format.memberName(partner), baby: namesOf(children, t) };
    const logs = await db.read(summariseAll);
    const exportChoice = { id: 'export', label: t('deleteAccount.export'), variant: 'outline' };
    const answer = await ask({
      icon: 'trash-outline',
      title: t('deleteAccount.title'),
      points: effects.map((effect) => t(`deleteAccount.effects.${effect}`, words)),
      choices: [
        ...(logs.some(({ records }) => records > 0) ? [exportChoice] : []),
        { id: 'confirm', label: t('common.delete'), variant: 'danger' },
      ],
    });
    if (answer !== 'export') return answer === 'confirm';
    await exportLogs(logs);
    return agrees(deletion);
  }

  return useStep(async () => {
    // A deletion that is waiting for the server has been agreed to.
    if (state !== STATE.deleting && !(await agrees(await account.prepareDeletion()))) return;
    await account.deleteAccount();
    showToast({ message: t('deleteAccount.done') });
  });
}
