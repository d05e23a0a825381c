import { readHome } from '../db/home';
import { dayOf } from '../domain/calendar';

let ahead;

/** What `readHomeAhead` found, until the next write. */
export const homeAhead = () => ahead;

/** Reads Home before any screen is drawn, so that a launch draws it once, with its rows. */
export async function readHomeAhead({ db }) {
  ahead = await db.read((sql) => readHome(sql, dayOf(Date.now()))).catch(console.error);
  const unsubscribe = db.subscribe(() => {
    ahead = undefined;
    unsubscribe();
  });
}
