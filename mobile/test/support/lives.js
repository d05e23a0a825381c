// Two parents with two phones each do what the screens would let them, and a ledger keeps the truth.
import assert from 'node:assert/strict';
import { addChild, showChild } from '../../src/db/children.js';
import { readQuestion } from '../../src/db/account/question.js';
import { listSetAside } from '../../src/db/account/setAside.js';
import { currentMembers } from '../../src/domain/members.js';
import { DAD, MUM } from './family.js';
import { liveOn, openLedger } from './ledger.js';
import { BABY } from './log.js';
import { loseReply, offline } from './network.js';
import { stepsOn, undo } from './steps.js';

const PARENTS = [
  { name: 'Mum', email: MUM, partnersEmail: DAD },
  { name: 'Dad', email: DAD, partnersEmail: MUM },
];
// A twin and a sibling of the child that every log begins with.
const FURTHER_CHILDREN = [
  { ...BABY, name: 'Seo-u' },
  { ...BABY, name: 'Hana', birth_date: '2024-03-01' },
];
const FAULTS = { request: offline, reply: loseReply };

const among = (list, pick) => list[pick % list.length];

/** Lets a step fail in any way that the app has words for. */
function worded(error) {
  if (error.name !== 'ApiError') throw error;
}

export async function startLives(world) {
  const phones = [];
  for (const parent of [...PARENTS, ...PARENTS]) {
    phones.push(Object.assign(await world.phone(), { parent }));
  }
  const ledger = openLedger(world, phones);
  let renamings = 0;

  /** Runs a step that may erase what is on the phone, by the parent's own choice. */
  async function clearing(phone, step) {
    await ledger.giveUpAllOn(phone);
    await step();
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
    async addChild(phone, { pick }) {
      const { children } = await phone.log();
      const child = among(FURTHER_CHILDREN, pick);
      if (children.some(({ name }) => name === child.name)) return;
      const { id } = await phone.db.write((sql) => addChild(sql, child, phone.now()));
      await phone.db.write((sql) => showChild(sql, id));
    },
    async log(phone, { pick }) {
      const child = among((await phone.log()).children, pick);
      const { id } = await phone.add({ baby_id: child.id });
      ledger.noteLogged(phone, id, child);
      // Its notice says that what is logged now goes with the account.
      if ((await phone.state()) === 'deleting') ledger.giveUp(id);
    },
    async edit(phone, { pick }) {
      const entry = among(await liveOn(phone), pick);
      if (entry) await phone.edit(entry.id, { amount_ml: pick });
    },
    async delete(phone, { pick }) {
      const entry = among(await liveOn(phone), pick);
      if (!entry) return;
      await ledger.noteDeletions(phone, [entry.id]);
      ledger.giveUp(entry.id);
      await phone.edit(entry.id, { deleted: true });
    },
    /** Enters the address that the couple shares, is asked who they are, and backs out. */
    async tryPartnersEmail(phone) {
      const { users, members } = await ledger.readServer();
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
      await ledger.allowErasing(phone, (seat) => seat.left_at);
      await clearing(phone, () => phone.account.deleteSetAside(log.id));
    },
    async undoMerge(phone) {
      if ((await stepsOn(phone)).length === 0) return;
      const before = await liveOn(phone);
      await undo(phone);
      const left = new Set((await liveOn(phone)).map(({ id }) => id));
      await ledger.noteDeletions(
        phone,
        before.map(({ id }) => id).filter((id) => !left.has(id)),
      );
    },
    signOutOthers: async (phone) => (await phone.standing()).email && phone.account.signOutOthers(),
    async signOut(phone) {
      const { email, state } = await phone.standing();
      if (!email || state === 'deleting') return;
      const { total, isUnchecked } = await phone.account.prepareSignOut();
      const discard = total > 0 || isUnchecked;
      const signOut = () => phone.account.signOut({ discard });
      await (discard ? clearing(phone, signOut) : signOut());
      phone.hasTriedEmail = false;
    },
    async deleteAccount(phone) {
      await phone.account.prepareDeletion();
      await ledger.allowErasing(phone, () => true);
      await clearing(phone, phone.account.deleteAccount);
      phone.hasTriedEmail = false;
    },
  };

  async function take({ action, phone: at, fault, ...choices }) {
    const phone = phones[at];
    if (action in WITH_LOG && !(await phone.log())) await phone.onboard(phone.parent.name);
    let sent = 0;
    phone.network.tamper = (request, deliver) =>
      sent++ === fault?.at ? FAULTS[fault.lost](request, deliver) : deliver();
    await (ANY_TIME[action] ?? WITH_LOG[action])(phone, choices).catch(worded);
    phone.network.tamper = null;
    await ledger.check();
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
      await ledger.check();
    }
    // The last answer has still to be pushed, and then pulled.
    for (const phone of [...phones, ...phones]) await phone.sync.syncNow();
    await ledger.check();
  }

  return { take, calmDown, checkEnd: ledger.checkEnd };
}
