import { newId } from '../../src/db/edits.js';

/** Makes a test's record ids follow from its seed. They decide ties, and so how a story goes. */
export function seedIds(t, seed) {
  const { random } = Math;
  let state = seed;
  // Not `t.mock`, which would keep a note of every call.
  Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  crypto.randomUUID = newId;
  t.after(() => {
    Math.random = random;
    delete crypto.randomUUID;
  });
}
