import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DAY_MS } from '#core';
import { deleteExpired } from '../models/expiry.js';
import {
  anonymous,
  baby,
  entries,
  entry,
  linked,
  newEmail,
  ok,
  phone,
  refused,
  soloOwner,
} from './support/parents.js';
import { testServer } from './support/setup.js';

const server = await testServer();

/** Which of the texts are in any row, or on SQLite anywhere in the files. */
async function stillStored(...texts) {
  const files = server.dataDir ? readdirSync(server.dataDir) : [];
  const bytes = files.map((name) => readFileSync(path.join(server.dataDir, name), 'utf8'));
  const everything = JSON.stringify(await server.snapshot()) + bytes.join();
  return texts.filter((text) => everything.includes(text));
}

test("a member's deletion erases their email, tokens, name and solo log, and keeps their entries", async () => {
  const [owner, account, member] = [
    await soloOwner(server),
    await soloOwner(server),
    await anonymous(server),
  ];
  await ok(account.push({ entries: [entry({ note: 'a solo note' })] }));
  await member.join(owner, { display_name: 'Bartholomew' });
  await ok(member.push({ entries: [entry({ note: 'a shared note' })] }));
  await member.signIn(account.email);
  const traces = [account.email, 'Bartholomew', 'a solo note', 'a shared note'];
  assert.deepEqual(await stillStored(...traces), traces);

  const since = await owner.cursor();
  await ok(member.call('DELETE', '/account'));
  assert.deepEqual(await stillStored(...traces), ['a shared note']);
  for (const parent of [member, account]) await refused(parent.pull(), '401 unauthorized');
  const { members } = await ok(owner.pull({ since }));
  assert.deepEqual(
    members.map((row) => [row.display_name, Boolean(row.left_at)]),
    [
      [':mum', false],
      ['', true],
      ['', true],
    ],
  );
  await ok(owner.invite());
});

test('a former member who backs out of a sign-in can still erase their name', async () => {
  const [owner, account, member] = [
    await soloOwner(server),
    await soloOwner(server),
    await anonymous(server),
  ];
  await member.join(owner, { display_name: 'Cornelius' });
  await ok(member.remove(member));
  // The phone is asked about merging, says no to the sign-in, and keeps its own token.
  await ok(member.tryEmail(account.email));
  await ok(member.call('DELETE', '/account'));
  assert.deepEqual(await stillStored('Cornelius'), []);
});

test("an owner's deletion erases the log down to its id, and the partner is told", async () => {
  const owner = await soloOwner(server, {
    baby: baby({ name: 'Persephone' }),
    display_name: 'Demeter',
  });
  const partner = await linked(server);
  const code = await partner.join(owner, { display_name: 'Hermione' });
  await ok(partner.push({ entries: entries(300, { note: 'a long note '.repeat(150) }) }));
  const traces = [
    owner.email,
    owner.user_id,
    owner.baby.id,
    'Persephone',
    'Demeter',
    'Hermione',
    'a long note',
  ];
  assert.deepEqual(await stillStored(...traces), traces);

  await ok(owner.call('DELETE', '/account'));
  assert.deepEqual(await stillStored(...traces), []);
  await refused(partner.pull(), '403 household_deleted');
  await refused(partner.redeem(code), '404 code_not_valid');
  const recreate = partner.call('PUT', `/households/${owner.household_id}`, { baby: baby() });
  await refused(recreate, '403 household_deleted');
  await partner.join(await soloOwner(server));
  assert.equal((await phone(server).signIn(owner.email)).outcome, 'created');
});

test('tokens, secrets, email codes and unverified addresses are never stored as they are', async () => {
  const [parent, email] = [await anonymous(server), newEmail()];
  await ok(parent.askForCode(email));
  await refused(parent.redeem('AAAAAA'), '404 code_not_valid');
  const code = `"${server.codeFor(email)}"`;
  assert.deepEqual(await stillStored(parent.token, parent.secret, email, code, '127.0.0.1'), []);
});

test('counters and email codes are swept once their time is over', async () => {
  await ok(phone(server).askForCode(newEmail()));
  async function rowsAfterSweep(at) {
    await deleteExpired(server.app.context.db, at);
    const { tries, email_codes } = await server.snapshot();
    return [tries.length > 0, email_codes.length > 0];
  }
  assert.deepEqual(await rowsAfterSweep(server.now()), [true, true]);
  assert.deepEqual(await rowsAfterSweep(server.now() + DAY_MS), [false, false]);
});
