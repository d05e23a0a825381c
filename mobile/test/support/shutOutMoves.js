// The moves of shutOutModel.test.js: what a family does, and what a shut-out phone tries.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DAY_MS, toInstant } from '@baby-log/core';
import { anonymous, phone as bareClient } from '../../../backend/test/support/parents.js';
import { partnerOf } from '../../src/domain/members.js';
import { MUM } from './family.js';
import { offline } from './network.js';

const tokensOn = async (phone) =>
  Object.values(JSON.parse((await phone.secrets.get('tokens')) ?? '{}'));

/**
 * One family's story. With `keepsFolder` a restore leaves DATA_DIR as it is. Without, only phones
 * remember, so a record counts as later than a shut-out once its writer has heard of that.
 */
export async function beginStory(world, { pick, keepsFolder }) {
  const { server } = world;
  const first = await world.linked('Mum', MUM);
  const { householdId: household_id } = await first.log();
  let trusted = [Object.assign(first, { email: MUM, isOwner: true, held: [] })];
  const [backups, shutOuts, codes] = [[await server.snapshot()], [], []];
  const anyOwner = () => pick(trusted.filter(({ isOwner }) => isOwner));

  /** Syncs, signing in again if a restore has lost the token. Says whether the phone is in step. */
  async function sync(phone) {
    let isInStep = await phone.sync.syncNow();
    if (phone.status().signedOut && phone.email) {
      await phone.signIn(phone.email);
      isInStep = await phone.sync.syncNow();
    }
    if (!isInStep || (await phone.log()).householdId !== household_id) return false;
    for (const shutOut of shutOuts) if (!shutOut.wasRestored) shutOut.heardBy.add(phone);
    const { token } = await phone.callRaw('POST', '/widget/token');
    phone.held.push(token, ...(await tokensOn(phone)));
    return true;
  }

  async function shutOut(by, phones, ownCodes) {
    trusted = trusted.filter((phone) => !phones.includes(phone));
    const tokens = [];
    for (const phone of phones) tokens.push(...phone.held, ...(await tokensOn(phone)));
    shutOuts.push({ phones, tokens, codes: ownCodes, heardBy: new Set([by]), later: [] });
  }

  const moves = {
    async write() {
      const phone = pick(trusted);
      const { id } = await phone.add({ note: 'private' });
      for (const { heardBy, later } of shutOuts)
        if (keepsFolder || heardBy.has(phone)) later.push(id);
      await sync(phone);
    },
    sync: () => sync(pick(trusted)),

    async addPhone() {
      const { email, isOwner } = pick(trusted);
      if (!email) return;
      const phone = Object.assign(await world.phone(), { email, isOwner, held: [] });
      if ((await phone.signIn(email)) === 'signed_in' && (await sync(phone))) trusted.push(phone);
    },
    async invite() {
      const owner = anyOwner();
      if (await sync(owner)) codes.push((await owner.account.createInvite()).code);
    },
    async join() {
      await moves.invite();
      const code = codes.at(-1);
      const phone = Object.assign(await world.solo('Dad'), { held: [], code });
      await phone.account.join(code);
      if (pick([true, false])) await phone.signIn((phone.email = `${randomUUID()}@example.com`));
      if (await sync(phone)) trusted.push(phone);
    },

    async signOut() {
      const phone = pick(trusted.slice(1).filter(({ email }) => email));
      if (!phone || (phone.isOwner && trusted.filter(({ isOwner }) => isOwner).length === 1))
        return;
      phone.network.tamper = pick([null, offline]);
      await phone.account.signOut({ discard: true });
      phone.network.tamper = null;
      await phone.sync.syncNow();
      phone.held = [];
      await shutOut(phone, [phone], []);
    },
    async signOutOthers() {
      const by = pick(trusted.filter(({ email }) => email));
      if (!(await sync(by))) return;
      await by.account.signOutOthers();
      const others = trusted.filter((phone) => phone !== by && phone.email === by.email);
      await shutOut(by, others, by.isOwner ? [...codes] : []);
    },
    async remove() {
      const by = anyOwner();
      if (!(await sync(by))) return;
      const { members, userId } = await by.log();
      const partner = partnerOf(members, userId);
      if (!partner) return;
      await by.account.removeMember(partner.user_id);
      const phones = [];
      for (const phone of trusted)
        if ((await phone.log()).userId === partner.user_id) phones.push(phone);
      await shutOut(by, phones, phones.map(({ code }) => code).filter(Boolean));
    },

    backUp: async () => backups.push(await server.snapshot()),
    async restore() {
      await server.restore(pick(backups));
      if (keepsFolder) await server.repeatFiled();
      for (const each of shutOuts) each.wasRestored = true;
    },
  };

  /** Uses all that the phones of one shut-out hold, and gains what it can for the next try. */
  async function tryToGetIn({ phones, tokens, codes: known, later }) {
    for (const phone of phones) {
      await phone.sync.syncNow();
      tokens.push(...(await tokensOn(phone)));
      for (const id of later) assert.equal(await phone.find(id), undefined, 'a phone has it');
    }
    const clients = () =>
      [...new Set(tokens)].map((token) => bareClient(server, { token, household_id }));
    const made = [];
    for (const client of clients()) made.push((await client.invite()).body.code);
    const stranger = await anonymous(server);
    for (const code of [...known, ...made.filter(Boolean)])
      if ((await stranger.redeem(code)).status === 200) tokens.push(stranger.token);

    const stored = async () =>
      (await server.snapshot()).records.filter(({ id }) => later.includes(id));
    const before = await stored();
    const at = server.now() + DAY_MS;
    const stamps = { started_at: toInstant(at), updated_at: toInstant(at) };
    for (const client of keepsFolder || before.length > 0 ? clients() : []) {
      const id = pick(before)?.id ?? randomUUID();
      await client.push({ entries: [{ id, type: 'feed', deleted: true, ...stamps }] });
      const taps = [{ id, type: 'diaper', tappedAt: at }];
      const widget = await client.call('POST', '/widget/sync', { household_id, now: 0, taps });
      assert.deepEqual(
        [(await client.pull()).body.entries, widget.body.latest],
        [undefined, undefined],
      );
    }
    assert.deepEqual(await stored(), before);
    return before.length > 0 && tokens.length > 0;
  }

  return { moves, shutOuts, tryToGetIn };
}
