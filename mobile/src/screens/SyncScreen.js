import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BlockerNotice from '../components/account/BlockerNotice';
import Button from '../components/Button';
import Card from '../components/Card';
import Header from '../components/Header';
import ListRow from '../components/ListRow';
import Page from '../components/Page';
import Section from '../components/Section';
import ClockNotice from '../components/status/ClockNotice';
import ParkedRow from '../components/status/ParkedRow';
import useStanding from '../hooks/account/useStanding';
import useStep from '../hooks/account/useStep';
import useFormat from '../hooks/useFormat';
import useNow from '../hooks/useNow';
import usePhone from '../hooks/usePhone';
import useSyncNow from '../hooks/useSyncNow';
import useSyncStatus from '../hooks/useSyncStatus';
import useSyncSummary from '../hooks/useSyncSummary';

// Fixing one brings up the next, so a long list needs no more than its head.
const PARKED_SHOWN = 50;

/** The one thing that the parent can do about `state`. */
function NextStep({ state }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = usePhone();
  const { email } = useStanding();
  const { syncNow, isSyncing } = useSyncNow();
  const upload = useStep(() => account.uploadLog());

  if (state === 'paused') return <BlockerNotice />;
  if (state === 'signedOut')
    return (
      <Button
        label={t('account.signIn')}
        testID="sync-account"
        onPress={() => navigation.navigate('Email')}
      />
    );
  if (state === 'phoneOnly' && !email)
    return (
      <Button
        label={t('sync.share')}
        testID="sync-account"
        onPress={() => navigation.navigate('Sharing')}
      />
    );
  if (state === 'phoneOnly') {
    return (
      <Button
        label={t('account.upload')}
        testID="sync-upload"
        busy={upload.isPending}
        onPress={() => upload.run()}
      />
    );
  }
  return (
    <Button
      icon="sync-outline"
      label={t('sync.now')}
      testID="sync-now"
      busy={isSyncing}
      onPress={syncNow}
    />
  );
}

export default function SyncScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { state, icon, tone, title, detail, unsent, download } = useSyncSummary();
  const { lastSyncedAt, problem, retryAfterMs } = useSyncStatus();
  const message =
    state === 'heldUp'
      ? format.failure({ code: problem, retryAfterMs }, 'sync_failed')
      : t(`sync.advice.${state}`);
  const count = state === 'receiving' && download ? `${detail}\n` : '';

  return (
    <Page header={<Header back title={t('sync.title')} />}>
      <Card>
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          detail={count + message}
          testID="sync-state"
        />
        <NextStep state={state} />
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
          {unsent.held > 0 && (
            <ListRow
              icon="server-outline"
              title={t('sync.held')}
              value={format.count('records', unsent.held)}
              testID="sync-held"
            />
          )}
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
