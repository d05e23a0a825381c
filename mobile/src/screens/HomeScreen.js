import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AdBanner from '../components/home/AdBanner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import HomeCards from '../components/home/HomeCards';
import HomeHeader from '../components/home/HomeHeader';
import HomeProvider from '../components/home/HomeProvider';
import LogButtons from '../components/home/LogButtons';
import StatusStrip from '../components/home/StatusStrip';
import Page from '../components/Page';
import StopNotice from '../components/status/StopNotice';
import Timeline from '../components/timeline/Timeline';
import useHomePart, { useHomeItems } from '../hooks/useHomePart';
import useTabBarSpace from '../hooks/useTabBarSpace';
import { fontScale, space } from '../theme';

// Heights, at the usual text size, under which the buttons shrink and then scroll with the list.
const ROOMY = 760;
const PINNED = 620;

function NoEntries({ onRetry }) {
  const { t } = useTranslation();
  const [isUnread, isWhole] = useHomePart((home) => [home.isUnread, home.isWhole]);
  if (!isWhole && !isUnread) return null;
  return isUnread ? (
    <Button variant="link" label={t('common.retry')} testID="read-again" onPress={onRetry} />
  ) : (
    <EmptyState
      icon="hand-left-outline"
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
    />
  );
}

function Entries(props) {
  return (
    <Timeline
      items={useHomeItems()}
      startsOver={useHomePart((home) => home.newestId)}
      testPrefix="entry"
      {...props}
    />
  );
}

/** The layout alone: each part reads what it shows for itself. */
function Home({ onRetry }) {
  const { clearance } = useTabBarSpace();
  const room = useWindowDimensions().height / Math.min(fontScale(), 1.3);

  const isCompact = room < ROOMY;
  const isPinned = room >= PINNED;
  const controls = (
    <View style={[styles.controls, isCompact && styles.compact]}>
      <HomeHeader />
      <StatusStrip isCompact={isCompact} />
      <LogButtons isCompact={isCompact} />
    </View>
  );

  return (
    <Page scrolls={false} header={isPinned && controls}>
      <View style={[styles.body, { marginBottom: clearance }]}>
        {isPinned && <StopNotice style={styles.stop} />}
        <Entries
          ListHeaderComponent={
            <>
              {!isPinned && controls}
              <HomeCards />
            </>
          }
          ListEmptyComponent={<NoEntries onRetry={onRetry} />}
        />
        {/* Above the list it would push the buttons down, where they scroll with it. */}
        {!isPinned && <StopNotice style={styles.stop} />}
        <AdBanner />
      </View>
    </Page>
  );
}

export default function HomeScreen() {
  const [attempt, setAttempt] = useState(0);
  return (
    <HomeProvider key={attempt} whileReading={<Page />}>
      <Home onRetry={() => setAttempt(attempt + 1)} />
    </HomeProvider>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  stop: { marginHorizontal: space.lg, marginVertical: space.xs },
  controls: { padding: space.lg, paddingTop: space.sm, paddingBottom: space.sm, gap: space.md },
  compact: { paddingTop: space.xs, paddingBottom: space.xs, gap: space.sm },
});
