export function applyAppearance({ palette, language }) {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = palette.scheme;
  document.body.style.backgroundColor = palette.page[0];
}
