import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBER_COLOURS } from '@baby-log/core';
import { PALETTES } from '../src/theme/palettes.js';

// Relative luminance and contrast, as WCAG 2 defines them.
function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function assertReadable(ink, ground) {
  const [dark, light] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
  const contrast = (light + 0.05) / (dark + 0.05);
  assert.ok(contrast >= 4.5, `${ink} on ${ground} has a contrast of ${contrast.toFixed(2)}`);
}

for (const [scheme, palette] of Object.entries(PALETTES)) {
  test(`every ${scheme} tone is readable on every surface`, () => {
    const { page, card, raised, field, tinted, tones } = palette;
    for (const ground of [...page, card, raised, field, tinted]) {
      for (const tone of Object.values(tones)) assertReadable(tone, ground);
    }
  });

  test(`text is readable on every ${scheme} fill`, () => {
    const { mainGradient, dangerFill, typeGradients, members, onFill } = palette;
    const badges = MEMBER_COLOURS.map((colour) => members[colour]);
    for (const fill of [mainGradient, dangerFill, ...Object.values(typeGradients), badges].flat()) {
      assertReadable(onFill, fill);
    }
  });
}
