// Phones carry shut-outs for the server, and a seal shows that none of them made one up.
import { timingSafeEqual } from 'node:crypto';
import { MOST_SHUT_OUTS, toInstant } from '#core';
import { addSealKey, findSealKey, listShutOuts } from '../models/shutOuts.js';
import { keyedHash, randomToken } from './secrets.js';

export async function ensureSealKey(db) {
  if (!(await findSealKey(db))) await addSealKey(db, randomToken());
  return findSealKey(db);
}

export const sealOf = async (db, body) => keyedHash({ secretKey: await ensureSealKey(db) }, body);

export async function isSealed(db, { body, seal }) {
  const [given, right] = [seal, await sealOf(db, body)].map((text) => Buffer.from(text));
  return given.length === right.length && timingSafeEqual(given, right);
}

export const describeShutOut = ({ body, seal, ended_at }) => ({
  body,
  seal,
  at: toInstant(ended_at),
});

/** The shut-outs that concern a current member: of their own phones, and an owner's removals. */
export async function describeShutOutsOf(db, { household_id, user_id, role }) {
  const subjects = role === 'owner' ? [user_id, household_id] : [user_id];
  return (await listShutOuts(db, subjects, MOST_SHUT_OUTS / 2)).map(describeShutOut);
}
