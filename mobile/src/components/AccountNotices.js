import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useAccount from '../hooks/account/useAccount';
import useNews from '../hooks/account/useNews';
import useSyncStatus from '../hooks/useSyncStatus';
import NewsNotice from './account/NewsNotice';
import Chip from './Chip';
import Notice from './Notice';

/** What holds sync up until the parent acts, most pressing first. */
function blockerOf({ question, joining, needsInvite, email }, isSignedOut) {
  if (question) return { kind: 'question', screen: 'Email', label: 'account.answer' };
  if (isSignedOut && email) return { kind: 'signed_out', screen: 'Email', label: 'account.signIn' };
  if (joining) return { kind: 'joining', screen: 'Join', label: 'account.details' };
  if (isSignedOut || needsInvite) {
    const kind = needsInvite ? 'needs_invite' : 'secret_lost';
    return { kind, screen: 'Join', label: 'account.enterCode' };
  }
}

/** Home's word on the account: what needs the parent, then what has happened. Most days, nothing. */
export default function AccountNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const news = useNews();
  const blocker = blockerOf(
    account,
    useSyncStatus((status) => status.signedOut),
  );

  return (
    <>
      {blocker && (
        <Notice testID={`notice-${blocker.kind}`} message={t(`account.notices.${blocker.kind}`)}>
          <Chip
            label={t(blocker.label)}
            testID={`follow-${blocker.kind}`}
            onPress={() => navigation.navigate(blocker.screen)}
          />
        </Notice>
      )}
      {news.map((notice) => (
        <NewsNotice key={notice.kind} notice={notice} />
      ))}
    </>
  );
}
