import { setTimeout as sleep } from 'node:timers/promises';

const PORTAL = '<!doctype html><title>Guest Wi-Fi</title><p>Accept the terms to go online.';

/**
 * The stand-in's switch. Each fault lasts until `clear()`, and takes `{ path, times }` last: the
 * start of the paths that it hits (every API route by default), and how many requests.
 */
export function createFaults() {
  let rules = [];
  const add = (rule, { path = '', times = Infinity } = {}) => {
    rules.push({ ...rule, path, times });
  };

  function take(request, moment) {
    // The web build's files have no schema, and still load.
    if (!request.routeOptions.schema) return undefined;
    const rule = rules.find((r) => r[moment] && r.times > 0 && request.url.startsWith(r.path));
    if (rule) rule.times -= 1;
    return rule?.[moment];
  }

  const faults = {
    /** Answers 503, without handling the request. */
    fail: (where) => faults.refuse(503, 'server_error', where),
    refuse(status, error, { retryAfter, ...where } = {}) {
      const headers = retryAfter ? { 'retry-after': retryAfter } : {};
      add({ before: (reply) => reply.code(status).headers(headers).send({ error }) }, where);
    },
    /** Holds the request, and then handles it. */
    delay: (ms, where) => add({ before: () => sleep(ms) }, where),
    /** Answers 200 with a captive portal's page. */
    portal: (where) => add({ before: (reply) => reply.type('text/html').send(PORTAL) }, where),
    /** Handles the request, and cuts the connection instead of answering. */
    dropReply: (where) => add({ after: (reply) => reply.raw.destroy(new Error('dropped')) }, where),
    clear() {
      rules = [];
    },
  };

  function install(app) {
    app.addHook('onRequest', async (request, reply) => {
      await take(request, 'before')?.(reply);
    });
    app.addHook('onSend', (request, reply, _payload, done) => {
      const drop = take(request, 'after');
      if (drop) drop(reply);
      else done();
    });
  }

  return { faults, install };
}
