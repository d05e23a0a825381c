import useStanding from './account/useStanding';
import useSyncStatus from './useSyncStatus';

/** Whether Home has a line about sync, which takes the place of the child's age. */
export default function useShowsSync() {
  const isOffline = useSyncStatus(({ offline }) => offline);
  return !useStanding().isWhole || isOffline;
}
