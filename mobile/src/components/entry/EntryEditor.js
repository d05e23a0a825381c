import { hasUnknownDetail } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { authorOf } from '../../domain/members';
import useMembers from '../../hooks/account/useMembers';
import useDeleteEntry from '../../hooks/useDeleteEntry';
import useEntryChoices from '../../hooks/useEntryChoices';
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
import EarlierVersions from '../versions/EarlierVersions';
import AddAnother from './AddAnother';
import ChildChoice from './ChildChoice';
import DetailFields from './DetailFields';
import DoseCaution from './DoseCaution';
import InstantField from './InstantField';
import Meanwhile from './Meanwhile';
import SavedNotice from './SavedNotice';
import SleepClashes from './SleepClashes';
import SleepEndField from './SleepEndField';

/** Has no Save: every way of leaving saves. Done is there for the thumb that can't reach Back. */
export default function EntryEditor({ found, opening, onNext }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { habits } = found;
  const form = useEntryForm(found, opening, onNext);
  const { entry, isNew } = form;
  const choose = useEntryChoices(form);
  const member = authorOf(useLog().members, entry);
  const { me } = useMembers();
  const deleteEntry = useDeleteEntry();
  const [start, note] = [form.time('started_at'), form.input('note')];
  const isFromNewer = !form.description.isKnown || hasUnknownDetail('entries', entry);
  const hasOwnEnd = !form.description.endIsLength;
  const remove = async () => (await deleteEntry(entry, form.changes)) && form.leave();
  // A parent with no name is "Partner" elsewhere, which here would mean the other one.
  const isUnnamedSelf = member === me && !me?.display_name;
  const details = (
    <DetailFields form={form} focus={opening.focus} habits={habits} choose={choose} />
  );

  return (
    <Page
      header={
        <Header back title={t(form.description.titleKey)}>
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t(isNew ? 'entry.discard' : 'common.delete')}
            testID="delete-entry"
            onPress={isNew ? form.discard : remove}
          />
        </Header>
      }
      footer={
        <View style={styles.footer}>
          {/* Here they are always in view, and move no field. */}
          <Meanwhile form={form} found={found} />
          {hasOwnEnd && <SleepClashes form={form} />}
          {habits.others && <DoseCaution form={form} others={habits.others} />}
          {!opening.id && <AddAnother onAdd={form.addAnother} />}
          <Button label={t('common.done')} testID="done" onPress={form.done} />
        </View>
      }
    >
      {opening.saved && <SavedNotice {...opening.saved} />}
      <ChildChoice form={form} />
      {entry.sync_error && <Notice message={format.rejection(entry.sync_error)} />}
      {isFromNewer && <Notice tone="accent" message={t('entry.fromNewerVersion')} />}
      {form.hasTimer && (
        <Notice tone="accent" icon="stopwatch-outline" message={t('entry.timerOn')} />
      )}
      {!opening.isTimeFirst && details}
      <Card>
        <InstantField name="start" {...start} />
        {hasOwnEnd && <SleepEndField form={form} />}
      </Card>
      {opening.isTimeFirst && details}
      <Card>
        <TextField testID="note" multiline style={styles.note} {...note} />
      </Card>
      {!isNew && <EarlierVersions kind="entries" id={entry.id} onBeforeRestore={form.storeTyped} />}
      {entry.otherHalf && <CombinedNotice entry={entry} onSeparated={form.done} />}
      {!isNew && (
        <Row>
          <MemberBadge member={member} />
          <ThemedText variant="caption" tone="quiet" style={styles.recorder}>
            {isUnnamedSelf
              ? t('entry.recordedByYou')
              : t('entry.recordedBy', { name: format.memberName(member) })}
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
