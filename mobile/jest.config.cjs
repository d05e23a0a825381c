// Jest runs only what needs React Native's phone side, once as iOS and once as Android.
const standIn = (name) => `<rootDir>/test/native/stand-ins/${name}.js`;

const UNBUILT = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@exodus',
  '@shopify',
  'pretendard',
  'standard-navigation',
];

const asPhone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: [`<rootDir>/test/native/*.test.js`, `<rootDir>/test/native/*.test.${platform}.js`],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
  // These ship as source or as ES modules.
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT.join('|')})`],
  moduleNameMapper: {
    '^expo-audio$': standIn('audio'),
    '^expo-(background-task|task-manager)$': standIn('tasks'),
    '^expo-secure-store$': standIn('keychain'),
    '^expo-sqlite$': standIn('sqlite'),
  },
});

// With a cold cache, the first test of a file waits for Babel to compile much of React Native.
// Every worker does that for itself, so more than one for each platform only adds work.
module.exports = { projects: ['ios', 'android'].map(asPhone), testTimeout: 180_000, maxWorkers: 2 };
