import { addAbortListener } from 'node:events';
import axios from 'axios';

/**
 * Carries a phone's requests to the backend in this process. A test may set `tamper` to a function
 * of the request (`{ method, path, url, body }`) and `deliver`, which hands it to the server and
 * gives the reply. `requests` lists all that the phone has tried, as "POST /sync/push".
 */
export function createNetwork(server) {
  async function inject({ method, url, headers, body }) {
    const reply = await server.app.inject({ method, url, headers, payload: body });
    return { status: reply.statusCode, headers: reply.headers, data: reply.body };
  }

  const network = {
    requests: [],
    tamper: null,

    async adapter(config) {
      const request = {
        method: config.method.toUpperCase(),
        path: config.url,
        url: axios.getUri({ url: config.url, params: config.params }),
        headers: config.headers.toJSON(),
        body: config.data,
        timeoutMs: config.timeout,
      };
      network.requests.push(`${request.method} ${request.path}`);
      const deliver = () => inject(request);
      const reply = network.tamper ? network.tamper(request, deliver) : deliver();
      return new Promise((resolve, reject) => {
        const listener = config.signal && addAbortListener(config.signal, reject);
        reply.then(resolve, reject).finally(() => listener?.[Symbol.dispose]());
      });
    },
  };
  return network;
}

export const offline = () => Promise.reject(new Error('Network Error'));

export const loseReply = (request, deliver) => deliver().then(offline);

export const answer =
  (status, data, headers = {}) =>
  async () => ({ status, data, headers });

/** Tampers with the requests to one path, and lets the rest through. */
export const only = (path, tamper) => (request, deliver) =>
  request.path === path ? tamper(request, deliver) : deliver();

/** Answers as a server of 1.0, which says nothing of where a log stands. */
export async function withoutHead(request, deliver) {
  const reply = await deliver();
  const data =
    reply.data && JSON.stringify({ ...JSON.parse(reply.data), head: undefined, phones: undefined });
  return { ...reply, data };
}

/** Takes a request's wish for every child out of it, as a server of 1.1 does. */
export function withoutChildren(request, deliver) {
  request.url = request.url.replace('children=1', '');
  request.body &&= JSON.stringify({
    ...JSON.parse(request.body),
    children: undefined,
    since: undefined,
  });
  return deliver();
}
