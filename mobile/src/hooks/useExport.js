import { useTranslation } from 'react-i18next';
import { buildCsv } from '../db/csvExport';
import { isLogWhole } from '../db/account/download';
import { LOGGED_KINDS } from '../db/rows';
import { toDateText } from '../domain/calendar';
import { shareCsv } from '../platform/shareCsv';
import { confirm } from '../stores/dialog';
import { showFailure } from '../stores/toast';
import useFormat from './useFormat';
import usePhone from './usePhone';

/**
 * Gives `exportCsv(kind, { logId })`, which shares the 'entries' or 'measurements' of a log, the
 * current one by default. It asks before it shares a part of a log. If no file was made it tells the
 * parent. `exportLogs(summaries)` does that for each kind of record that each of the logs holds.
 */
export default function useExport() {
  const { t } = useTranslation();
  const { db } = usePhone();
  const format = useFormat();

  const acceptsPart = () =>
    confirm({
      title: t('sync.partial.exportTitle'),
      message: t('sync.partial.export'),
      action: t('sync.partial.exportAnyway'),
      variant: 'main',
    });

  async function exportCsv(kind, { logId } = {}) {
    try {
      const isPart = !(await db.read((sql) => isLogWhole(sql, logId)));
      if (isPart && !(await acceptsPart())) return;
      const name = ['baby-log', kind, isPart && 'partial', toDateText(Date.now())].filter(Boolean);
      const parts = await buildCsv(db, kind, { logId, format });
      await shareCsv(`${name.join('-')}.csv`, parts);
    } catch (error) {
      showFailure(error, 'not_exported');
    }
  }

  async function exportLogs(summaries) {
    for (const summary of summaries) {
      const kinds = LOGGED_KINDS.filter((kind) => summary[kind] > 0);
      for (const kind of kinds) await exportCsv(kind, { logId: summary.id });
    }
  }

  return { exportCsv, exportLogs };
}
