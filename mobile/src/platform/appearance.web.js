import i18n from '../i18n';

export function applyAppearance({ palette, language }) {
  document.documentElement.lang = language;
  document.title = i18n.t('appName', { lng: language });
  document.documentElement.style.colorScheme = palette.scheme;
  document.body.style.backgroundColor = palette.page[0];
}
