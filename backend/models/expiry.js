import { DAY_MS } from '#core';

/** Drops the rows whose time is over, and the accounts that came to nothing. */
export async function deleteExpired(db, now) {
  for (const table of ['tries', 'email_codes', 'deletions'])
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  // Such an account holds nothing, and its phone registers the same id again when it needs to.
  await db
    .deleteFrom('users')
    .where('email', 'is', null)
    .where('household_id', 'is', null)
    .where('created_at', '<=', now - DAY_MS)
    .execute();
}
