import { useTranslation } from 'react-i18next';
import { findMember } from '../../domain/members';
import useFormat from '../../hooks/useFormat';
import useLog from '../../hooks/useLog';
import useSyncMark from '../../hooks/useSyncMark';
import { describeEntry } from '../../i18n/describeEntry';
import Icon from '../Icon';
import ListRow from '../ListRow';
import MemberBadge from '../MemberBadge';

// A note may be long, so a row in a list shows only so many lines.
const LINES_WITH_NOTE = 3;

/**
 * One entry with its recorder's badge. `row` is a row of `buildTimeline`, or just `{ entry }`.
 * `isWhole` shows all of a long note.
 */
export default function EntryRow({ row, isWhole = false, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { members } = useLog();
  const { entry } = row;
  const mark = useSyncMark(entry);
  const [isWaiting, needsFixing] = [mark === 'waiting', mark === 'toFix'];
  const member = findMember(members, entry.recorded_by);
  const name = format.memberName(member);
  // The badge already names a parent who ended their own sleep.
  const ender =
    entry.ended_at && entry.ended_by && format.memberName(findMember(members, entry.ended_by));
  const described = describeEntry({ ...row, endedBy: ender !== name && ender }, t, format);
  const detail = needsFixing ? t('entry.needsFixing') : described.detail;
  const time = format.time(entry.started_at);
  // A spoken label holds all that the row shows, so that voice control finds it.
  const badge = format.badge(member);
  const recordedBy = badge !== name && t('entry.recordedBy', { name });

  return (
    <ListRow
      icon={described.icon}
      tone={described.tone}
      title={described.title}
      detail={detail}
      detailTone={row.isStale || needsFixing ? 'warning' : 'quiet'}
      detailLines={entry.note && !needsFixing && !isWhole ? LINES_WITH_NOTE : undefined}
      value={!described.statesStart && time}
      label={[
        described.title,
        time,
        detail.replaceAll('\n', ', '),
        badge,
        recordedBy,
        isWaiting && t('entry.waiting'),
      ]
        .filter(Boolean)
        .join(', ')}
      trailing={
        <>
          {isWaiting && <Icon name="cloud-offline-outline" tone="quiet" size={14} />}
          <MemberBadge member={member} />
        </>
      }
      {...props}
    />
  );
}
