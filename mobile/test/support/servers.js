const START = Date.parse('2027-01-07');

// Far more than any story needs. Past it the server goes silent, which ends a phone's endless loop.
const MOST_REQUESTS = 3000;

/**
 * One server that a story can update, restore and give a wrong clock, as a `version` for `openWorld`.
 * It is a running server of each of `versions`, oldest first, with the rows copied from one to the
 * next: starting one for each story would take longer than the story.
 */
export const changingServer = (versions) => ({
  async startServer() {
    const clock = { trueMs: START, errorMs: 0 };
    const now = () => clock.trueMs + clock.errorMs;
    const running = [];
    for (const version of versions) running.push(await version.startServer({ listen: false, now }));
    const empty = await Promise.all(running.map((each) => each.snapshot()));

    let requests;

    async function load(at, snapshot) {
      await running[at].restore({ ...empty[at], ...snapshot });
      running[at].advanceClock(now() - running[at].now());
      server.at = at;
    }

    const server = {
      now,
      app: {
        async inject(request) {
          if ((requests += 1) > MOST_REQUESTS) throw new Error('A phone is in a loop');
          return running[server.at].app.inject(request);
        },
      },
      codeFor: (email) => running[server.at].codeFor(email),
      snapshot: () => running[server.at].snapshot(),
      advanceClock: (ms) => void (clock.trueMs += ms),
      setClock: (errorMs) => void (clock.errorMs = errorMs),
      restore: (snapshot) => load(server.at, snapshot),
      update: async (at) => load(at, await server.snapshot()),
      close: () => Promise.all(running.map((each) => each.close())),

      startAfresh(at) {
        Object.assign(clock, { trueMs: START, errorMs: 0 });
        requests = 0;
        return load(at, {});
      },
    };
    return server;
  },
});
