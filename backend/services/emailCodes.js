import { EMAIL_CODE_LENGTH, MINUTE_MS } from '#core';
import { deleteEmailCode, saveEmailCode, tryEmailCode } from '../models/emailCodes.js';
import { Refusal } from '../refusal.js';
import { keyedHash, randomCode } from './secrets.js';
import { limitGuesses, networkOf, refundTries, spendTries } from './tries.js';

const CODE_MINUTES = 10;
const TRIES_A_CODE = 5;

/** Never looks at accounts, so it cannot tell anyone whether an address has one. */
export async function sendEmailCode(context, address, { email, language }) {
  const { config, db, mailer, now, log } = context;
  const mails = ['mailsToEmail', email];
  const budgets = [mails, ['mailsFromNetwork', networkOf(address)]];
  await db.transaction().execute((trx) => spendTries(context, trx, budgets));

  const code = randomCode('0123456789', EMAIL_CODE_LENGTH);
  try {
    await mailer.sendCode({ email, code, language, minutes: CODE_MINUTES });
  } catch (error) {
    // A mail server's answer can quote the recipient or the subject.
    log.error(
      { reason: error.message.replaceAll(email, '…').replaceAll(code, '…') },
      'Mail failed',
    );
    await refundTries(context, db, [mails]);
    throw new Refusal('mail_failed');
  }
  // Stored last, so that a failed resend leaves the earlier code good.
  await saveEmailCode(db, {
    email_hash: keyedHash(config, email),
    code_hash: keyedHash(config, email, code),
    tries_left: TRIES_A_CODE,
    expires_at: now() + CODE_MINUTES * MINUTE_MS,
  });
}

/** Runs `work` in the transaction that spends the code. If it throws, the code stays good. */
export function withEmailCode(context, address, { email, code }, work) {
  const { config, now } = context;
  const emailHash = keyedHash(config, email);
  // Each email that is guessed at leaves a counter, so one network may not name any number of them.
  const budgets = [
    ['emailGuesses', email],
    ['emailGuessesFromNetwork', networkOf(address)],
  ];
  return limitGuesses(context, budgets, async (trx) => {
    const live = await tryEmailCode(trx, emailHash, now());
    if (!live) return new Refusal('code_expired');
    if (live.code_hash !== keyedHash(config, email, code)) return new Refusal('code_wrong');
    await deleteEmailCode(trx, emailHash);
    return work(trx);
  });
}
