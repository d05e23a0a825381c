import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { LIMITS } from '@baby-log/core';
import { largestPush } from '../backend/test/support/heavy.js';
import { startMailServer } from '../backend/test/support/mail.js';
import { documented } from '../backend/test/support/manual.js';
import {
  anonymous,
  entry,
  idsOf,
  ok,
  refused,
  soloOwner,
} from '../backend/test/support/parents.js';
import { testDatabase } from '../backend/test/support/setup.js';
import { startNginx } from './support/nginx.js';

test("the manual's production set-up works through nginx, over HTTPS", async (t) => {
  const [{ start }, post] = [await testDatabase(t), await startMailServer(t)];
  const settings = { ...parseEnv(documented('HTTPS')), SMTP_URL: post.smtpUrl };
  const backend = await start({ ...settings, INVITE_GUESSES_PER_HOUR: '100' });
  const proxyFrom = await startNginx(t, backend.url);
  const from = (address) => ({ ...proxyFrom(address), codeFor: post.codeFor });

  // A long poll that nothing ends lasts its whole 25 s, beside all that follows.
  const idler = await soloOwner(from('127.0.0.1'));
  const idle = idler.wait({ since: await idler.cursor() });

  const [mum, dad] = [await soloOwner(from('127.0.0.2')), await anonymous(from('127.0.0.3'))];
  const { code, key, link } = await ok(mum.invite());
  assert.equal(link, `https://log.example.com/join/${code}?key=${key}`);

  // Each caller is counted by the address that the proxy saw, whatever they claim.
  for (let guess = 0; guess <= 10; guess++) {
    const stranger = await anonymous(from('127.0.0.4'));
    stranger.headers = { 'x-forwarded-for': `203.0.113.${guess}` };
    await refused(
      stranger.redeem('AAAAAA'),
      guess < 10 ? '404 code_not_valid' : '429 too_many_tries',
    );
  }
  await ok(dad.redeem(code));

  const [waiting, feed] = [dad.wait({ since: await dad.cursor() }), entry()];
  await ok(mum.push({ entries: [feed] }));
  assert.deepEqual(idsOf((await ok(waiting)).entries), [feed.id]);

  await ok(mum.push({ entries: largestPush() }));
  assert.equal((await dad.pullEntries()).length, 1 + LIMITS.pushRecords);

  assert.deepEqual((await ok(idle)).entries, []);
  assert.equal(backend.output.stderr, '');
});
