const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always asks for `fetch`. Our task is `processing`, and Apple refuses unused modes. */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    const { UIBackgroundModes } = mod.modResults;
    mod.modResults.UIBackgroundModes = UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });
