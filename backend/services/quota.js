import { unknownSize } from '#core';
import { addWritten } from '../models/households.js';
import { Refusal } from '../refusal.js';
import { spendTries } from './tries.js';

/** About what a record takes on disk, with its indexes. Only long texts make it more than 1. */
export const kilobytesOf = (kind, record) =>
  1 + Math.floor((Buffer.byteLength(record.note ?? '') + unknownSize(kind, record)) / 1000);

// Of `LOG_QUOTA_MB`, and on top of it. By default that is years of a household's taps.
const RESERVE = 0.1;

/**
 * Counts a write against its locked log's limits, by the hour and in all. Past one, it throws.
 * Bulk has an hourly limit of its own and is kept out of a reserve, so it leaves room for a tap.
 */
export async function chargeLog(context, trx, householdId, kilobytes, { isBulk } = {}) {
  const { logQuotaMb } = context.config;
  const room = logQuotaMb * 1000 * (isBulk ? 1 : 1 + RESERVE);
  if ((await addWritten(trx, householdId, kilobytes)) > room)
    throw new Refusal('log_full', { limit: logQuotaMb });
  const budget = isBulk ? 'kilobytesToLog' : 'kilobytesByHand';
  await spendTries(context, trx, [[budget, householdId]], kilobytes);
}
