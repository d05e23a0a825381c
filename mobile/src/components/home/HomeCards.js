import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import AccountNotices from '../account/AccountNotices';
import PartnerBehindNotice from '../settings/PartnerBehindNotice';
import SyncNotices from '../status/SyncNotices';
import AddedTwiceNotice from './AddedTwiceNotice';
import StaleSleepNotice from './StaleSleepNotice';
import StillAsleepNotice from './StillAsleepNotice';
import StillNursingNotice from './StillNursingNotice';
import SummaryCard from './SummaryCard';

/** All that shows only while it matters. It stands under the buttons, so that it never moves them. */
export default function HomeCards() {
  return (
    <View style={styles.cards}>
      <AccountNotices />
      <SyncNotices />
      <PartnerBehindNotice isDismissible />
      <AddedTwiceNotice />
      <StillNursingNotice />
      <StillAsleepNotice />
      <SummaryCard />
      <StaleSleepNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: space.lg, gap: 6 },
});
