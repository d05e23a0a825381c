import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ApiError } from '../src/api/errors.js';
import { openWorldOnEitherDatabase } from './support/family.js';
import { seedIds } from './support/seededIds.js';
import { beginStory } from './support/shutOutMoves.js';

// The long mode: SHUT_OUT_RUNS=200 SHUT_OUT_SEED=2 node --test mobile/test/shutOutModel.test.js
const numRuns = Number(process.env.SHUT_OUT_RUNS ?? 3);
const seed = Number(process.env.SHUT_OUT_SEED ?? 1);

const WEIGHTS = {
  write: 5,
  sync: 2,
  addPhone: 3,
  invite: 1,
  join: 2,
  signOut: 1,
  signOutOthers: 2,
  remove: 2,
  backUp: 3,
  restore: 3,
};
const anyStep = fc.record({
  move: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, n]) => Array(n).fill(name))),
  choice: fc.nat(59),
});
// Each story begins with something to shut out, and a backup that holds it.
const OPENING = ['addPhone', 'invite', 'backUp', 'join', 'backUp'].map((move) => ({
  move,
  choice: 0,
}));
const anyStory = fc.array(anyStep, { minLength: 24, maxLength: 24 });

function ignoreRefused(error) {
  if (!(error instanceof ApiError)) throw error;
}

for (const keepsFolder of [true, false]) {
  const folder = keepsFolder ? 'kept' : 'lost';
  test(`with DATA_DIR ${folder}, nothing that a shut-out phone holds reaches a later record`, async (t) => {
    seedIds(t, seed);
    const world = await openWorldOnEitherDatabase(t);
    const empty = await world.server.snapshot();
    let triesAfterRestore = 0;

    async function play(steps) {
      await world.closePhones();
      await world.server.restore(empty);
      let step;
      const pick = (list) => list[step.choice % list.length];
      const { moves, shutOuts, tryToGetIn } = await beginStory(world, { pick, keepsFolder });
      for (step of [...OPENING, ...steps]) {
        world.server.advanceClock(1000);
        await moves[step.move]().catch(ignoreRefused);
        world.server.advanceClock(1000);
        for (const shutOut of ['write', 'sync', 'restore'].includes(step.move) ? shutOuts : [])
          if ((await tryToGetIn(shutOut)) && shutOut.wasRestored) triesAfterRestore += 1;
      }
    }
    await fc.assert(fc.asyncProperty(anyStory, play), {
      numRuns,
      seed,
      unbiased: true,
      endOnFailure: true,
    });
    assert.ok(triesAfterRestore > 0, 'no story had a later record on a restored server');
  });
}
