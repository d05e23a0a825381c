import useBlocker from '../../hooks/account/useBlocker';
import useStanding from '../../hooks/account/useStanding';
import BlockerNotice from './BlockerNotice';
import NewsNotice from './NewsNotice';

/** Home's word on the account: what needs the parent, or else what has happened. Most days, nothing. */
export default function AccountNotices() {
  const { notices } = useStanding();
  if (useBlocker()) return <BlockerNotice />;
  return notices.map((notice) => <NewsNotice key={notice.topic} notice={notice} />);
}
