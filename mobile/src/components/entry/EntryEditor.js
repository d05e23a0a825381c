import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findMember } from '../../domain/members';
import { withTime } from '../../domain/pickedTime';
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
import Row from '../Row';
import TextField from '../TextField';
import ThemedText from '../ThemedText';
import FeedFields from './FeedFields';
import InstantField from './InstantField';
import KindField from './KindField';
import SleepEndField from './SleepEndField';

const atTime = (instant, timeText) => withTime(instant, timeText, Date.now());

/** Has no Save: every way of leaving saves. Done is there for the thumb that can't reach Back. */
export default function EntryEditor({ entry, otherSleeps, lastBottleMl }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const member = findMember(useLog().members, entry.recorded_by);
  const form = useEntryForm({ entry, otherSleeps });
  const deleteEntry = useDeleteEntry();
  const { type } = entry;

  return (
    <Page
      header={
        <Header back title={t(`types.${type}`)}>
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('common.delete')}
            testID="delete-entry"
            onPress={async () => (await deleteEntry(entry, form.changes)) && form.leave()}
          />
        </Header>
      }
      footer={
        <View style={styles.footer}>
          {/* Here it is always in view, and moves no field. */}
          {entry.deleted && <Notice message={t('entry.deletedMeanwhile')} />}
          <Button label={t('common.done')} testID="done" onPress={() => navigation.goBack()} />
        </View>
      }
    >
      {entry.sync_error && <Notice message={format.error(entry.sync_error, 'amount_ml')} />}
      {type !== 'sleep' && (
        <Card>
          <KindField type={type} form={form} />
          {type === 'feed' && <FeedFields form={form} lastBottleMl={lastBottleMl} />}
        </Card>
      )}
      <Card>
        <InstantField
          name="start"
          label={t(type === 'sleep' ? 'entry.start' : 'entry.fields.started_at')}
          atTime={atTime}
          {...form.field('started_at')}
        />
        {type === 'sleep' && <SleepEndField form={form} />}
      </Card>
      <Card>
        <TextField
          label={t('entry.fields.note')}
          testID="note"
          multiline
          style={styles.note}
          {...form.field('note')}
        />
      </Card>
      <Row>
        <MemberBadge member={member} />
        <ThemedText variant="caption" tone="quiet" style={styles.recorder}>
          {t('entry.recordedBy', { name: format.memberName(member) })}
        </ThemedText>
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
  note: { minHeight: 76, textAlignVertical: 'top' },
  recorder: { flex: 1 },
});
