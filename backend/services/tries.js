import { isIPv6 } from 'node:net';
import { DAY_MS, HOUR_MS } from '#core';
import { addTries, countTries, takeBackTry } from '../models/tries.js';
import { Refusal } from '../refusal.js';
import { keyedHash } from './secrets.js';

// A budget is `[name, subject]`. The config says how many tries each name allows in its period.
const PERIODS_MS = {
  inviteGuesses: HOUR_MS,
  inviteGuessesFromNetwork: HOUR_MS,
  allInviteGuesses: HOUR_MS,
  emailGuesses: DAY_MS,
  mailsToEmailFromPhone: HOUR_MS,
  mailsToEmailFromNetwork: HOUR_MS,
  mailsToEmail: HOUR_MS,
  mailsFromNetwork: HOUR_MS,
  anonymousFromNetwork: HOUR_MS,
  kilobytesToLog: HOUR_MS,
  kilobytesByHand: HOUR_MS,
};

/** One IPv6 subscriber can hold a whole /48, so its addresses count as one. */
export function networkOf(address) {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head, tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  return `${groups.slice(0, 3).map((group) => parseInt(group, 16))}`;
}

/** Counts tries against each budget. Past one it throws, so the transaction counts none. */
export async function spendTries({ config, now }, trx, budgets, count = 1) {
  const ends = [];
  for (const [name, subject] of budgets) {
    const subjectHash = keyedHash(config, name, subject);
    const counter = await addTries(trx, subjectHash, count, now(), PERIODS_MS[name]);
    if (counter.used > config.tries[name]) ends.push(counter.expires_at);
  }
  if (ends.length === 0) return;
  const retry_after = Math.max(1, Math.ceil((Math.max(...ends) - now()) / 1000));
  throw new Refusal('too_many_tries', { retry_after });
}

export const isUsedUp = async ({ config, db, now }, [name, subject]) =>
  (await countTries(db, keyedHash(config, name, subject), now())) >= config.tries[name];

export async function refundTries({ config }, db, budgets) {
  for (const budget of budgets) await takeBackTry(db, keyedHash(config, ...budget));
}

/**
 * Runs a guess at a code while holding its counters, so that guesses made at the same moment, in
 * any process, cannot pass the limit. A refusal that `attempt` returns is a wrong guess, and counts.
 */
export async function limitGuesses(context, budgets, attempt) {
  const result = await context.db.transaction().execute(async (trx) => {
    await spendTries(context, trx, budgets);
    const outcome = await attempt(trx);
    if (!(outcome instanceof Refusal)) await refundTries(context, trx, budgets);
    return outcome;
  });
  if (result instanceof Refusal) throw result;
  return result;
}
