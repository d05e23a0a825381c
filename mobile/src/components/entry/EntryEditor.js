import { hasUnknownDetail } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findMember } from '../../domain/members';
import useDeleteEntry from '../../hooks/useDeleteEntry';
import useEntryForm from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import useLog from '../../hooks/useLog';
import { space } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Header from '../Header';
import IconButton from '../IconButton';
import MemberBadge from '../MemberBadge';
import Notice from '../Notice';
import Page from '../Page';
import CombinedNotice from '../review/CombinedNotice';
import Row from '../Row';
import TextField from '../TextField';
import ThemedText from '../ThemedText';
import DetailFields from './DetailFields';
import DoseCaution from './DoseCaution';
import InstantField from './InstantField';
import SleepClashes from './SleepClashes';
import SleepEndField from './SleepEndField';

/** Has no Save: every way of leaving saves. Done is there for the thumb that can't reach Back. */
export default function EntryEditor({ focus, ...found }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { entry, isNew, habits } = found;
  const member = findMember(useLog().members, entry.recorded_by);
  const form = useEntryForm(found);
  const deleteEntry = useDeleteEntry();
  const [start, note] = [form.time('started_at'), form.input('note')];
  const isFromNewer = !form.description.isKnown || hasUnknownDetail('entries', entry);
  const hasOwnEnd = !form.description.endIsLength;

  return (
    <Page
      header={
        <Header back title={t([`types.${entry.type}`, 'types.unknown'])}>
          {!isNew && (
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('common.delete')}
              testID="delete-entry"
              onPress={async () => (await deleteEntry(entry, form.changes)) && form.leave()}
            />
          )}
        </Header>
      }
      footer={
        <View style={styles.footer}>
          {/* Here they are always in view, and move no field. */}
          {entry.deleted && <Notice message={t('entry.deletedMeanwhile')} />}
          {hasOwnEnd && <SleepClashes entry={entry} isNew={isNew} form={form} />}
          <DoseCaution form={form} others={habits.others} />
          <Button label={t('common.done')} testID="done" onPress={form.done} />
        </View>
      }
    >
      {entry.sync_error && <Notice message={format.rejection(entry.sync_error)} />}
      {isFromNewer && <Notice tone="accent" message={t('entry.fromNewerVersion')} />}
      {form.hasTimer && (
        <Notice tone="accent" icon="stopwatch-outline" message={t('entry.timerOn')} />
      )}
      <DetailFields form={form} focus={focus} habits={habits} />
      <Card>
        <InstantField name="start" {...start} />
        {hasOwnEnd && <SleepEndField form={form} />}
      </Card>
      <Card>
        <TextField testID="note" multiline style={styles.note} {...note} />
      </Card>
      {entry.twin && <CombinedNotice entry={entry} onSeparated={form.done} />}
      {!isNew && (
        <Row>
          <MemberBadge member={member} />
          <ThemedText variant="caption" tone="quiet" style={styles.recorder}>
            {t('entry.recordedBy', { name: format.memberName(member) })}
          </ThemedText>
        </Row>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
  note: { minHeight: 76, textAlignVertical: 'top' },
  recorder: { flex: 1 },
});
