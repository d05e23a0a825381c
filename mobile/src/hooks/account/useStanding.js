import { usePhoneStore } from '../../stores/phone';

/** Where this phone stands: `{ state, email, isWhole, notices }` (see db/overview.js). */
export default function useStanding() {
  return usePhoneStore((store) => store.standing);
}
