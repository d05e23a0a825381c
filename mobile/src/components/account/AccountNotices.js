import useBlocker from '../../hooks/account/useBlocker';
import useStanding from '../../hooks/account/useStanding';
import NewsNotice from './NewsNotice';

/** Home's news of the account. It waits while something else needs the parent. Most days, nothing. */
export default function AccountNotices() {
  const { notices } = useStanding();
  if (useBlocker()) return null;
  return notices.map((notice) => <NewsNotice key={notice.topic} notice={notice} />);
}
