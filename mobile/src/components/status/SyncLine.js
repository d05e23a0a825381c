import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useSyncStatus from '../../hooks/useSyncStatus';
import { space } from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import ThemedText from '../ThemedText';

/** One small line while the phone is offline or fetching a long log, and nothing otherwise. */
export default function SyncLine() {
  const { t } = useTranslation();
  const isOffline = useSyncStatus(({ offline }) => offline);
  const percent = useSyncStatus(
    ({ progress }) => progress && Math.floor((100 * progress.received) / progress.total),
  );
  if (!isOffline && percent === null) return null;

  return (
    <Row gap={space.xs} testID="sync-line">
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'cloud-download-outline'}
        tone="quiet"
        size={15}
      />
      <ThemedText
        variant="caption"
        tone="quiet"
        maxScale={1.3}
        aria-live="polite"
        style={styles.words}
      >
        {isOffline ? t('sync.offline') : t('sync.progress', { percent })}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
});
