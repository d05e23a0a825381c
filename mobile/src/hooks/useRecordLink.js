import { descriptionOf } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { childToName } from '../domain/children';
import useFormat from './useFormat';
import useLog from './useLog';
import useNow from './useNow';

const LINKS = {
  entries(entry, { t, format, now }) {
    const { icon, titleKey } = descriptionOf(entry);
    const title = `${t(titleKey)} · ${format.dayAndTime(entry.started_at, now)}`;
    return { icon, title, route: ['Entry', { id: entry.id }] };
  },
  measurements: ({ id, measured_on }, { format }) => ({
    icon: 'trending-up-outline',
    title: format.date(measured_on),
    route: ['Measurement', { id }],
  }),
  babies: ({ id, name }) => ({ icon: 'happy-outline', title: name, route: ['Profile', { id }] }),
};

/** The `icon` and `title` that name a record of any kind, and the `route` of its editor. */
export default function useRecordLink(kind, record) {
  const { t } = useTranslation();
  const link = LINKS[kind](record, { t, format: useFormat(), now: useNow() });
  const log = useLog();
  const child = log && kind !== 'babies' && childToName(log, record);
  return child ? { ...link, title: `${child.name}, ${link.title}` } : link;
}
