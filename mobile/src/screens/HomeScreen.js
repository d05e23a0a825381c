import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AccountNotices from '../components/account/AccountNotices';
import AdBanner from '../components/AdBanner';
import EmptyState from '../components/EmptyState';
import HomeHeader from '../components/home/HomeHeader';
import LogButtons from '../components/home/LogButtons';
import StaleSleepNotice from '../components/home/StaleSleepNotice';
import StatusStrip from '../components/home/StatusStrip';
import Page from '../components/Page';
import SyncNotices from '../components/status/SyncNotices';
import Timeline from '../components/timeline/Timeline';
import useHome from '../hooks/useHome';
import useTabBarSpace from '../hooks/useTabBarSpace';
import useTaps from '../hooks/useTaps';
import { fontScale, space } from '../theme';

// Heights, at the usual text size, under which the buttons shrink and then scroll with the list.
const ROOMY = 760;
const PINNED = 620;

function Home({ home }) {
  const { t } = useTranslation();
  // Not in the buttons, which mount afresh when a change of height moves them.
  const tap = useTaps(home);
  const { clearance } = useTabBarSpace();
  const room = useWindowDimensions().height / Math.min(fontScale(), 1.3);

  const isCompact = room < ROOMY;
  const controls = (
    <View style={[styles.controls, isCompact && styles.compact]}>
      <HomeHeader />
      <StatusStrip home={home} isCompact={isCompact} />
      <LogButtons home={home} isCompact={isCompact} onTap={tap} />
    </View>
  );

  return (
    <Page scrolls={false} header={room >= PINNED && controls}>
      <View style={[styles.body, { marginBottom: clearance }]}>
        <Timeline
          items={home.items}
          testPrefix="entry"
          ListHeaderComponent={
            <>
              {room < PINNED && controls}
              <View style={styles.notices}>
                <AccountNotices />
                <SyncNotices />
                {home.staleSleep && <StaleSleepNotice sleep={home.staleSleep} />}
              </View>
            </>
          }
          ListEmptyComponent={
            <EmptyState
              icon="hand-left-outline"
              title={t('home.emptyTitle')}
              message={t('home.emptyMessage')}
            />
          }
        />
        <AdBanner />
      </View>
    </Page>
  );
}

export default function HomeScreen() {
  const home = useHome();
  return home ? <Home home={home} /> : <Page />;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  controls: { padding: space.lg, paddingTop: space.sm, paddingBottom: space.sm, gap: space.md },
  compact: { paddingTop: space.xs, gap: space.sm },
  notices: { paddingHorizontal: space.lg, gap: space.sm },
});
