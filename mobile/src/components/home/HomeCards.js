import { StyleSheet, View } from 'react-native';
import { useHomeMemory } from '../../stores/home';
import { space } from '../../theme';
import AccountNotices from '../account/AccountNotices';
import SyncNotices from '../status/SyncNotices';
import HandoverCard from './HandoverCard';
import LastDoses from './LastDoses';
import NursingTimer from './NursingTimer';
import StaleSleepNotice from './StaleSleepNotice';
import StillAsleepNotice from './StillAsleepNotice';

/** All that shows only while it matters. It stands under the buttons, so that it never moves them. */
export default function HomeCards({ home, taps }) {
  const isTimed = useHomeMemory((memory) => memory.isTimed);
  return (
    <View style={styles.cards}>
      {isTimed && home.timedNursing && (
        <NursingTimer entry={home.timedNursing} onStep={taps.time} />
      )}
      <AccountNotices />
      <SyncNotices />
      {home.medicines.length > 0 && <LastDoses medicines={home.medicines} />}
      {home.isWhole && <HandoverCard entries={home.entries} />}
      <StillAsleepNotice interruptions={home.interruptions} onWake={taps.wake} />
      {home.staleSleep && <StaleSleepNotice sleep={home.staleSleep} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: space.lg, gap: 6 },
});
