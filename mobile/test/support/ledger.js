// What the parents of lives.js did and meant, and the rules that server and phones must then keep.
import assert from 'node:assert/strict';
import { findMember } from '../../src/domain/members.js';

export const liveOn = async (phone) => (await phone.rows()).filter((row) => !row.deleted);
const storedIdsOn = async (phone) =>
  (await phone.db.read((sql) => sql.all('SELECT id FROM entries WHERE deleted = 0'))).map(
    ({ id }) => id,
  );

export function openLedger(world, phones) {
  /** By record: who logged it, and for which child. By "household record": its first author there, and who may delete it. */
  const loggedBy = new Map();
  const loggedFor = new Map();
  const authors = new Map();
  const deletedIn = new Set();
  /** The records that a parent chose to do away with, and the logs whose owner did. */
  const givenUp = new Set();
  const erasable = new Set();
  let liveBefore = [];

  async function readServer() {
    const { records, members, users } = await world.server.snapshot();
    const entries = records
      .filter(({ kind }) => kind === 'entries')
      .map(({ household_id, body }) => ({ household_id, ...JSON.parse(body) }));
    return { entries, members, users };
  }

  async function allowErasing(phone, isMeant) {
    const { userId } = await phone.log();
    const { entries, members } = await readServer();
    const owned = members.filter((m) => m.user_id === userId && m.role === 'owner' && isMeant(m));
    for (const { household_id } of owned) erasable.add(household_id);
    for (const entry of entries) if (erasable.has(entry.household_id)) givenUp.add(entry.id);
  }

  function noteLogged(phone, id, child) {
    loggedBy.set(id, phone.parent.name);
    loggedFor.set(id, child.name);
  }
  const giveUp = (id) => givenUp.add(id);

  async function giveUpAllOn(phone) {
    for (const id of await storedIdsOn(phone)) givenUp.add(id);
  }

  async function noteDeletions(phone, ids) {
    const { householdId } = await phone.log();
    for (const id of ids) deletedIn.add(`${householdId} ${id}`);
  }

  /** The rules that hold after every step. */
  async function check() {
    const { entries, members: seats, users } = await readServer();
    const keyOf = ({ household_id, id }) => `${household_id} ${id}`;
    const live = entries.filter((entry) => !entry.deleted);
    const liveKeys = new Set(live.map(keyOf));
    for (const entry of liveBefore.filter((each) => !liveKeys.has(keyOf(each)))) {
      const isMeant = deletedIn.has(keyOf(entry)) || erasable.has(entry.household_id);
      assert.ok(isMeant, `${keyOf(entry)} left its log, and no member deleted it there`);
    }
    liveBefore = live;
    // A deletion that waits for the server also takes a log that the account comes to own meanwhile.
    for (const phone of phones)
      if ((await phone.state()) === 'deleting') await allowErasing(phone, () => true);

    for (const entry of entries) {
      if (!authors.has(keyOf(entry))) authors.set(keyOf(entry), entry.recorded_by);
      assert.equal(entry.recorded_by, authors.get(keyOf(entry)));
      if (erasable.has(entry.household_id)) givenUp.add(entry.id);
    }
    for (const { account_id, display_name } of seats) {
      const email = users.find(({ id }) => id === account_id)?.email;
      const parent = phones.find((each) => each.parent.email === email)?.parent;
      assert.ok(!parent || display_name.startsWith(parent.name), `${display_name} is ${email}`);
    }
    for (const phone of phones) {
      const { members, children } = (await phone.log()) ?? {};
      for (const { id, recorded_by, baby_id } of await liveOn(phone)) {
        const child = children.find((each) => each.id === baby_id);
        assert.equal(child?.name, loggedFor.get(id), `${id} has changed child`);
        // A deleted account leaves no name, but nothing puts an entry under the other parent's.
        const shown = findMember(members, recorded_by)?.display_name;
        assert.ok(
          !shown || shown.startsWith(loggedBy.get(id)),
          `${loggedBy.get(id)}'s reads ${shown}`,
        );
      }
    }
  }

  /** The rules that hold once all is calm. */
  async function checkEnd() {
    const { entries, members, users } = await readServer();
    for (const phone of phones) {
      const { email, state } = await phone.standing();
      const log = await phone.log();
      const user = users.find((each) => (email ? each.email === email : each.id === log?.userId));
      assert.ok(user || !email, `a phone still stands as ${email}, which has no account`);
      const seat = members.find(({ user_id, left_at }) => user_id === user?.id && !left_at);
      if (!seat) {
        assert.ok(['no_log', 'device_only'].includes(state), `with no seat, a phone is ${state}`);
        continue;
      }
      const standing = [state, email, log.householdId, phone.status().signedOut];
      assert.deepEqual(standing, ['live', user.email, seat.household_id, false]);
      const onServer = entries.filter((e) => e.household_id === seat.household_id && !e.deleted);
      const idsOf = (list) => list.map(({ id }) => id).sort();
      assert.deepEqual(idsOf(await liveOn(phone)), idsOf(onServer));
    }

    const kept = new Set(entries.filter((entry) => !entry.deleted).map(({ id }) => id));
    for (const phone of phones) for (const id of await storedIdsOn(phone)) kept.add(id);
    for (const id of loggedBy.keys()) assert.ok(kept.has(id) || givenUp.has(id), `${id} is lost`);
  }

  return {
    readServer,
    allowErasing,
    noteLogged,
    giveUp,
    giveUpAllOn,
    noteDeletions,
    check,
    checkEnd,
  };
}
