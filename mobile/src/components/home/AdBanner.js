import { useFocusEffect } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isNight } from '../../domain/calendar';
import useNow from '../../hooks/useNow';
import usePalette from '../../hooks/usePalette';
import AdSlot from '../../platform/AdSlot';
import { useToastFloor } from '../../stores/toast';
import { radii, space } from '../../theme';
import ThemedText from '../ThemedText';

const HEIGHT = 50;

// Were a toast to lie over the ad, a tap that came too late for its chip would open the ad.
function keepToastsAbove() {
  useToastFloor.setState({ height: HEIGHT + space.xs });
  return () => useToastFloor.setState({ height: 0 });
}

function Banner({ onError }) {
  const { t } = useTranslation();
  const { outline } = usePalette();
  useFocusEffect(keepToastsAbove);

  return (
    <AdSlot
      testID="ad-slot"
      style={[styles.slot, { borderColor: outline }]}
      placeholder={
        <ThemedText variant="caption" tone="quiet">
          {t('ads.placeholder')}
        </ThemedText>
      }
      onError={onError}
    />
  );
}

function DaytimeBanner() {
  const [hasFailed, setFailed] = useState(false);
  function fail(error) {
    console.warn(error);
    setFailed(true);
  }
  return hasFailed ? null : <Banner onError={fail} />;
}

/** The ad on Home. At night nothing of it is mounted, so one that failed is tried again next day. */
function AdBanner() {
  return useNow(isNight) ? null : <DaytimeBanner />;
}

export default memo(AdBanner);

const styles = StyleSheet.create({
  slot: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.lg,
    marginTop: space.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
