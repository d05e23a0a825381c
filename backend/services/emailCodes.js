import { EMAIL_CODE_LENGTH, LONG_EMAIL_CODE_LENGTH, MINUTE_MS } from '#core';
import {
  deleteEmailCode,
  findEmailCode,
  saveEmailCode,
  tryEmailCode,
} from '../models/emailCodes.js';
import { Refusal } from '../refusal.js';
import { keyedHash, randomCode } from './secrets.js';
import { isUsedUp, limitGuesses, networkOf, refundTries, spendTries } from './tries.js';

const CODE_MINUTES = 10;
const TRIES_A_CODE = 5;

// A phone that gives its secret gets a code of its own, whose tries nobody else can use up.
const ownersOf = (email, secret) => (secret ? [email, secret] : [email]);

// Short codes can be guessed at only so often. Past that a phone gets a long one, and is not kept out.
const shortGuesses = (email) => ['emailGuesses', email];

/** Never looks at accounts, so it cannot tell anyone whether an address has one. */
export async function sendEmailCode(context, address, { email, language, secret, long_code }) {
  const { config, db, mailer, now } = context;
  if (secret && !long_code && (await isUsedUp(context, shortGuesses(email))))
    throw new Refusal('long_code_needed');

  const [owners, network] = [ownersOf(email, secret), networkOf(address)];
  const email_hash = keyedHash(config, ...owners);
  const code = randomCode('0123456789', long_code ? LONG_EMAIL_CODE_LENGTH : EMAIL_CODE_LENGTH);
  const mails = [
    ['mailsToEmailFromPhone', owners],
    ['mailsToEmailFromNetwork', [email, network]],
    ['mailsToEmail', email],
  ];
  // Stored first, since a slow mail server can deliver a mail long before it says so.
  const earlier = await db.transaction().execute(async (trx) => {
    await spendTries(context, trx, [...mails, ['mailsFromNetwork', network]]);
    const replaced = await findEmailCode(trx, email_hash, now());
    await saveEmailCode(trx, {
      email_hash,
      code_hash: keyedHash(config, ...owners, code),
      tries_left: TRIES_A_CODE,
      expires_at: now() + CODE_MINUTES * MINUTE_MS,
    });
    return replaced;
  });

  try {
    await mailer.sendCode({ email, code, language, minutes: CODE_MINUTES });
  } catch {
    // The mailer has logged why. A failed resend costs neither a mail nor the earlier code.
    await (earlier ? saveEmailCode(db, earlier) : deleteEmailCode(db, email_hash));
    await refundTries(context, db, mails);
    throw new Refusal('mail_failed');
  }
}

/** The owners of the live code that a phone may try: its own, or else one that is tied to none. */
async function findOwners({ config, db, now }, email, secret) {
  for (const owners of [ownersOf(email, secret), ownersOf(email)])
    if (await findEmailCode(db, keyedHash(config, ...owners), now())) return owners;
  return undefined;
}

/** Runs `work` in the transaction that spends the code. If it throws, the code stays good. */
export async function withEmailCode(context, { email, code, secret }, work) {
  const { config, now } = context;
  const owners = await findOwners(context, email, secret);
  const budgets = code.length === LONG_EMAIL_CODE_LENGTH ? [] : [shortGuesses(email)];
  // With no code to guess at, a wrong try learns nothing, and counts against nobody.
  if (!owners) throw new Refusal('code_expired');

  const emailHash = keyedHash(config, ...owners);
  return limitGuesses(context, budgets, async (trx) => {
    const live = await tryEmailCode(trx, emailHash, now());
    if (!live) throw new Refusal('code_expired');
    if (live.code_hash !== keyedHash(config, ...owners, code)) return new Refusal('code_wrong');
    await deleteEmailCode(trx, emailHash);
    return work(trx);
  }).catch((error) => {
    // This phone need not wait: the next code that it asks for is a long one.
    throw secret && error.status === 429 ? new Refusal('code_expired') : error;
  });
}
