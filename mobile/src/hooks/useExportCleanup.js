import { useEffect } from 'react';
import { discardExports } from '../platform/shareCsv';
import { usePhoneStore } from '../stores/phone';

/** Erases the exported files once there is no log, also at a launch, in case a kill came first. */
export default function useExportCleanup() {
  const hasLog = usePhoneStore(({ log }) => log !== null);
  useEffect(() => {
    if (!hasLog) discardExports().catch(console.error);
  }, [hasLog]);
}
