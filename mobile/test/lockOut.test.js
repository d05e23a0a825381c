import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LONG_EMAIL_CODE_LENGTH } from '@baby-log/core';
import { ok, phone } from '../../backend/test/support/parents.js';
import { MUM, openWorld } from './support/family.js';

test('a parent who has run out of tries still joins by the link', async (t) => {
  const world = await openWorld(t, { realLimits: true });
  const [mum, dad] = [await world.linked('Mum', MUM, 2), await world.solo('Dad')];
  const { code, key } = await mum.account.createInvite();
  for (let tries = 0; tries < 10; tries += 1) {
    await assert.rejects(dad.account.previewInvite('222222'), { code: 'code_not_valid' });
  }
  const refusal = await dad.account.previewInvite(code).catch((error) => error);
  assert.equal(refusal.code, 'too_many_tries');
  assert.ok(refusal.retryAfterMs > 0);

  await dad.account.previewInvite(code, { key });
  await dad.account.join(code, { key });
  assert.equal((await dad.log()).householdId, (await mum.log()).householdId);
});

test("a stranger's guesses at her email never keep a parent from signing in", async (t) => {
  const world = await openWorld(t, { realLimits: true });
  const [mum, stranger] = [await world.solo('Mum'), phone(world.server)];
  const mailed = () => world.server.codeFor(MUM);
  await mum.account.startEmail(MUM, 'en');
  const short = mailed();
  assert.equal((await stranger.verify(MUM, short)).body.error, 'code_expired');
  for (let tries = 0; tries < 10; tries += 1) {
    if (tries % 5 === 0) await ok(stranger.askForCode(MUM));
    await stranger.verify(MUM, 'wrong');
  }

  await assert.rejects(mum.account.verifyEmail(MUM, short), { code: 'code_expired' });
  assert.equal(await mum.account.startEmail(MUM, 'en'), LONG_EMAIL_CODE_LENGTH);
  assert.equal(await mum.account.verifyEmail(MUM, mailed()), 'linked');
});
