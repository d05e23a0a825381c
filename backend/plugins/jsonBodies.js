import { isUtf8 } from 'node:buffer';
import { finished } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { LIMITS } from '#core';
import { Refusal } from '../refusal.js';
import { requireSeat } from '../services/access.js';
import { createTurns } from '../services/turns.js';

/** The most that is read from a caller who is in no log. */
export const SMALL_BODY_BYTES = 128 * 1024;
// More than one, so that a phone's retry need not wait for the upload that it gave up on.
const UPLOADS_AN_ACCOUNT = 2;

const invalidBody = (reason) => new Refusal('invalid_request', { field: 'body', reason });

/** A body in chunks gives no length, and so may be as long as its route allows. */
const mayBeLarge = ({ headers, routeOptions }) =>
  routeOptions.bodyLimit > SMALL_BODY_BYTES && !(headers['content-length'] <= SMALL_BODY_BYTES);

/** What parsing costs follows from these, not from the length: 2 MB of brackets take half a second. */
function requireFewParts(json) {
  const part = /"[^"\\]*(?:\\.[^"\\]*)*"?|[[{]/gs;
  for (let count = 1; part.test(json); count += 1) {
    if (count > LIMITS.bodyParts)
      throw invalidBody(`more than ${LIMITS.bodyParts} names, texts, lists and objects`);
  }
}

/**
 * Reads every body as JSON, and a missing one as `{}`: clients label empty requests in all ways.
 * A large body is read only from a member of a log, and only a few at a time.
 */
export function readJsonBodies(app) {
  const parse = promisify(app.getDefaultJsonParser('error', 'error'));
  const takeUploadTurn = createTurns(UPLOADS_AN_ACCOUNT);
  const takeParsingTurn = createTurns(1);

  /** Other requests are served between one large body and the next. */
  async function parseInTurn(request, json) {
    const endTurn = await takeParsingTurn('all');
    try {
      requireFewParts(json);
      return await parse(request, json);
    } finally {
      await setImmediate();
      setImmediate().then(endTurn);
    }
  }

  app.addHook('preParsing', (request, reply, _payload, done) => {
    if (!mayBeLarge(request)) return done();
    const { caller } = request;
    requireSeat(app.context.db, caller.user_id, caller)
      .then(() => takeUploadTurn(caller.user_id))
      .then((endTurn) => {
        finished(reply.raw, endTurn);
        done();
      }, done);
  });

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => {
    if (bytes.length === 0) return undefined;
    if (!isUtf8(bytes)) throw invalidBody('not UTF-8');
    // A body has no more parts than bytes.
    return (bytes.length > LIMITS.bodyParts ? parseInTurn : parse)(request, bytes.toString());
  });
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}
