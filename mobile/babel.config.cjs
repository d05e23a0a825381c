const { join } = require('node:path');

const OWN_CODE = ['App.js', 'src'].map((name) => join(__dirname, name));

module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), so there it is a require.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  overrides: [
    {
      // What the app imports runs when it is first used, so a launch pays only for Home. Metro's
      // `inlineRequires` does that for named imports alone, and components are default exports.
      test: (file) => OWN_CODE.some((path) => file?.startsWith(path)),
      presets: [
        ['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }],
      ],
    },
  ],
};
