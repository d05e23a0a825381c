import { LANGUAGES } from '@baby-log/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { UNIT_CHOICES } from '../domain/units';
import i18n from '../i18n';
import { usesUsUnits } from '../platform/region';

export const THEMES = ['light', 'dark', 'system'];

function suggestSettings() {
  const spoken = getLocales().map((locale) => locale.languageCode);
  const units = Object.entries(UNIT_CHOICES).map(([setting, [metric, us]]) => [
    setting,
    usesUsUnits() ? us : metric,
  ]);
  return {
    language: spoken.find((code) => LANGUAGES.includes(code)) ?? 'en',
    ...Object.fromEntries(units),
    theme: 'system',
  };
}

/** This device's settings, which never sync. Change them with `useSettings.setState`. */
export const useSettings = create(
  persist(suggestSettings, {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

async function readSettings() {
  await useSettings.persist.rehydrate();
  await i18n.changeLanguage(useSettings.getState().language);
}

let loading;

/** Reads the stored settings, once. If that fails, the suggested ones stand. */
export const loadSettings = () => (loading ??= readSettings().catch(console.error));

useSettings.subscribe(({ language }) => {
  if (language !== i18n.language) i18n.changeLanguage(language);
});
