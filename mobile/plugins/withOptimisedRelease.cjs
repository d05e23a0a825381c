const { withAppBuildGradle } = require('expo/config-plugins');

/** Has R8 optimise as well as shrink. The rules that Expo's template names turn that off. */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    mod.modResults.contents = contents.replace(
      '"proguard-android.txt"',
      '"proguard-android-optimize.txt"',
    );
    return mod;
  });
