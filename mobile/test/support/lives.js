// Two parents with two phones each do what the screens would let them, and a ledger keeps the truth.
import assert from 'node:assert/strict';
import { readLastMerge } from '../../src/db/merges.js';
import { readQuestion } from '../../src/db/question.js';
import { listSetAside } from '../../src/db/setAside.js';
import { currentMembers, findMember } from '../../src/domain/members.js';
import { DAD, MUM } from './family.js';
import { loseReply, offline } from './network.js';

const PARENTS = [
  { name: 'Mum', email: MUM, partnersEmail: DAD },
  { name: 'Dad', email: DAD, partnersEmail: MUM },
];
const FAULTS = { request: offline, reply: loseReply };

const among = (list, pick) => list[pick % list.length];
const liveOn = async (phone) => (await phone.rows()).filter((row) => !row.deleted);
const storedIdsOn = async (phone) =>
  (await phone.db.read((sql) => sql.all('SELECT id FROM entries WHERE deleted = 0'))).map(
    ({ id }) => id,
  );

/** Lets a step fail in any way that the app has words for. */
function worded(error) {
  if (error.name !== 'ApiError') throw error;
}

export async function startLives(world) {
  const phones = [];
  for (const parent of [...PARENTS, ...PARENTS]) {
    phones.push(Object.assign(await world.phone(), { parent }));
  }
  /** By record: whose it is. By "household record": its first author there, and who may delete it. */
  const loggedBy = new Map();
  const authors = new Map();
  const deletedIn = new Set();
  /** The records that a parent chose to do away with, and the logs whose owner did. */
  const givenUp = new Set();
  const erasable = new Set();
  let liveBefore = [];
  let renamings = 0;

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

  /** Runs a step that may erase what is on the phone, by the parent's own choice. */
  async function clearing(phone, step) {
    for (const id of await storedIdsOn(phone)) givenUp.add(id);
    await step();
  }

  async function noteDeletions(phone, ids) {
    const { householdId } = await phone.log();
    for (const id of ids) deletedIn.add(`${householdId} ${id}`);
  }

  async function answer(phone, merge) {
    const question = await phone.db.read(readQuestion);
    if (question?.email === phone.parent.partnersEmail) await phone.account.cancelQuestion();
    else await phone.account.answerQuestion({ merge: merge || !question?.own });
  }

  async function signIn(phone) {
    phone.hasTriedEmail = true;
    await phone.signIn(phone.parent.email);
  }

  /** What a parent can do with no log on the phone, or with a question open. */
  const ANY_TIME = {
    sync: (phone) => phone.sync.syncNow(),
    restart: (phone) => phone.reopen(),
    answer: (phone, { merge }) => answer(phone, merge),
    link: async (phone) => (await phone.state()) === 'asking' || signIn(phone),
    async join(phone, { pick, merge }) {
      const owners = [];
      for (const other of phones.filter(({ parent }) => parent !== phone.parent)) {
        if ((await other.log()) && (await other.standing()).email) owners.push(other);
      }
      if (owners.length === 0 || ['joining', 'deleting'].includes(await phone.state())) return;
      const { code } = await among(owners, pick).account.createInvite();
      await phone.account.previewInvite(code);
      await phone.account.join(code, { merge, displayName: phone.parent.name });
    },
  };

  const WITH_LOG = {
    async log(phone) {
      const { id } = await phone.add();
      loggedBy.set(id, phone.parent.name);
      // Its notice says that what is logged now goes with the account.
      if ((await phone.state()) === 'deleting') givenUp.add(id);
    },
    async edit(phone, { pick }) {
      const entry = among(await liveOn(phone), pick);
      if (entry) await phone.edit(entry.id, { amount_ml: pick });
    },
    async delete(phone, { pick }) {
      const entry = among(await liveOn(phone), pick);
      if (!entry) return;
      await noteDeletions(phone, [entry.id]);
      givenUp.add(entry.id);
      await phone.edit(entry.id, { deleted: true });
    },
    /** Enters the address that the couple shares, is asked who they are, and backs out. */
    async tryPartnersEmail(phone) {
      const { users, members } = await readServer();
      const partner = users.find(({ email }) => email === phone.parent.partnersEmail);
      const hasLog = members.some(({ user_id, left_at }) => user_id === partner?.id && !left_at);
      const { userId } = await phone.log();
      const isSeated = members.some(({ user_id, left_at }) => user_id === userId && !left_at);
      const isBusy = !['device_only', 'live'].includes(await phone.state());
      if (!hasLog || isSeated || isBusy) return;
      assert.equal(await phone.signIn(phone.parent.partnersEmail), 'question');
      await phone.account.cancelQuestion();
    },
    async part(phone) {
      const { userId, members } = await phone.log();
      const partner = currentMembers(members).find(({ user_id }) => user_id !== userId);
      if (partner?.role === 'owner') await phone.account.leave();
      else if (partner) await phone.account.removeMember(partner.user_id);
    },
    rename: (phone) => phone.editProfile({ displayName: `${phone.parent.name} ${renamings++}` }),
    upload: (phone) => phone.account.uploadLog(),
    async addSetAside(phone, { pick }) {
      const log = among(await phone.db.read(listSetAside), pick);
      if (log) await phone.account.mergeSetAside(log.id);
    },
    async deleteSetAside(phone, { pick }) {
      const log = among(await phone.db.read(listSetAside), pick);
      if (!log) return;
      await allowErasing(phone, (seat) => seat.left_at);
      await clearing(phone, () => phone.account.deleteSetAside(log.id));
    },
    async undoMerge(phone) {
      if (!(await phone.db.read((sql) => readLastMerge(sql, phone.now())))) return;
      const before = await liveOn(phone);
      await phone.account.undoMerge();
      const left = new Set((await liveOn(phone)).map(({ id }) => id));
      await noteDeletions(
        phone,
        before.map(({ id }) => id).filter((id) => !left.has(id)),
      );
    },
    signOutOthers: async (phone) => (await phone.standing()).email && phone.account.signOutOthers(),
    async signOut(phone) {
      const { email, state } = await phone.standing();
      if (!email || state === 'deleting') return;
      const discard = (await phone.account.prepareSignOut()).total > 0;
      const signOut = () => phone.account.signOut({ discard });
      await (discard ? clearing(phone, signOut) : signOut());
      phone.hasTriedEmail = false;
    },
    async deleteAccount(phone) {
      await phone.account.prepareDeletion();
      await allowErasing(phone, () => true);
      await clearing(phone, phone.account.deleteAccount);
      phone.hasTriedEmail = false;
    },
  };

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
      const parent = PARENTS.find((each) => each.email === email);
      assert.ok(!parent || display_name.startsWith(parent.name), `${display_name} is ${email}`);
    }
    for (const phone of phones) {
      const members = (await phone.log())?.members;
      for (const { id, recorded_by } of await liveOn(phone)) {
        // A deleted account leaves no name, but nothing puts an entry under the other parent's.
        const shown = findMember(members, recorded_by)?.display_name;
        assert.ok(
          !shown || shown.startsWith(loggedBy.get(id)),
          `${loggedBy.get(id)}'s reads ${shown}`,
        );
      }
    }
  }

  async function take({ action, phone: at, fault, ...choices }) {
    const phone = phones[at];
    if (action in WITH_LOG && !(await phone.log())) await phone.onboard(phone.parent.name);
    let sent = 0;
    phone.network.tamper = (request, deliver) =>
      sent++ === fault?.at ? FAULTS[fault.lost](request, deliver) : deliver();
    await (ANY_TIME[action] ?? WITH_LOG[action])(phone, choices).catch(worded);
    phone.network.tamper = null;
    await check();
  }

  /** With the network whole, each parent does what their phones ask of them. */
  async function calmDown() {
    for (let round = 0; round < 4; round += 1) {
      for (const phone of phones) {
        await phone.sync.syncNow();
        await answer(phone, round % 2 === 0);
        const { email } = await phone.standing();
        const isSignedOut = email ? phone.status().signedOut : phone.hasTriedEmail;
        if (isSignedOut && round < 2) await signIn(phone).catch(worded);
      }
      await check();
    }
    // The last answer has still to be pushed, and then pulled.
    for (const phone of [...phones, ...phones]) await phone.sync.syncNow();
    await check();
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

  return { take, calmDown, checkEnd };
}
