const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, XML } = require('expo/config-plugins');

// Only what is listed is backed up. The keystore's files are not: no other phone could read them.
const include = [
  { $: { domain: 'file', path: 'SQLite' } },
  { $: { domain: 'file', path: 'widget/taps' } },
  // AsyncStorage, which holds the settings.
  { $: { domain: 'database', path: '.' } },
];

// Android 12 reads the second file, and older versions the first.
const FILES = [
  ['android:fullBackupContent', 'backup_rules', { 'full-backup-content': { include } }],
  [
    'android:dataExtractionRules',
    'data_extraction_rules',
    { 'data-extraction-rules': { 'cloud-backup': { include }, 'device-transfer': { include } } },
  ],
];

/** Has Android carry the log to a new phone. expo-secure-store's own rules leave it behind. */
module.exports = (config) =>
  withAndroidManifest(config, async (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    for (const [attribute, name, xml] of FILES) {
      application.$[attribute] = `@xml/${name}`;
      if (!mod.modRequest.introspect)
        await XML.writeXMLAsync({ path: join(folder, `${name}.xml`), xml });
    }
    return mod;
  });
