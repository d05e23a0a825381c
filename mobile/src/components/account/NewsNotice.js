import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findMember } from '../../domain/members';
import useDuplicateCount from '../../hooks/account/useDuplicateCount';
import useStanding from '../../hooks/account/useStanding';
import useStep from '../../hooks/account/useStep';
import useFormat from '../../hooks/useFormat';
import useLog from '../../hooks/useLog';
import usePhone from '../../hooks/usePhone';
import { describeBrought, namesAmong } from '../../i18n/describeBrought';
import Chip from '../Chip';
import Notice from '../Notice';
import UndoStepChip from '../steps/UndoStepChip';

const OUT_OF_LOG = { icon: 'phone-portrait-outline', tone: 'warning', screen: 'Sharing' };
const TOPICS = {
  removed: OUT_OF_LOG,
  left: OUT_OF_LOG,
  household_deleted: OUT_OF_LOG,
  moved: OUT_OF_LOG,
  account_deleted: { ...OUT_OF_LOG, screen: 'Settings' },
  was_removed: { icon: 'person-outline', tone: 'warning', screen: 'Join' },
  log_was_deleted: { icon: 'person-outline', tone: 'warning' },
  server_restored: { icon: 'server-outline', tone: 'quiet' },
  partner_joined: { icon: 'people-outline', tone: 'success' },
  partner_left: { icon: 'person-outline', tone: 'quiet', screen: 'Sharing' },
  partner_lost: { icon: 'person-outline', tone: 'warning', screen: 'Sharing' },
  partner_brought: { icon: 'git-merge-outline', tone: 'quiet' },
  colour_taken: { icon: 'person-outline', tone: 'quiet', screen: 'Profile' },
  joined: { icon: 'people-outline', tone: 'success' },
  join_failed: { tone: 'warning', screen: 'Join' },
  merge_waiting: { icon: 'hourglass-outline', tone: 'quiet' },
  merged: { icon: 'git-merge-outline', tone: 'success' },
  imported: { icon: 'download-outline', tone: 'success' },
  set_aside: { icon: 'archive-outline', tone: 'quiet', screen: 'Settings' },
};
const LABELS = {
  Sharing: 'account.openSharing',
  Join: 'account.enterCode',
  Settings: 'account.openSettings',
  Profile: 'profile.title',
  Email: 'account.linkEmail',
  Review: 'account.review',
};

/** `sentences` may have gaps. `screen`, with its `params`, is where the parent can act on them. */
function News({ topic, sentences, screen = TOPICS[topic].screen, params, step }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = usePhone();
  const dismiss = useStep(() => account.dismissNotice(topic));
  const { icon, tone } = TOPICS[topic];

  return (
    <Notice
      icon={icon}
      tone={tone}
      testID={`notice-${topic}`}
      message={sentences.filter(Boolean).join(' ')}
    >
      {screen && (
        <Chip
          label={t(LABELS[screen])}
          testID={`follow-${topic}`}
          onPress={() => navigation.navigate(screen, params)}
        />
      )}
      {step && <UndoStepChip id={step} />}
      <Chip label={t('common.ok')} testID={`dismiss-${topic}`} onPress={() => dismiss.run()} />
    </Notice>
  );
}

/** The sentence that names the children whom a step has added, if it has. */
function useAddedChildren({ children }) {
  const { t } = useTranslation();
  const names = namesAmong(useLog().children, children, t);
  return names && t('steps.childrenAdded', { names });
}

/** What this parent's own merge or import brought, and how much of it may now be there twice. */
function OwnBrought({ notice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { topic, step } = notice;
  const records = notice.entries + notice.measurements;
  const isImport = topic === 'imported';
  const pairs = useDuplicateCount(notice);
  // An import's own sentence counts what is new.
  const counts = describeBrought(isImport ? { changed: notice.changed } : notice, t, format);
  const addedChildren = useAddedChildren(notice);
  const sentences = [
    isImport && records === 0
      ? t('account.notices.corrected')
      : t(`account.notices.${topic}`, { records: format.count('records', records) }),
    counts && t('account.counts', { counts }),
    addedChildren,
    pairs > 0 &&
      t(`account.duplicates.${pairs === 1 ? 'one' : 'other'}`, { n: format.number(pairs) }),
  ];
  const screen = pairs > 0 ? 'Review' : undefined;
  return (
    <News
      topic={topic}
      sentences={sentences}
      screen={screen}
      params={{ notice: topic }}
      step={step}
    />
  );
}

function PartnerBrought({ notice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = format.memberName(findMember(useLog().members, notice.user_id));
  const counts = notice.how !== 'undone' && describeBrought(notice, t, format);
  const addedChildren = useAddedChildren(notice);
  const sentences = [
    t(`account.partnerBrought.${notice.how}`, { name }),
    counts && t('account.counts', { counts }),
    addedChildren,
  ];
  return <News topic={notice.topic} sentences={sentences} />;
}

/** One of the `notices` of `useStanding`. It stays until the parent dismisses it. */
export default function NewsNotice({ notice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { email } = useStanding();
  const { topic, member, code } = notice;
  if (notice.step) return <OwnBrought notice={notice} />;
  if (topic === 'partner_brought') return <PartnerBrought notice={notice} />;

  const suggestsEmail = topic === 'joined' && !email;
  const sentences = [
    t(`account.notices.${topic}`, { name: format.memberName(member) }),
    code && format.error(code),
    suggestsEmail && t('account.notices.link_email'),
  ];
  return <News topic={topic} sentences={sentences} screen={suggestsEmail ? 'Email' : undefined} />;
}
