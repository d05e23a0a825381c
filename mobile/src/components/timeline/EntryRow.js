import { useTranslation } from 'react-i18next';
import { findMember } from '../../domain/members';
import useFormat from '../../hooks/useFormat';
import useLog from '../../hooks/useLog';
import useSyncStatus from '../../hooks/useSyncStatus';
import { describeEntry } from '../../i18n/describeEntry';
import Icon, { TYPE_ICONS } from '../Icon';
import ListRow from '../ListRow';
import MemberBadge from '../MemberBadge';
import Row from '../Row';

/** One entry with its recorder's badge. `row` is a row of `buildTimeline`, or just `{ entry }`. */
export default function EntryRow({ row, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, onServer } = useLog();
  const { entry } = row;
  // Online, a record waits only for a moment, and its mark would flicker.
  const isWaiting = useSyncStatus(
    (status) => status.offline && onServer && entry.sync_state === 'pending',
  );
  const member = findMember(members, entry.recorded_by);
  const described = describeEntry(row, t, format);
  const detail = entry.sync_error ? t('entry.needsFixing') : described.detail;
  const time = format.time(entry.started_at);
  const name = format.memberName(member);
  // A spoken label holds all that the row shows, so that voice control finds it.
  const badge = format.badge(member);
  const recordedBy = badge !== name && t('entry.recordedBy', { name });

  return (
    <ListRow
      icon={TYPE_ICONS[entry.type]}
      tone={entry.type}
      title={described.title}
      detail={detail}
      detailTone={row.isStale || entry.sync_error ? 'warning' : 'quiet'}
      detailLines={entry.note && !entry.sync_error ? 2 : undefined}
      value={time}
      label={[described.title, detail, time, badge, recordedBy, isWaiting && t('entry.waiting')]
        .filter(Boolean)
        .join(', ')}
      trailing={
        <Row gap={6}>
          {isWaiting && <Icon name="cloud-offline-outline" tone="quiet" size={14} />}
          <MemberBadge member={member} />
        </Row>
      }
      {...props}
    />
  );
}
