import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isNight } from '../domain/calendar';
import useNow from '../hooks/useNow';
import usePalette from '../hooks/usePalette';
import AdSlot from '../platform/AdSlot';
import { radii, space } from '../theme';
import ThemedText from './ThemedText';

function DaytimeBanner() {
  const { t } = useTranslation();
  const { outline } = usePalette();
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) return null;

  return (
    <AdSlot
      testID="ad-slot"
      style={[styles.slot, { borderColor: outline }]}
      placeholder={
        <ThemedText variant="caption" tone="quiet">
          {t('ads.placeholder')}
        </ThemedText>
      }
      onError={(error) => {
        console.warn(error);
        setFailed(true);
      }}
    />
  );
}

/** The ad on Home. At night nothing of it is mounted, so one that failed is tried again next day. */
export default function AdBanner() {
  return useNow(isNight) ? null : <DaytimeBanner />;
}

const styles = StyleSheet.create({
  slot: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.lg,
    marginTop: space.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
