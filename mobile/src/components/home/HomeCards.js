import { StyleSheet, View } from 'react-native';
import useHomePart from '../../hooks/useHomePart';
import { space } from '../../theme';
import AccountNotices from '../account/AccountNotices';
import PartnerBehindNotice from '../settings/PartnerBehindNotice';
import SyncLine from '../status/SyncLine';
import SyncNotices from '../status/SyncNotices';
import AddedTwiceNotice from './AddedTwiceNotice';
import StaleSleepNotice from './StaleSleepNotice';
import StillAsleepNotice from './StillAsleepNotice';
import StillNursingNotice from './StillNursingNotice';
import SummaryCard from './SummaryCard';

/** All that shows only while it matters. It stands under the buttons, so that it never moves them. */
export default function HomeCards() {
  // Their chips fill the header, where this line otherwise stands.
  const hasSiblings = useHomePart((home) => home.children.length > 1);
  return (
    <View style={styles.cards}>
      {hasSiblings && <SyncLine />}
      <StillNursingNotice />
      <StillAsleepNotice />
      <SummaryCard />
      <AccountNotices />
      <SyncNotices />
      <PartnerBehindNotice isDismissible />
      <AddedTwiceNotice />
      <StaleSleepNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: space.lg, gap: 6 },
});
