import { buildCsv } from '../db/csvExport';
import { toDateText } from '../domain/calendar';
import { shareCsv } from '../platform/shareCsv';
import { showFailure } from '../stores/toast';
import useFormat from './useFormat';
import usePhone from './usePhone';

/**
 * Gives `exportCsv(kind, { logId })`, which shares the 'entries' or 'measurements' of a log, the
 * current one by default. If no file was made it tells the parent.
 */
export default function useExport() {
  const { db } = usePhone();
  const format = useFormat();

  return async function exportCsv(kind, { logId } = {}) {
    try {
      const parts = await buildCsv(db, kind, { logId, format });
      await shareCsv(`baby-log-${kind}-${toDateText(Date.now())}.csv`, parts);
    } catch (error) {
      showFailure(error, 'not_exported');
    }
  };
}
