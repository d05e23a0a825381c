// The real backend and the partner's phone, in a thread of their own: Jest cannot load the server.
// A message names a function, such as "dad.sync.syncNow", and is answered with its result.
import { workerData } from 'node:worker_threads';
import { openWorld } from '../../support/family.js';

const cleanups = [];
const things = {
  async begin() {
    for (const cleanup of cleanups.splice(0)) await cleanup();
    const world = await openWorld(
      { after: (cleanup) => cleanups.push(cleanup) },
      { listen: false },
    );
    Object.assign(things, { server: world.server, dad: await world.solo('Dad') });
  },
  async inject(request) {
    const { statusCode, headers, body } = await things.server.app.inject(request);
    return { statusCode, headers, body };
  },
};

const { port, isAnswered } = workerData;
port.on('message', async ({ path, args }) => {
  try {
    const call = path.split('.').reduce((owner, name) => owner[name], things);
    port.postMessage({ result: await call(...args) });
  } catch (error) {
    port.postMessage({ failure: error.stack });
  }
  Atomics.store(isAnswered, 0, 1);
  Atomics.notify(isAnswered, 0);
});
