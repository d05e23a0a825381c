import { useTranslation } from 'react-i18next';
import { toDateText } from '../../domain/calendar';
import Notice from '../Notice';
import ThemedText from '../ThemedText';
import ImportCounts from './ImportCounts';
import ImportReasons from './ImportReasons';
import RefusalNotice from './RefusalNotice';

const MOST_UNREAD_SHOWN = 5;

/** What an import would add and leave out. `baby` is the log's, if there is one yet. */
export default function ImportPreview({ source: { unread }, summary, baby }) {
  const { t } = useTranslation();
  const isBeforeBirth = baby && summary.from && toDateText(summary.from) < baby.birth_date;
  const moreUnread = unread.length - MOST_UNREAD_SHOWN;

  return (
    <>
      {summary.records === 0 ? (
        <Notice
          icon="information-circle-outline"
          tone="quiet"
          testID="import-nothing"
          message={t('import.nothingNew')}
        />
      ) : (
        <ImportCounts summary={summary} />
      )}
      {isBeforeBirth && (
        <Notice
          testID="import-before-birth"
          message={t('import.beforeBirth', { baby: baby.name })}
        />
      )}
      {unread.slice(0, MOST_UNREAD_SHOWN).map((refusal, at) => (
        <RefusalNotice key={at} refusal={refusal} testID="import-unread" />
      ))}
      {moreUnread > 0 && <Notice message={t('import.moreUnread', { n: moreUnread })} />}
      <ImportReasons title={t('import.leftOut')} tallies={summary.leftOut} />
      <ImportReasons title={t('import.changed')} tallies={summary.caveats} />
      {summary.records > 0 && (
        <ThemedText variant="caption" tone="quiet" centred>
          {t('import.effect')}
        </ThemedText>
      )}
    </>
  );
}
