import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { timeBetween } from '../../domain/lengths';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import { fontScale, space } from '../../theme';
import Card from '../Card';
import SyncLine from '../status/SyncLine';
import ThemedText from '../ThemedText';

const MAX_SCALE = 1.3;

export default function StatusStrip({ home, isCompact }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const since = (entry) => timeBetween(entry.started_at, now);
  const { lastFeed, runningSleep, lastNursing, isUnread, isWhole } = home;
  // Large text leaves the line room for only one of the two.
  const showsSide = lastNursing && !(runningSleep && fontScale() > 1);
  const details = [
    runningSleep && format.asleepFor(since(runningSleep)),
    showsSide && t(`home.lastBreast.${lastNursing.feed_kind}`),
  ].filter(Boolean);
  const unknown = isUnread ? 'home.unread' : 'sync.gettingLatest';
  const noFeed = t(isWhole && !isUnread ? 'home.noFeed' : unknown);

  return (
    <Card testID="status-strip" style={[styles.strip, isCompact && styles.compact]}>
      <ThemedText role="heading" variant={isCompact ? 'strong' : 'heading'} maxScale={MAX_SCALE}>
        {lastFeed ? t('home.lastFeed', { ago: format.ago(since(lastFeed)) }) : noFeed}
      </ThemedText>
      {details.length > 0 && (
        <ThemedText variant="caption" tone="quiet" maxScale={MAX_SCALE}>
          {details.join(' · ')}
        </ThemedText>
      )}
      <SyncLine />
    </Card>
  );
}

// Tall enough for all three lines, so that the buttons below never move under a thumb.
const heightFor = (lines, padding) => lines * Math.min(fontScale(), MAX_SCALE) + padding;

const styles = StyleSheet.create({
  strip: {
    minHeight: heightFor(66, 18),
    justifyContent: 'center',
    gap: 0,
    paddingVertical: space.xs,
  },
  compact: { minHeight: heightFor(61, 10), paddingHorizontal: space.md },
});
