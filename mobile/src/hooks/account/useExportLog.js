import { LOGGED_KINDS } from '../../db/rows';
import useExport from '../useExport';

/** Gives `exportLog(summary)`, which shares a file for each kind of record that the log holds. */
export default function useExportLog() {
  const exportCsv = useExport();
  return async (summary) => {
    for (const kind of LOGGED_KINDS) {
      if (summary[kind] > 0) await exportCsv(kind, { logId: summary.id });
    }
  };
}
