import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
  const since = (entry) => now - Date.parse(entry.started_at);
  const { lastFeed, runningSleep, lastBreast } = home;
  const details = [
    runningSleep && format.asleepFor(since(runningSleep)),
    lastBreast && t(`home.lastBreast.${lastBreast}`),
  ].filter(Boolean);

  return (
    <Card testID="status-strip" style={[styles.strip, isCompact && styles.compact]}>
      <ThemedText role="heading" variant={isCompact ? 'strong' : 'heading'} maxScale={MAX_SCALE}>
        {lastFeed ? t('home.lastFeed', { ago: format.ago(since(lastFeed)) }) : t('home.noFeed')}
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
  compact: { minHeight: heightFor(61, 10) },
});
