import { createInstance } from 'i18next';
import en from './en.js';
import ko from './ko.js';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, ko: { translation: ko } },
  initAsync: false,
  // React shows text as text, so escaping here would print the entities.
  interpolation: { escapeValue: false },
});

export default i18n;
