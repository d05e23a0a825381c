/** The settings that a first launch suggests, on a phone with these languages in this order. */
function suggestedFor(languages, measurementSystem) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => languages.map((languageCode) => ({ languageCode, measurementSystem })),
  }));
  const settings = require('../../src/stores/settings').useSettings.getState();
  return [settings.language, settings.volume_unit, settings.weight_unit, settings.length_unit];
}

test.each([
  [['ko', 'en'], 'metric', ['ko', 'ml', 'kg', 'cm']],
  [['ko'], 'us', ['ko', 'floz', 'lb', 'in']],
  [['en', 'ko'], 'us', ['en', 'floz', 'lb', 'in']],
  [['en'], 'uk', ['en', 'ml', 'kg', 'cm']],
  [['vi', 'ko'], 'metric', ['ko', 'ml', 'kg', 'cm']],
  [['fr'], 'metric', ['en', 'ml', 'kg', 'cm']],
])('a phone in %j with %s measures starts as %j', (languages, measurementSystem, expected) => {
  expect(suggestedFor(languages, measurementSystem)).toEqual(expected);
});
