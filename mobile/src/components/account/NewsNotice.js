import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useAccount from '../../hooks/account/useAccount';
import useDuplicateCount from '../../hooks/account/useDuplicateCount';
import useStep from '../../hooks/account/useStep';
import useFormat from '../../hooks/useFormat';
import usePhone from '../../hooks/usePhone';
import Chip from '../Chip';
import Notice from '../Notice';

const OUT_OF_LOG = { icon: 'phone-portrait-outline', tone: 'warning', screen: 'Sharing' };
const KINDS = {
  removed: OUT_OF_LOG,
  left: OUT_OF_LOG,
  household_deleted: OUT_OF_LOG,
  moved: OUT_OF_LOG,
  server_restored: { icon: 'server-outline', tone: 'quiet' },
  partner_joined: { icon: 'people-outline', tone: 'success' },
  joined: { icon: 'people-outline', tone: 'success' },
  join_failed: { tone: 'warning', screen: 'Join' },
  merged: { icon: 'git-merge-outline', tone: 'success' },
  set_aside: { icon: 'archive-outline', tone: 'quiet', screen: 'Settings' },
};
const LABELS = {
  Sharing: 'account.openSharing',
  Join: 'account.enterCode',
  Settings: 'account.openSettings',
  Email: 'account.linkEmail',
};

/** One of the `notices` of `readAccount`. It stays until the parent dismisses it. */
export default function NewsNotice({ notice: { kind, member, code, merged } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { account } = usePhone();
  const { email } = useAccount();
  const dismiss = useStep(() => account.dismissNotice(kind));

  const pairs = useDuplicateCount(merged || kind === 'merged');

  const wantsEmail = kind === 'joined' && !email;
  const { screen = wantsEmail && 'Email', ...look } = KINDS[kind];
  const sentences = [
    t(`account.notices.${kind}`, { name: format.memberName(member) }),
    code && format.error(code),
    merged && t('account.notices.merged'),
    pairs > 0 &&
      t(`account.duplicates.${pairs === 1 ? 'one' : 'other'}`, { n: format.number(pairs) }),
    wantsEmail && t('account.notices.link_email'),
  ];

  return (
    <Notice {...look} testID={`notice-${kind}`} message={sentences.filter(Boolean).join(' ')}>
      {pairs > 0 && (
        <Chip
          label={t('account.review')}
          testID="review-merge"
          onPress={() => navigation.navigate('Review')}
        />
      )}
      {screen && (
        <Chip
          label={t(LABELS[screen])}
          testID={`follow-${kind}`}
          onPress={() => navigation.navigate(screen)}
        />
      )}
      <Chip label={t('common.ok')} testID={`dismiss-${kind}`} onPress={() => dismiss.run()} />
    </Notice>
  );
}
