import { childToName } from '../domain/children';
import useLog from './useLog';

/** The name of the child on screen, where the log has several. */
export default function useChildName() {
  const log = useLog();
  return log ? childToName(log, { baby_id: log.baby.id })?.name : undefined;
}
