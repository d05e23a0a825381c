import {
  entriesOfTaps,
  FUTURE_ALLOWANCE_MS,
  KINDS,
  TAP_TYPES,
  tapRule,
  toInstant,
  withPairsCombined,
} from '#core';
import { findRecords, laneOf } from '../models/records.js';
import { findLatestEntry, setWidgetToken } from '../models/widgets.js';
import { push, requireFewEnough } from './push.js';
import { hashSecret } from './secrets.js';

const NO_RECORDS = Object.fromEntries(KINDS.map((kind) => [kind, []]));

/** It is made from the phone's own token, so asking again, as after a lost reply, changes nothing. */
export async function issueWidgetToken({ db }, caller, phoneToken) {
  const token = hashSecret(`widget ${phoneToken}`);
  await setWidgetToken(db, caller.token_hash, hashSecret(token));
  return { token };
}

/** When the last entry of a lane was, as Home has it: a combined pair counts from its earlier start. */
async function latestTime(db, householdId, lane, now) {
  const entry = await findLatestEntry(db, householdId, lane, toInstant(now + FUTURE_ALLOWANCE_MS));
  if (!entry) return undefined;
  const halves = await findRecords(db, householdId, 'entries', [entry.combined_with ?? entry.id]);
  const [shown] = withPairsCombined([entry], [...halves.values()]);
  return Date.parse(shown.started_at);
}

/**
 * Stores the taps that are new, and gives the latest times: those of `child`, or of the first child.
 * A bad tap holds up no other. A widget's token must neither change an entry nor read back through the log.
 */
export async function syncWidget(context, caller, body) {
  const { household_id, child, now: deviceNow } = body;
  const taps = [...body.taps, ...(child?.taps ?? [])];
  requireFewEnough(taps.length);
  const tapped = entriesOfTaps(taps.flatMap((tap) => tapRule.safeParse(tap).data ?? []));
  const ids = tapped.map(({ id }) => id);
  const stored = await findRecords(context.db, household_id, 'entries', ids);
  const entries = tapped.filter(({ id }) => !stored.has(id));
  await push(context, caller, { household_id, ...NO_RECORDS, entries, children: true });
  const now = Math.max(deviceNow, context.now());
  const [shown] = child
    ? (await findRecords(context.db, household_id, 'babies', [child.id])).values()
    : [];
  if (child && !shown) return { latest: {} };
  const latest = {};
  for (const type of TAP_TYPES)
    latest[type] = await latestTime(context.db, household_id, laneOf(type, shown?.id), now);
  return { latest, baby_id: shown?.id };
}
