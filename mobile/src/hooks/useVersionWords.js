import { useTranslation } from 'react-i18next';
import { dayOf } from '../domain/calendar';
import { describeVersion } from '../i18n/describeVersion';
import useFormat from './useFormat';
import useNow from './useNow';

/** Gives `describe(kind, record, differing)`: see `describeVersion`. */
export default function useVersionWords() {
  const words = { t: useTranslation().t, format: useFormat(), now: useNow(dayOf) };
  return (kind, record, differing) => describeVersion(kind, record, differing, words);
}
