import { lengthOf, toInstant } from '@baby-log/core';
import { allowing } from '../../src/api/errors.js';
import { BABY } from './log.js';
import { offline } from './network.js';
import { createPairMoves } from './pairMoves.js';

const MOST_CHILDREN = 3;

const NEWEST_KINDS = [{ type: 'other', other_kind: 'pump' }, { type: 'vaccine' }];

/** An entry as its editor has it: a feed has a length where a sleep has an end. */
export const asShown = (entry) =>
  entry.type === 'feed' ? { ...entry, ended_at: lengthOf(entry) } : entry;

/** What the editor stores when a parent gives `field` that value. */
function changesFor(shown, field, value) {
  if (shown.type !== 'feed' || !field.endsWith('_at')) return { [field]: value };
  const { started_at, ended_at: length } = { ...shown, [field]: value };
  return { started_at, ended_at: length && toInstant(Date.parse(started_at) + length) };
}

/**
 * Plays one random story on some phones, and keeps the ledger that its end is checked against.
 * Every value that an edit writes is unique, so a final value tells which edit won. `versions` go
 * from today's to the next, and an update puts another device in its place in `phones`.
 */
export function createStorm({ server, updateApp }, phones, versions) {
  const ledger = new Map();
  const pairs = createPairMoves(phones);
  const inTransit = [];
  const stalled = new Map();
  let backup;
  let serial = 0;
  let childCount = 1;

  // Starts and ends come from ranges that do not meet, except on a `clashing` sleep: there two
  // valid edits can make an invalid pair, and only convergence is asked.
  const NOON = Date.parse('2027-01-06T12:00:00Z');
  const VALUES = {
    note: () => `note ${serial}`,
    dose: () => `dose ${serial}`,
    mood: () => `mood ${serial}`,
    amount_ml: () => serial + 0.1,
    started_at: ({ clashing }) => toInstant(NOON + (clashing ? serial * 7 : -serial) * 1000),
    ended_at: ({ type, clashing }) =>
      type === 'feed' ? serial * 1000 : toInstant(NOON + (clashing ? serial * 9 : serial) * 1000),
    deleted: () => true,
  };

  const stall = (phone) =>
    new Promise((resume) => {
      stalled.get(phone).resume = resume;
      stalled.get(phone).onStall();
    });

  const FATES = {
    delivered: (deliver) => deliver(),
    lost: offline,
    replyLost: (deliver) => deliver().then(offline),
    late: (deliver) => (inTransit.push(deliver), offline()),
    repeated: (deliver) => (inTransit.push(deliver), deliver()),
    // The story goes on while the phone waits, so edits and restores land in the middle of a sync.
    slowRequest: (deliver, phone) => stall(phone).then(deliver),
    slowReply: (deliver, phone) => deliver().then((reply) => stall(phone).then(() => reply)),
  };

  /** Runs a phone's sync until it ends or stalls. */
  async function advance(phone, sync) {
    const stalling = new Promise((resolve) => (sync.onStall = () => resolve(true)));
    stalled.set(phone, sync);
    sync.resume?.();
    if (!(await Promise.race([sync.done.then(() => false), stalling]))) stalled.delete(phone);
  }

  async function restart(phone) {
    stalled.delete(phone);
    await phone.reopen();
  }

  async function update(phone, version) {
    stalled.delete(phone);
    const updated = await updateApp(phone, version);
    phones[phones.indexOf(phone)] = Object.assign(updated, { isOffline: phone.isOffline });
  }

  async function pickChild(phone, pick) {
    const children = await phone.db.read(phone.version.children.readChildren);
    return children[pick % children.length].id;
  }

  async function pickEntry(phone, pick) {
    const known = (await phone.rows()).filter((row) => !row.deleted);
    const ids = [...ledger.keys()].filter((id) => known.some((row) => row.id === id));
    return ids[pick % ids.length];
  }

  const STEPS = {
    async addChild(phone) {
      if (childCount === MOST_CHILDREN) return;
      childCount += 1;
      const profile = { ...BABY, name: `Child ${childCount}` };
      await phone.db.write((sql) => phone.version.children.addChild(sql, profile, phone.now()));
    },

    async move(phone, { pick, child }) {
      const [id, baby_id] = [await pickEntry(phone, pick), await pickChild(phone, child)];
      if (!id || (await phone.find(id)).baby_id === baby_id) return;
      const { moveRecords } = phone.version.children;
      await phone.db.write((sql) => moveRecords(sql, 'entries', [id], baby_id, phone.now()));
      ledger.get(id).moves.push({ baby_id, at: (await phone.find(id)).field_at.baby_id });
    },

    async create(phone, { isInvalid, shape, child }) {
      const kind = shape.isNewest ? NEWEST_KINDS[versions.indexOf(phone.version)] : shape;
      const values = { type: kind.type, other_kind: kind.other_kind, started_at: toInstant(NOON) };
      const baby_id = await pickChild(phone, child);
      const entry = await phone[isInvalid ? 'addInvalid' : 'add']({ ...values, baby_id });
      const author = phones.indexOf(phone);
      const history = { edits: [], deletions: [], moves: [{ baby_id, at: '' }] };
      ledger.set(entry.id, { ...shape, ...kind, author, isInvalid, ...history });
    },

    async edit(phone, { pick, field, killAfter }) {
      const id = await pickEntry(phone, pick);
      if (!id || !phone.version.fields.includes(field)) return;
      const record = ledger.get(id);
      const before = asShown(await phone.find(id));
      serial += 1;
      const changed = record.isInvalid ? 'amount_ml' : field;
      const value = VALUES[changed](record);
      const changes = changesFor(before, changed, value);
      const write = () => phone.edit(id, changes).catch(allowing('end_before_start'));
      if (killAfter !== null) stalled.delete(phone);
      const outcome = await (killAfter === null ? write() : phone.killDuring(killAfter, write));
      if (!outcome || outcome === phone.version.KILLED) return;
      record.isInvalid = false;
      if (changed === 'deleted') record.deletions.push(before);
      else record.edits.push({ field: changed, replaced: before[changed], value });
    },

    async sync(phone, { fates }) {
      if (stalled.has(phone)) return advance(phone, stalled.get(phone));
      const left = [...fates];
      phone.network.tamper = (request, deliver) =>
        FATES[phone.isOffline ? 'lost' : (left.shift() ?? 'delivered')](deliver, phone);
      return advance(phone, { done: phone.sync.syncNow() });
    },

    async syncAndKill(phone, { killAfter }) {
      await restart(phone);
      phone.network.tamper = phone.isOffline ? offline : null;
      await phone.killDuring(killAfter, phone.sync.syncNow);
    },

    pair: (phone, step) => pairs.play(phone, step),
    updateApp: (phone) =>
      update(phone, versions[versions.indexOf(phone.version) + 1] ?? phone.version),
    updateServer: () => server.update(Math.min(server.at + 1, versions.length - 1)),
    setServerClock: (phone, { errorMs }) => server.setClock(errorMs),
    restart,
    toggleSignal: (phone) => void (phone.isOffline = !phone.isOffline),
    setClock: (phone, { errorMs }) => void (phone.clockErrorMs = errorMs),
    wait: (phone, { ms }) => server.advanceClock(ms),
    deliverLate: (phone, { pick }) => inTransit.splice(pick % (inTransit.length || 1), 1)[0]?.(),
    backUp: async () => void (backup = await server.snapshot()),
    restore: () => server.restore(backup),
  };

  return {
    ledger,
    pairs,
    countChildren: () => childCount,

    async play(steps) {
      await pairs.begin();
      await STEPS.backUp();
      for (const step of steps) await STEPS[step.kind](phones[step.phone % phones.length], step);
    },

    /** Ends the bad weather: what is still on its way arrives. */
    async calm() {
      for (const phone of phones) {
        phone.network.tamper = null;
        while (stalled.has(phone)) await advance(phone, stalled.get(phone));
      }
      for (const deliver of inTransit) await deliver();
    },

    async updateAll() {
      for (const phone of [...phones]) {
        if (phone.version !== versions.at(-1)) await update(phone, versions.at(-1));
      }
      await server.update(versions.length - 1);
    },
  };
}
