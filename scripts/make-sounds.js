// Writes the seven sounds to mobile/assets/sounds/, and prints their measurements.
import { writeFileSync } from 'node:fs';
import { measure } from './sounds/measure.js';
import { RECIPES } from './sounds/recipes.js';
import { makeWav, readSignal, soundFile } from './sounds/wav.js';

const table = {};
for (const id of Object.keys(RECIPES)) {
  const wav = makeWav(id);
  writeFileSync(soundFile(id), wav);
  const figures = Object.entries({ megabytes: wav.length / 1e6, ...measure(readSignal(wav)) });
  table[id] = Object.fromEntries(figures.map(([name, value]) => [name, Number(value.toFixed(2))]));
}
console.table(table);
