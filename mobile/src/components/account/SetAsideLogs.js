import { useTranslation } from 'react-i18next';
import useSetAside from '../../hooks/account/useSetAside';
import useUndoMerge from '../../hooks/account/useUndoMerge';
import useFormat from '../../hooks/useFormat';
import BusyRow from '../BusyRow';
import Section from '../Section';

/** The logs that this phone keeps apart, and the last merge, which can be. Most days, nothing. */
export default function SetAsideLogs() {
  const { t } = useTranslation();
  const format = useFormat();
  const { logs, open, busyId } = useSetAside();
  const undo = useUndoMerge();
  if (logs.length === 0 && !undo.counts) return null;

  return (
    <Section title={t(logs.length > 0 ? 'setAside.title' : 'merge.undo.section')}>
      {logs.map((log) => (
        <BusyRow
          key={log.id}
          icon="archive-outline"
          title={t('setAside.name', { baby: log.baby.name })}
          detail={t(log.onServer ? 'setAside.detailOnServer' : 'setAside.detail', {
            records: format.count('records', log.records),
          })}
          testID="set-aside-log"
          busy={busyId === log.id}
          onPress={() => open(log)}
        />
      ))}
      {Boolean(undo.counts) && (
        <BusyRow
          icon="arrow-undo-outline"
          title={t('merge.undo.row')}
          detail={undo.counts}
          testID="undo-merge"
          busy={undo.isPending}
          onPress={undo.start}
        />
      )}
    </Section>
  );
}
