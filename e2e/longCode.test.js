import assert from 'node:assert/strict';
import test from 'node:test';
import { ok, phone } from '../backend/test/support/parents.js';
import { byId, openApp, sees, serve, tap } from './support/app.js';
import { homeEntries, ownerOverHttp } from './support/sharing.js';

test("after a stranger's guesses at her email, a parent signs in with a longer code", async (t) => {
  const server = await serve(t, { realLimits: true });
  const [{ email }, stranger] = [await ownerOverHttp(server), phone(server)];
  for (let guess = 0; guess < 10; guess++) {
    if (guess % 5 === 0) await ok(stranger.askForCode(email));
    await stranger.verify(email, 'wrong');
  }

  const mum = await openApp(t, server);
  await tap(mum, 'have-log');
  await byId(mum, 'email-address').fill(email);
  await tap(mum, 'email-send');
  await sees(mum, '10-digit code');
  await sees(mum, 'Wrong codes were tried for this email');

  // The sixth digit sends nothing, and so costs no try.
  const code = server.codeFor(email);
  await byId(mum, 'email-code').pressSequentially(code.slice(0, 9));
  assert.equal(await byId(mum, 'email-code').inputValue(), code.slice(0, 9));
  await byId(mum, 'email-code').press(code[9]);
  await tap(mum, 'who-holder');
  await homeEntries(mum, 1);
});
