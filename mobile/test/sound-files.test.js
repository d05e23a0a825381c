import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';
import { measure } from '../../scripts/sounds/measure.js';
import { bandPass, render, rms, SAMPLE_RATE, TURN } from '../../scripts/sounds/signal.js';
import { makeWav, readSignal, soundFile } from '../../scripts/sounds/wav.js';
import { SOUNDS } from '../src/domain/sounds.js';

const bundled = (id) => readSignal(readFileSync(soundFile(id)));
const decibels = (ratio) => 20 * Math.log10(ratio);
const tone = (seconds, hertz) => render(seconds, (t) => Math.sin(TURN * hertz * t));

test('the meters read a known tone rightly, and hear a bad join', () => {
  const whole = measure(tone(1, 997));
  assert.ok(Math.abs(whole.lufs - -3.01) < 0.2, `BS.1770 gives -3.01, not ${whole.lufs}`);
  assert.ok(whole.seam < 3);
  assert.ok(measure(tone(1, 200.25)).seam > 10);
});

for (const id of SOUNDS) {
  test(`${id} is as loud as the others, unclipped, and loops with no click`, () => {
    const { lufs, peakDb, seam } = measure(bundled(id));
    assert.ok(Math.abs(lufs - -23) < 0.1, `${lufs} LUFS`);
    assert.ok(peakDb < -1, `peak of ${peakDb} dB`);
    assert.ok(seam < 3, `a bend of ${seam} at the join`);
  });

  test(`${id} is what the script makes`, () => {
    assert.ok(makeWav(id).equals(readFileSync(soundFile(id))), 'Run node scripts/make-sounds.js');
  });
}

test('no two sounds are alike in both tone and movement', () => {
  const prints = SOUNDS.map((id) => {
    const signal = bundled(id);
    const tenth = SAMPLE_RATE / 10;
    const levels = Array.from({ length: Math.floor(signal.length / tenth) }, (_, i) =>
      rms(signal.subarray(i * tenth, (i + 1) * tenth)),
    );
    const bands = [100, 400, 1500, 5000, 10_000].map((hertz) => rms(bandPass(signal, hertz, 2)));
    return [...bands, Math.max(...levels) / Math.min(...levels)].map(decibels);
  });
  prints.forEach((print, a) =>
    prints.slice(0, a).forEach((other, b) => {
      const widest = Math.max(...print.map((level, i) => Math.abs(level - other[i])));
      assert.ok(widest > 5, `${SOUNDS[a]} is within ${widest} dB of ${SOUNDS[b]}`);
    }),
  );
});

test('the sounds take under 10 MB together', () => {
  assert.ok(SOUNDS.reduce((bytes, id) => bytes + statSync(soundFile(id)).size, 0) < 10e6);
});
