const { AndroidConfig, withStringsXml } = require('expo/config-plugins');

/**
 * Writes Android's default strings. Expo's `locales` writes only the translations, and a release
 * build refuses a translation that has no default.
 */
module.exports = (config, strings) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
