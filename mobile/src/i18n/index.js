import { josa } from 'es-hangul';
import { createInstance } from 'i18next';
import en from './en.js';
import enUS from './en-US.js';
import ko from './ko.js';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {
    en: { translation: en },
    // A module runs when it is first used (see babel.config.cjs), so Korean waits until it is asked for.
    ko: {
      get translation() {
        return ko;
      },
    },
  },
  initAsync: false,
  // React shows text as text, so escaping here would print the entities.
  interpolation: { escapeValue: false },
});

// A particle follows the last sound of a name, which "Tom" does not give, so 님 goes between.
// The app's own words for a parent take none: 아빠가, never 아빠 님이.
function addressed(name) {
  const { mum, dad, former, unnamed } = ko.members;
  const isOwnWord = [mum, dad, former, ...Object.values(unnamed)].includes(name);
  return isOwnWord || name.endsWith('님') ? name : `${name} 님`;
}

for (const particle of ['이/가', '와/과'])
  i18n.services.formatter.add(particle, (name) => josa(addressed(name), particle));
i18n.services.formatter.add('의', (name) => `${addressed(name)}의`);

/** English is British, until a launch says that the phone's region is the United States. */
export function followRegion(regionCode) {
  if (regionCode === 'US') i18n.addResourceBundle('en', 'translation', enUS, true, true);
}

export default i18n;
