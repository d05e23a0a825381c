import { usePhoneStore } from '../stores/phone';

/** `{ db, sync, account }`, open for as long as the app runs. */
export default function usePhone() {
  return usePhoneStore((state) => state.phone);
}
