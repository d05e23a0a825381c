import { useTranslation } from 'react-i18next';
import { summariseCurrent } from '../../db/setAside';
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
    const { records, setAside, total } = atRisk;
    const answer = await ask({
      icon: 'warning-outline',
      title: t('signOut.unsentTitle', { records: format.count('records', total) }),
      message: [
        records > 0 && t('signOut.unsent', { records: format.count('records', records) }),
        total > records &&
          t('signOut.setAside', { records: format.count('records', total - records) }),
        t('signOut.lost'),
      ]
        .filter(Boolean)
        .join('\n'),
      choices: [
        { id: 'export', label: t('account.export'), variant: 'main' },
        { id: 'discard', label: t('signOut.discard'), variant: 'danger' },
      ],
    });
    if (answer !== 'export') return answer === 'discard';
    await exportLogs(records > 0 ? [await db.read(summariseCurrent), ...setAside] : setAside);
    return agreesToLose(atRisk);
  }

  return useStep(async () => {
    await importWidgetTaps(db);
    const atRisk = await account.prepareSignOut();
    const discard = atRisk.total > 0;
    if (!(await (discard ? agreesToLose(atRisk) : agreesToGo()))) return;
    await account.signOut({ discard });
  });
}
