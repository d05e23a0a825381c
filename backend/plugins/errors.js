import { isLockTimeout } from '../database/postgres.js';
import { Refusal } from '../refusal.js';

const LOCKED_RETRY_SECONDS = 5;

/** What the log keeps of an error. A database error's other fields can quote a parent's note. */
export const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413)
    return new Refusal('body_too_large', { limit: request.routeOptions.bodyLimit });
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    if (field === 'email') return new Refusal('email_invalid');
    return new Refusal('invalid_request', { field, reason: message });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const field = error.code?.startsWith('FST_ERR_CTP') ? 'body' : 'url';
    return new Refusal('invalid_request', { field, reason: error.message });
  }
  return undefined;
}

/** Answers every error as `{ error }`. A fault of ours is logged, and tells the caller nothing. */
export function answerError(error, request, reply) {
  const refusal = asRefusal(error, request);
  if (!refusal) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
    if (isLockTimeout(error)) reply.code(503).header('retry-after', LOCKED_RETRY_SECONDS);
    else reply.code(500);
    return reply.send({ error: 'server_error' });
  }
  // Hanging up in the middle of an upload would lose the answer.
  if (refusal.status === 413) reply.removeHeader('connection');
  if (refusal.status === 429) reply.header('retry-after', refusal.body.retry_after);
  return reply.code(refusal.status).send(refusal.body);
}
