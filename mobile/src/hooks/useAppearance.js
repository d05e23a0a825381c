import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { UNIT_CHOICES } from '../domain/units';
import i18n from '../i18n';
import { createFormat } from '../i18n/format';
import { applyAppearance } from '../platform/appearance';
import { uses24HourClock as readClockSetting } from '../platform/region';
import { useSettings } from '../stores/settings';
import { PALETTES } from '../theme';
import useNow from './useNow';

const unitsIn = (settings) =>
  Object.fromEntries(Object.keys(UNIT_CHOICES).map((name) => [name, settings[name]]));

/** Turns the settings into the `palette` and the `format` that App hands to every screen. */
export default function useAppearance() {
  const { language, theme } = useSettings();
  const units = useSettings(useShallow(unitsIn));
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[theme === 'system' ? systemScheme : theme];
  // Both change outside the app. A new `format` then redraws every time on screen.
  const uses24HourClock = useNow(readClockSetting);
  const zoneOffset = useNow((now) => new Date(now).getTimezoneOffset());

  const format = useMemo(() => {
    const t = i18n.getFixedT(language);
    return {
      ...createFormat({ t, language, uses24HourClock, units }),
      uses24HourClock,
      zoneOffset,
    };
  }, [language, uses24HourClock, zoneOffset, units]);

  useEffect(() => applyAppearance({ theme, palette, language }), [theme, palette, language]);
  return { palette, format };
}
