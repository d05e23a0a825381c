import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useStanding from '../../hooks/account/useStanding';
import { useProgressWords } from '../../hooks/useDownload';
import useSyncStatus from '../../hooks/useSyncStatus';
import { space } from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import ThemedText from '../ThemedText';

// Any larger, and it would wrap on the narrowest phone and move the buttons below.
const MAX_SCALE = 1.15;

const Progress = () => useProgressWords();

/** One small line while the phone is offline or fetching a long log, and nothing otherwise. */
export default function SyncLine() {
  const { t } = useTranslation();
  const isOffline = useSyncStatus(({ offline }) => offline);
  const { isWhole } = useStanding();
  if (!isOffline && isWhole) return null;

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
        maxScale={MAX_SCALE}
        aria-live="polite"
        style={styles.words}
      >
        {isOffline ? t('sync.offline') : <Progress />}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
});
