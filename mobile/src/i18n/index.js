import { createInstance } from 'i18next';
import account from './drafts/account.js';
import reports from './drafts/reports.js';
import sounds from './drafts/sounds.js';
import sync from './drafts/sync.js';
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

for (const draft of [account, reports, sounds, sync]) {
  for (const language of ['en', 'ko']) {
    i18n.addResourceBundle(language, 'translation', draft[language], true);
  }
}

export default i18n;
