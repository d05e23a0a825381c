import { test } from 'node:test';
import fc from 'fast-check';
import { openWorld } from './support/family.js';
import { startLives } from './support/lives.js';
import { seedIds } from './support/seededIds.js';

// The long mode: ACCOUNT_RUNS=2000 ACCOUNT_SEED=2 node --test mobile/test/accountModel.test.js
const numRuns = Number(process.env.ACCOUNT_RUNS ?? 18);
const seed = Number(process.env.ACCOUNT_SEED ?? 1);

const WEIGHTS = {
  log: 8,
  addChild: 3,
  edit: 3,
  delete: 5,
  sync: 10,
  restart: 1,
  link: 6,
  answer: 4,
  join: 8,
  part: 5,
  upload: 2,
  rename: 2,
  addSetAside: 2,
  deleteSetAside: 1,
  undoMerge: 2,
  tryPartnersEmail: 2,
  signOutOthers: 1,
  signOut: 1,
  deleteAccount: 1,
};

const anyStep = fc.record({
  action: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, n]) => Array(n).fill(name))),
  phone: fc.nat(3),
  pick: fc.nat(20),
  merge: fc.boolean(),
  // One step in four loses one of its requests, or the reply to it.
  fault: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    {
      weight: 1,
      arbitrary: fc.record({ at: fc.nat(3), lost: fc.constantFrom('reply', 'request') }),
    },
  ),
});

// Most of what can go wrong needs a past, so most runs begin with one. Phones 0 and 2 are Mum's.
const play = (script) =>
  script.split(', ').map((line) => {
    const [action, phone] = line.split(' ');
    return { action, phone: Number(phone), pick: 0, merge: true, fault: null };
  });
const SHARED = 'log 0, log 0, log 1, link 0, join 1, sync 1, sync 0';
const OPENINGS = [
  [],
  play(SHARED),
  play(`${SHARED}, part 1, delete 1, sync 0`),
  play(`${SHARED}, link 1, link 3, link 2, sync 3, part 1, delete 1, sync 3`),
];

test('however two parents join, part and sign in, the log keeps its records, their authors and their children', async (t) => {
  seedIds(t, seed);
  const world = await openWorld(t, { listen: false });
  const emptyServer = await world.server.snapshot();
  const story = fc.asyncProperty(
    fc.constantFrom(...OPENINGS),
    fc.array(anyStep, { maxLength: 60, size: 'max' }),
    async (opening, steps) => {
      await world.closePhones();
      await world.server.restore(emptyServer);
      const lives = await startLives(world);
      for (const each of [...opening, ...steps]) await lives.take(each);
      await lives.calmDown();
      await lives.checkEnd();
    },
  );
  await fc.assert(story, { numRuns, seed, unbiased: true });
});
