import assert from 'node:assert/strict';
import { appendFileSync, mkdirSync } from 'node:fs';
import { Writable } from 'node:stream';
import path from 'node:path';
import { test } from 'node:test';
import {
  anonymous,
  family,
  linked,
  newEmail,
  ok,
  phone,
  refused,
  soloOwner,
} from './support/parents.js';
import { startServer } from './support/server.js';
import { testServer } from './support/setup.js';
import { createDatabase, temporaryFolder } from './support/databases.js';

const server = await testServer();

async function otherPhone({ email, household_id }, on = server) {
  const other = phone(on, { household_id });
  await other.signIn(email);
  return other;
}
const signOutOthers = (parent) => ok(parent.call('POST', '/auth/sign-out-others', {}));
const bring = (parent, shut_outs) => ok(parent.call('POST', '/auth/shut-outs', { shut_outs }));
const fileOf = (dataDir) => path.join(dataDir, 'shut-outs.jsonl');

test('signing the others out ends the unused invite, and a new one works', async () => {
  const lost = await soloOwner(server);
  const { code, key } = await ok(lost.invite());
  const owner = await otherPhone(lost);
  await signOutOthers(owner);
  const joiner = await anonymous(server);
  await refused(joiner.redeem(code, { key }), '404 code_not_valid');
  await joiner.join(owner);
});

test('a server that starts on a backup shuts them out again before any phone comes', async (t) => {
  const { drop, ...database } = await createDatabase();
  const options = { dataDir: temporaryFolder(), ...database };
  let running = await startServer(options);
  t.after(() => running.close().then(drop));
  const { owner: lost, partner } = await family(running);
  const owner = await otherPhone(lost, running);
  const backup = await running.snapshot();
  await signOutOthers(owner);
  appendFileSync(fileOf(options.dataDir), '\n{"user_id":"damaged"}\n{"user_id":"cut sh');
  await ok(owner.remove(partner));

  await running.restore(backup);
  await running.close();
  running = await startServer(options);
  await refused(lost.through(running).pull(), '401 unauthorized');
  await refused(partner.through(running).pull(), '403 removed');
  await ok(owner.through(running).pull());
});

test('a shut-out stands when its file cannot be written, and the operator hears of it', async (t) => {
  let logged = '';
  const logStream = new Writable({ write: (line, _, done) => done(null, (logged += line)) });
  const own = await testServer({ logStream }, t);
  mkdirSync(fileOf(own.app.context.config.dataDir));
  const { owner, partner } = await family(own);
  await ok(owner.remove(partner));
  await refused(partner.pull(), '403 removed');
  assert.match(logged, /DATA_DIR could not take a shut-out/);
});

test("the partner can bring the owner's shut-out back, and cannot make one up", async () => {
  const { owner: lost, partner } = await family(server);
  const owner = await otherPhone(lost);
  const backup = await server.snapshot();
  await signOutOthers(owner);
  const [shutOut] = (await ok(partner.pull())).members[0].shut_outs;
  await server.restore(backup);

  const body = JSON.stringify({ ...JSON.parse(shutOut.body), spared: '' });
  await bring(partner, [
    { ...shutOut, body },
    { ...shutOut, seal: '' },
  ]);
  for (const each of [lost, owner]) await ok(each.pull());
  await bring(partner, [shutOut]);
  await refused(lost.pull(), '401 unauthorized');
  await ok(owner.pull());
});

test('whoever a restored phone has let in meanwhile goes out with it', async () => {
  const lost = await soloOwner(server);
  const owner = await otherPhone(lost);
  const backup = await server.snapshot();
  const { shut_outs } = await signOutOthers(owner);
  await server.restore(backup);
  const intruder = await anonymous(server);
  await intruder.join(lost);
  await bring(owner, shut_outs);
  await refused(intruder.pull(), '403 removed');
});

test('a shut-out that the server has already changes nothing', async () => {
  const { owner, partner } = await family(server);
  await ok(owner.remove(partner));
  const { ended_at } = await signOutOthers(owner);
  await partner.join(owner);
  const cursor = await owner.cursor();
  await bring(partner, (await ok(owner.pull())).members[0].shut_outs);
  await ok(owner.call('POST', '/auth/sign-out-others', { before: ended_at }));
  await server.repeatFiled();
  assert.equal(await partner.cursor(), cursor);
});

for (const account of ['a new account', 'an account that was there']) {
  test(`a restore to before the lost phone had ${account} does not revive its secret`, async () => {
    const { partner: lost } = await family(server);
    const email = account === 'a new account' ? newEmail() : (await linked(server)).email;
    const { user_id, secret } = lost;
    const backup = await server.snapshot();
    await lost.signIn(email);
    await signOutOthers(await otherPhone(lost));

    await server.restore(backup);
    await server.repeatFiled();
    await refused(lost.pull(), '401 unauthorized');
    const again = phone(server).call('POST', '/auth/anonymous', { user_id, secret });
    await refused(again, '401 unauthorized');
  });
}

test('a deleted account leaves no shut-out in the database, and the file brings none back', async () => {
  const { owner, partner } = await family(server);
  await signOutOthers(owner);
  await ok(owner.remove(partner));
  await ok(owner.call('DELETE', '/account'));
  await server.repeatFiled();
  const subjects = (await server.snapshot()).shut_outs.map((row) => row.subject_id);
  assert.ok(![owner.user_id, owner.household_id].some((id) => subjects.includes(id)));
});
