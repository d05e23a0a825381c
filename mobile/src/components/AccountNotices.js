import useAccount from '../hooks/account/useAccount';
import BlockerNotice from './account/BlockerNotice';
import NewsNotice from './account/NewsNotice';

/** Home's word on the account: what needs the parent, then what has happened. Most days, nothing. */
export default function AccountNotices() {
  return (
    <>
      <BlockerNotice />
      {useAccount().notices.map((notice) => (
        <NewsNotice key={notice.kind} notice={notice} />
      ))}
    </>
  );
}
