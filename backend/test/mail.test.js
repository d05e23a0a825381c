import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailServer } from './support/mail.js';
import { linked, newEmail, ok, phone, refused } from './support/parents.js';
import { until } from './support/processes.js';
import { testServer } from './support/setup.js';

/** The backend, sending through a real mail server. */
async function withMailServer(t, { MAIL_FROM = 'log@example.com' } = {}) {
  const post = Object.assign(await startMailServer(t), { log: '' });
  const env = { SMTP_URL: post.smtpUrl, MAIL_FROM };
  const logStream = { write: (line) => (post.log += line) };
  const { url, app } = await testServer({ env, logStream, realLimits: true }, t);
  return Object.assign(post, { url, app });
}

for (const [language, words, sender] of [
  ['en', /within 10 minutes/, 'Baby Log'],
  ['ko', /10분 안에/, '베이비로그'],
  ['fr', /within 10 minutes/, 'Baby Log'],
]) {
  test(`a code asked for in "${language}" arrives by mail and signs in`, async (t) => {
    const server = await withMailServer(t);
    const [parent, email] = [phone(server), newEmail()];
    await ok(parent.askForCode(email, language));

    const [{ from, to, subject, text }] = server.inbox;
    assert.deepEqual(from.value, [{ name: sender, address: 'log@example.com' }]);
    assert.equal(to.text, email);
    assert.match(text, words);
    assert.ok(subject.includes(server.codeFor()));
    assert.doesNotMatch(subject + text, language === 'ko' ? /[a-z]/i : /[가-힣]/);
    await ok(parent.verify(email, server.codeFor()));
  });
}

test('a name in MAIL_FROM stays, in any language', async (t) => {
  const server = await withMailServer(t, { MAIL_FROM: '"Kim, Lee" <log@example.com>' });
  await ok(phone(server).askForCode(newEmail(), 'ko'));
  assert.deepEqual(server.inbox[0].from.value, [{ name: 'Kim, Lee', address: 'log@example.com' }]);
});

test('a code works although the mail server has yet to say that it took the mail', async (t) => {
  const server = await withMailServer(t);
  const [parent, email] = [phone(server), newEmail()];
  let release;
  server.held = new Promise((resolve) => (release = resolve));
  server.app.context.config.mailWaitMs = 1;

  await ok(parent.askForCode(email));
  await until(() => server.inbox.length > 0);
  await ok(parent.verify(email, server.codeFor()).finally(release));
});

test('a known and an unknown address get the same answer', async (t) => {
  const server = await withMailServer(t);
  for (const email of [(await linked(server)).email, newEmail()]) {
    const { status, body } = await phone(server).askForCode(email);
    assert.deepEqual([status, body], [204, undefined]);
  }
});

test('a mail failure is reported without the code, and costs neither a send nor the earlier code', async (t) => {
  const server = await withMailServer(t);
  const [parent, email] = [phone(server), newEmail()];
  await ok(parent.askForCode(email));
  const earlier = server.codeFor();

  server.isRefusing = true;
  for (let send = 0; send < 6; send++) {
    const { body } = await refused(parent.askForCode(email), '502 mail_failed');
    assert.deepEqual(body, { error: 'mail_failed' });
  }
  const { reason } = JSON.parse(server.log.split('\n')[0]);
  assert.match(reason, /No "… is your Baby Log code" for …$/);

  await server.stop();
  await refused(parent.askForCode(email), '502 mail_failed');
  await ok(parent.verify(email, earlier));
});
