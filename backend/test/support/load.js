import assert from 'node:assert/strict';
import { entries, idsOf } from './parents.js';
import { until } from './processes.js';

const MOST_PUSHES = 2000;

/** Has each phone push until `stop`, whatever fails, and notes the ids that the server took. */
export function startWriters(phones) {
  const acknowledged = [];
  let isStopped = false;
  const writers = phones.map(async (writer) => {
    for (let round = 0; round < MOST_PUSHES && !isStopped; round++) {
      const batch = entries(1 + (round % 5));
      const { status } = await writer.push({ entries: batch }).catch((error) => ({ error }));
      if (status === 200) acknowledged.push(...idsOf(batch));
    }
  });
  return {
    acknowledged,
    reach: (count) => until(() => acknowledged.length >= count),
    async stop() {
      isStopped = true;
      await Promise.all(writers);
      return acknowledged;
    },
  };
}

export function assertHasAll(records, ids) {
  const found = new Set(idsOf(records));
  assert.deepEqual(
    ids.filter((id) => !found.has(id)),
    [],
  );
}
