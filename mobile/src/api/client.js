import axios from 'axios';
import { ApiError } from './errors.js';
import { patientAdapter } from './patience.js';

const TIMEOUT_MS = 15_000;

// Any route that needs no token would do: what turns this away is not our server.
const OPEN_ROUTE = { method: 'get', url: '/health', expects: 'status' };

/** `Retry-After` holds seconds, or a date by the sender's own clock. */
function retryAfterMs({ 'retry-after': wait, date }) {
  return Number(wait) * 1000 || Date.parse(wait) - Date.parse(date) || undefined;
}

/** Gateways have JSON errors too, in words of their own. Our server has one word for a 401. */
const isOurCode = (status, code) =>
  status === 401 ? code === 'unauthorized' : typeof code === 'string' && /^[a-z_]+$/.test(code);

function toError({ status, data, headers }) {
  const details = { retryAfterMs: retryAfterMs(headers) };
  if (status >= 400 && isOurCode(status, data?.error)) {
    const code = data.reason === 'account_deleted' ? data.reason : data.error;
    return new ApiError(code, { status, ...details });
  }
  if (status >= 500) return new ApiError('server_error', { status, ...details });
  // A captive portal or a proxy answered, so not even a 200 or a 401 means anything.
  return new ApiError('offline', details);
}

/**
 * Gives `send(request, { token, signal })`, over the app's one axios instance. A request is one of
 * routes.js. Only our server's own answer counts as one: anything else fails as `offline`.
 * An answer that lacks the field that its request `needs` fails as `server_outdated`.
 * `adapter` is the name of one of axios's, or a function that stands in for the network.
 */
export function createClient({ serverUrl, adapter, timeoutMs = TIMEOUT_MS }) {
  const http = axios.create({
    baseURL: serverUrl,
    adapter: typeof adapter === 'function' ? adapter : patientAdapter(adapter),
    validateStatus: null,
  });

  return async function send(
    { expects, needs, withinMs = timeoutMs, extraMs = 0, ...request },
    { token, signal } = {},
  ) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await http
      .request({ ...request, headers, signal, timeout: Math.min(withinMs, timeoutMs) + extraMs })
      .catch((cause) => Promise.reject(new ApiError('offline', { cause })));
    const { status, data } = response;
    const isAnswer = expects ? status < 300 && data?.[expects] !== undefined : status === 204;
    if (isAnswer && needs && data[needs] === undefined) throw new ApiError('server_outdated');
    if (isAnswer) return data;

    const error = toError(response);
    if (error.status !== 401) throw error;
    if (request.url === OPEN_ROUTE.url) throw new ApiError('offline');
    await send({ ...OPEN_ROUTE, withinMs }, { signal });
    throw error;
  };
}
