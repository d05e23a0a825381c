import { useTranslation } from 'react-i18next';
import BlockerNotice from '../components/account/BlockerNotice';
import Button from '../components/Button';
import Card from '../components/Card';
import ClockNotice from '../components/ClockNotice';
import Header from '../components/Header';
import ListRow from '../components/ListRow';
import Page from '../components/Page';
import ParkedRow from '../components/ParkedRow';
import Section from '../components/Section';
import useFormat from '../hooks/useFormat';
import useNow from '../hooks/useNow';
import useSyncNow from '../hooks/useSyncNow';
import useSyncStatus from '../hooks/useSyncStatus';
import useSyncSummary from '../hooks/useSyncSummary';

// Fixing one brings up the next, so a long list needs no more than its head.
const PARKED_SHOWN = 50;

export default function SyncScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { state, icon, tone, title, unsent } = useSyncSummary();
  const { lastSyncedAt, problem } = useSyncStatus();
  const { syncNow, isSyncing } = useSyncNow();
  const message = t(
    state === 'heldUp' ? [`errors.${problem}`, 'errors.sync_failed'] : `sync.advice.${state}`,
  );
  const needsEmail = state === 'phoneOnly' || state === 'signedOut';

  return (
    <Page header={<Header back title={t('sync.title')} />}>
      <Card>
        <ListRow icon={icon} tone={tone} title={title} detail={message} testID="sync-state" />
        {state === 'paused' && <BlockerNotice />}
        {needsEmail && (
          <Button
            label={t(state === 'signedOut' ? 'sync.signIn' : 'sync.share')}
            testID="sync-account"
            onPress={() => navigation.navigate(state === 'signedOut' ? 'Email' : 'Sharing')}
          />
        )}
        {!needsEmail && state !== 'paused' && (
          <Button
            icon="sync-outline"
            label={t('sync.now')}
            testID="sync-now"
            busy={isSyncing}
            onPress={syncNow}
          />
        )}
      </Card>
      <ClockNotice />
      {unsent?.parked.length > 0 && (
        <Section title={t('sync.toFix')}>
          {unsent.parked.slice(0, PARKED_SHOWN).map((parked) => (
            <ParkedRow key={parked.record.id} {...parked} />
          ))}
        </Section>
      )}
      {unsent && state !== 'phoneOnly' && (
        <Section>
          <ListRow
            icon="cloud-upload-outline"
            title={t('sync.waiting')}
            value={unsent.waiting ? format.count('records', unsent.waiting) : t('sync.none')}
            testID="sync-waiting"
          />
          <ListRow
            icon="time-outline"
            title={t('sync.lastSynced')}
            value={lastSyncedAt === null ? t('sync.never') : format.dayAndTime(lastSyncedAt, now)}
            testID="sync-last"
          />
        </Section>
      )}
    </Page>
  );
}
