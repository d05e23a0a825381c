import { useTranslation } from 'react-i18next';
import { summariseLog } from '../../db/setAside';
import { readStanding } from '../../db/standing';
import { importWidgetTaps } from '../../platform/widget';
import { ask, confirm } from '../../stores/dialog';
import useFormat from '../useFormat';
import usePhone from '../usePhone';
import useExportLog from './useExportLog';
import useMembers from './useMembers';
import useStanding from './useStanding';
import useStep from './useStep';

const summariseCurrent = async (sql) => summariseLog(sql, (await readStanding(sql)).log_id);

/** Sends what it can, says what would be lost, and clears the phone if the parent agrees. */
export default function useSignOut() {
  const { t } = useTranslation();
  const format = useFormat();
  const { db, account } = usePhone();
  const { email } = useStanding();
  const { partner } = useMembers();
  const exportLog = useExportLog();

  const agreesToGo = () =>
    confirm({
      icon: 'log-out-outline',
      title: t('signOut.title'),
      message: t(partner ? 'signOut.shared' : 'signOut.solo', { email }),
      action: t('signOut.action'),
    });

  async function agreesToLose(unsent) {
    const { records, setAside, total } = unsent;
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
    if (records > 0) await exportLog(await db.read(summariseCurrent));
    for (const log of setAside) await exportLog(log);
    return agreesToLose(unsent);
  }

  return useStep(async () => {
    await importWidgetTaps(db);
    const unsent = await account.prepareSignOut();
    const discard = unsent.total > 0;
    if (!(await (discard ? agreesToLose(unsent) : agreesToGo()))) return;
    await account.signOut({ discard });
  });
}
