// Draws the app icon, its Android layers, the splash picture and the favicon into mobile/assets/.
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="url(#ground)"/>`;

// A sleeping baby's face. The features are holes, so one drawing serves Android's one-colour icon.
const face = (scale) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <rect width="100" height="100" fill="#fff" mask="url(#face)"/>
  </g>`;

const DEFINITIONS = `
  <linearGradient id="ground" x2="1" y2="1">
    <stop stop-color="#7C3AED"/><stop offset="1" stop-color="#2563EB"/>
  </linearGradient>
  <mask id="face">
    <g fill="#fff">
      <ellipse cx="50" cy="55" rx="27" ry="25"/>
      <circle cx="22.5" cy="57" r="5.5"/><circle cx="77.5" cy="57" r="5.5"/>
    </g>
    <g fill="none" stroke-width="3" stroke-linecap="round">
      <path stroke="#fff" d="M50 31c-6-4-5-12 1.5-12c5 0 6 6 1.5 7"/>
      <path stroke="#000" d="M34 55q5 5.5 10 0M56 55q5 5.5 10 0M46 67.5q4 3.5 8 0"/>
    </g>
  </mask>`;

const PICTURES = {
  icon: [1024, ground(0) + face(1.05)],
  // Android shows only the middle two thirds of these layers.
  'icon-foreground': [1024, face(0.72)],
  'icon-background': [1024, ground(0)],
  splash: [512, ground(24) + face(1.05)],
  favicon: [96, ground(24) + face(1.2)],
};

for (const [name, [width, drawing]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <defs>${DEFINITIONS}</defs>${drawing}</svg>`;
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render().asPng();
  writeFileSync(new URL(`../mobile/assets/${name}.png`, import.meta.url), png);
  // A browser draws the splash itself, from a hundredth of the bytes.
  if (name === 'splash')
    writeFileSync(new URL('../mobile/assets/splash.svg', import.meta.url), svg);
}
