import { SERVER_TOO_OLD } from '../db/waiting';
import useLog from './useLog';

/** The log's children, each with whether it `isShown`, and `isHeldBack` by a server that knows of one. */
export default function useChildList() {
  const { baby, children } = useLog();
  return children.map((child, at) => ({
    ...child,
    isShown: child.id === baby.id,
    isHeldBack: at > 0 && child.sync_error === SERVER_TOO_OLD,
  }));
}
