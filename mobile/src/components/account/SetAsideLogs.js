import { useTranslation } from 'react-i18next';
import useSetAside from '../../hooks/account/useSetAside';
import useFormat from '../../hooks/useFormat';
import Section from '../Section';
import BusyRow from '../BusyRow';

/** The logs that a declined merge left on this phone. With none it draws nothing. */
export default function SetAsideLogs() {
  const { t } = useTranslation();
  const format = useFormat();
  const { logs, open, busyId } = useSetAside();
  if (logs.length === 0) return null;

  return (
    <Section title={t('setAside.title')}>
      {logs.map((log) => (
        <BusyRow
          key={log.id}
          icon="archive-outline"
          title={t('setAside.name', { baby: log.baby.name })}
          detail={t('setAside.detail', { records: format.count('records', log.records) })}
          testID="set-aside-log"
          busy={busyId === log.id}
          onPress={() => open(log)}
        />
      ))}
    </Section>
  );
}
