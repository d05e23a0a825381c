import axios from 'axios';
import { ApiError } from './errors.js';

const TIMEOUT_MS = 15_000;

/** `Retry-After` holds seconds, or a date by the sender's own clock. */
function retryAfterMs({ 'retry-after': wait, date }) {
  return Number(wait) * 1000 || Date.parse(wait) - Date.parse(date) || undefined;
}

function toError({ status, data, headers }) {
  const details = { retryAfterMs: retryAfterMs(headers) };
  if (status >= 400 && typeof data?.error === 'string') {
    return new ApiError(data.error, { status, ...details });
  }
  if (status >= 500) return new ApiError('server_error', { status, ...details });
  // A captive portal or a proxy answered, so not even a 200 or a 401 means anything.
  return new ApiError('offline', details);
}

/**
 * Gives `send(request, { token, signal })`, over the app's one axios instance. A request is one of
 * routes.js. Only our server's own answer counts as one: anything else fails as `offline`.
 */
export function createClient({ serverUrl, adapter, timeoutMs = TIMEOUT_MS }) {
  const http = axios.create({ baseURL: serverUrl, adapter, validateStatus: null });

  return async function send({ expects, extraMs = 0, ...request }, { token, signal } = {}) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await http
      .request({ ...request, headers, signal, timeout: timeoutMs + extraMs })
      .catch((cause) => Promise.reject(new ApiError('offline', { cause })));
    const { status, data } = response;
    const isAnswer = expects ? status < 300 && data?.[expects] !== undefined : status === 204;
    if (!isAnswer) throw toError(response);
    return data;
  };
}
