import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useDuplicateCount from '../../hooks/account/useDuplicateCount';
import useStanding from '../../hooks/account/useStanding';
import useStep from '../../hooks/account/useStep';
import useFormat from '../../hooks/useFormat';
import usePhone from '../../hooks/usePhone';
import Chip from '../Chip';
import UndoImportChip from '../import/UndoImportChip';
import Notice from '../Notice';

const OUT_OF_LOG = { icon: 'phone-portrait-outline', tone: 'warning', screen: 'Sharing' };
const TOPICS = {
  removed: OUT_OF_LOG,
  left: OUT_OF_LOG,
  household_deleted: OUT_OF_LOG,
  moved: OUT_OF_LOG,
  server_restored: { icon: 'server-outline', tone: 'quiet' },
  partner_joined: { icon: 'people-outline', tone: 'success' },
  partner_left: { icon: 'person-outline', tone: 'quiet', screen: 'Sharing' },
  joined: { icon: 'people-outline', tone: 'success' },
  join_failed: { tone: 'warning', screen: 'Join' },
  merged: { icon: 'git-merge-outline', tone: 'success' },
  imported: { icon: 'download-outline', tone: 'success', Undo: UndoImportChip },
  set_aside: { icon: 'archive-outline', tone: 'quiet', screen: 'Settings' },
};
const LABELS = {
  Sharing: 'account.openSharing',
  Join: 'account.enterCode',
  Settings: 'account.openSettings',
  Email: 'account.linkEmail',
  Review: 'account.review',
};

/** `more` is a further sentence, and `screen` is where the parent can act on it. */
function News({
  notice: { topic, member, code, records = 0 },
  more,
  screen = TOPICS[topic].screen,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { account } = usePhone();
  const dismiss = useStep(() => account.dismissNotice(topic));
  const { icon, tone, Undo } = TOPICS[topic];
  const sentences = [
    t(`account.notices.${topic}`, {
      name: format.memberName(member),
      records: format.count('records', records),
    }),
    code && format.error(code),
    more,
  ];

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
          onPress={() => navigation.navigate(screen)}
        />
      )}
      {Undo && <Undo />}
      <Chip label={t('common.ok')} testID={`dismiss-${topic}`} onPress={() => dismiss.run()} />
    </Notice>
  );
}

function MergeNews({ notice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const pairs = useDuplicateCount();
  if (pairs === 0) return <News notice={notice} />;
  const more = t(`account.duplicates.${pairs === 1 ? 'one' : 'other'}`, {
    n: format.number(pairs),
  });
  return <News notice={notice} more={more} screen="Review" />;
}

/** One of the `notices` of `useStanding`. It stays until the parent dismisses it. */
export default function NewsNotice({ notice }) {
  const { t } = useTranslation();
  const { email } = useStanding();
  if (notice.topic === 'merged') return <MergeNews notice={notice} />;
  if (notice.topic === 'joined' && !email) {
    return <News notice={notice} more={t('account.notices.link_email')} screen="Email" />;
  }
  return <News notice={notice} />;
}
