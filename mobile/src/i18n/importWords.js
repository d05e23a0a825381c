import { NAME_PRESETS } from '@baby-log/core';

/** What `planImport` needs of the parent's language. */
export function importWords(t) {
  const presetNamed = (name) =>
    Object.keys(NAME_PRESETS).find((key) => t(`members.${key}`) === name);
  return {
    storedName: (name) => NAME_PRESETS[presetNamed(name)] ?? name,
    describeSleep: (minutes) =>
      `${t('types.sleep')} ${t('time.hoursMinutes', { h: Math.floor(minutes / 60), m: minutes % 60 })}`,
  };
}
