import { usePhoneStore } from '../stores/phone';

/** The log that the phone shows (see `readLog`), or `null` before onboarding. */
export default function useLog() {
  return usePhoneStore((state) => state.log);
}
