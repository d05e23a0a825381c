import { PALETTES } from '../../src/theme/palettes.js';

// The plugin loads this file with `require`, so each setting is an export of its own.
const { light, dark } = PALETTES;

export const type = 'widget';
export const name = 'BabyLogWidget';
export const displayName = 'Baby Log';
export const bundleIdentifier = '.widget';
// The first version with buttons in widgets.
export const deploymentTarget = '17.0';
// Only a target that has this object inherits the app's App Group.
export const entitlements = {};
export const colors = {
  card: { light: light.card, dark: dark.card },
  feed: light.typeGradients.feed[0],
  diaper: light.typeGradients.diaper[0],
};
