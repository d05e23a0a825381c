import { useTranslation } from 'react-i18next';
import useSetAside from '../../hooks/account/useSetAside';
import useFormat from '../../hooks/useFormat';
import BusyRow from '../BusyRow';
import Section from '../Section';

/** The logs that this phone keeps apart. Most days, nothing. */
export default function SetAsideLogs() {
  const { t } = useTranslation();
  const format = useFormat();
  const { logs, titleOf, open, busyId } = useSetAside();
  if (logs.length === 0) return null;

  return (
    <Section title={t('setAside.title')}>
      {logs.map((log) => (
        <BusyRow
          key={log.id}
          icon="archive-outline"
          title={titleOf(log)}
          detail={t(log.onServer ? 'setAside.detailOnServer' : 'setAside.detail', {
            records: format.count('records', log.records),
          })}
          testID="set-aside-log"
          busy={busyId === log.id}
          onPress={() => open(log)}
        />
      ))}
    </Section>
  );
}
