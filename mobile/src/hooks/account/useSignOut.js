import { useTranslation } from 'react-i18next';
import { summariseCurrent } from '../../db/account/setAside';
import { importWidgetTaps } from '../../platform/widget';
import { ask, confirm } from '../../stores/dialog';
import useExport from '../useExport';
import useFormat from '../useFormat';
import useLog from '../useLog';
import usePhone from '../usePhone';
import useMembers from './useMembers';
import useStanding from './useStanding';
import useStep from './useStep';

/** Sends what it can, says what would be lost, and clears the phone if the parent agrees. */
export default function useSignOut() {
  const { t } = useTranslation();
  const format = useFormat();
  const { db, account } = usePhone();
  const { email } = useStanding();
  const onServer = useLog()?.onServer;
  const { partner } = useMembers();
  const { exportLogs } = useExport();

  const situation = !onServer ? 'empty' : partner ? 'shared' : 'solo';
  const agreesToGo = () =>
    confirm({
      icon: 'log-out-outline',
      title: t('signOut.title'),
      message: t(`signOut.${situation}`, { email }),
      action: t('signOut.action'),
    });

  async function agreesToLose(atRisk) {
    const { records, setAside, total, isUnchecked } = atRisk;
    const counted = (count) => ({ records: format.count('records', count) });
    const answer = await ask({
      icon: 'warning-outline',
      title: total > 0 ? t('signOut.unsentTitle', counted(total)) : t('signOut.title'),
      points: [
        records > 0 && t('signOut.unsent', counted(records)),
        total > records && t('signOut.setAside', counted(total - records)),
        total > 0 && t('signOut.lost'),
        isUnchecked && t('signOut.unchecked', { email }),
      ],
      choices: [
        { id: 'export', label: t('account.export'), variant: 'main' },
        { id: 'discard', label: t('signOut.discard'), variant: 'danger' },
      ],
    });
    if (answer !== 'export') return answer === 'discard';
    const current = records > 0 || isUnchecked ? [await db.read(summariseCurrent)] : [];
    await exportLogs([...current, ...setAside]);
    return agreesToLose(atRisk);
  }

  return useStep(async () => {
    await importWidgetTaps(db);
    const atRisk = await account.prepareSignOut();
    const discard = atRisk.total > 0 || atRisk.isUnchecked;
    if (!(await (discard ? agreesToLose(atRisk) : agreesToGo()))) return;
    await account.signOut({ discard });
  });
}
