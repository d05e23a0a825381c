import { useTranslation } from 'react-i18next';
import { toDateText } from '../../domain/calendar';
import { otherNameIn } from '../../domain/import/children';
import useFormat from '../../hooks/useFormat';
import Notice from '../Notice';
import ThemedText from '../ThemedText';
import ImportCounts from './ImportCounts';
import ImportReasons from './ImportReasons';
import RefusalNotice from './RefusalNotice';

const MOST_UNREAD_SHOWN = 5;

const Remark = (props) => <Notice icon="information-circle-outline" tone="quiet" {...props} />;

/** What an import would add, correct and leave out. `baby` is the log's, if there is one yet. */
export default function ImportPreview({ source, answers, summary, baby }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { unread } = source;
  const { records, corrected = 0, moved = 0 } = summary;
  const name = baby && otherNameIn(source, answers.child, baby.name);
  const isBeforeBirth = baby && summary.from && toDateText(summary.from) < baby.birth_date;
  const moreUnread = unread.length - MOST_UNREAD_SHOWN;

  return (
    <>
      {name && records > 0 && (
        <Notice
          testID="import-other-baby"
          message={t('import.otherChild', { name, baby: baby.name })}
        />
      )}
      {isBeforeBirth && !name && (
        <Notice
          testID="import-before-birth"
          message={t('import.beforeBirth', { baby: baby.name })}
        />
      )}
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
