/** Drops the counters and email codes whose time is over. */
export async function deleteExpired(db, now) {
  for (const table of ['tries', 'email_codes'])
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
}
