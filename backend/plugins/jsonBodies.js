import { isUtf8 } from 'node:buffer';
import { finished } from 'node:stream';
import { promisify } from 'node:util';
import { LIMITS } from '#core';
import { requireSeat } from '../services/access.js';
import { createTurns } from '../services/turns.js';
import { invalidBody, outlineOf, parseInPieces } from './jsonPieces.js';

/** The most that is read from a caller who is in no log. */
export const SMALL_BODY_BYTES = 128 * 1024;
// More than one, so that a phone's retry need not wait for the upload that it gave up on.
const UPLOADS_AN_ACCOUNT = 2;
// A parsed value takes about this much memory, beside its text.
const VALUE_BYTES = 64;

/** A body in chunks gives no length, and so may be as long as its route allows. */
const mayBeLarge = ({ headers, routeOptions }) =>
  routeOptions.bodyLimit > SMALL_BODY_BYTES && !(headers['content-length'] <= SMALL_BODY_BYTES);

/**
 * Reads every body as JSON, and a missing one as `{}`: clients label empty requests in all ways.
 *
 * A large body is read only from a member of a log, and only a few at a time. Once read, it waits
 * outside the heap until the bodies that are being worked on leave room for it.
 */
export function readJsonBodies(app) {
  const parse = promisify(app.getDefaultJsonParser('error', 'error'));
  const takeUploadTurn = createTurns(UPLOADS_AN_ACCOUNT);
  const takeRoom = createTurns(LIMITS.pushBytes);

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
    const outline = await outlineOf(bytes);
    if (bytes.length > SMALL_BODY_BYTES)
      request.freeRoom = await takeRoom('heap', bytes.length + outline.values * VALUE_BYTES);
    return parseInPieces(bytes, outline, (text) => parse(request, text));
  });
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });

  // The room is held until the work is over, even if the sender has hung up.
  app.decorateRequest('freeRoom', null);
  const freeRoom = (request, _reply, _outcome, done) => {
    request.freeRoom?.();
    done();
  };
  app.addHook('preSerialization', freeRoom);
  app.addHook('onError', freeRoom);
}
