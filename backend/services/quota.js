import { unknownSize } from '#core';
import { addWritten } from '../models/households.js';
import { Refusal } from '../refusal.js';
import { spendTries } from './tries.js';

/** About what a record takes on disk, with its indexes. Only long texts make it more than 1. */
export const kilobytesOf = (kind, record) =>
  1 + Math.floor((Buffer.byteLength(record.note ?? '') + unknownSize(kind, record)) / 1000);

/** Counts a write against its locked log's limits, by the hour and in all. Past one, it throws. */
export async function chargeLog(context, trx, householdId, kilobytes) {
  const { logQuotaMb } = context.config;
  if ((await addWritten(trx, householdId, kilobytes)) > logQuotaMb * 1000)
    throw new Refusal('log_full', { limit: logQuotaMb });
  await spendTries(context, trx, [['kilobytesToLog', householdId]], kilobytes);
}
