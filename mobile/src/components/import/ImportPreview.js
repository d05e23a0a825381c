import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Notice from '../Notice';
import ThemedText from '../ThemedText';
import ChildWarnings from './ChildWarnings';
import ImportCounts from './ImportCounts';
import ImportReasons from './ImportReasons';
import RefusalNotice from './RefusalNotice';

const MOST_UNREAD_SHOWN = 5;

const Remark = (props) => <Notice icon="information-circle-outline" tone="quiet" {...props} />;

/** What an import would add, correct and leave out. */
export default function ImportPreview({ source, pairs, summary, ofLog }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { unread } = source;
  const { records, corrected, moved } = summary;
  const moreUnread = unread.length - MOST_UNREAD_SHOWN;

  return (
    <>
      <ChildWarnings pairs={pairs} summary={summary} ofLog={ofLog} />
      {records + corrected === 0 && (
        <Remark testID="import-nothing" message={t('import.nothingNew')} />
      )}
      {records > 0 && <ImportCounts summary={summary} />}
      {corrected > 0 && (
        <Remark
          testID="import-corrected"
          message={t('import.corrected', { records: format.count('records', corrected) })}
        />
      )}
      {moved > 0 && (
        <Remark
          testID="import-moved"
          message={t('import.moved', { records: format.count('records', moved) })}
        />
      )}
      {unread.slice(0, MOST_UNREAD_SHOWN).map((refusal, at) => (
        <RefusalNotice key={at} refusal={refusal} testID="import-unread" />
      ))}
      {moreUnread > 0 && <Notice message={t('import.moreUnread', { n: moreUnread })} />}
      <ImportReasons title={t('import.leftOut')} tallies={summary.leftOut} />
      <ImportReasons title={t('import.changed')} tallies={summary.caveats} />
      {records + corrected > 0 && (
        <ThemedText variant="caption" tone="quiet" centred>
          {t('import.effect')}
        </ThemedText>
      )}
    </>
  );
}
