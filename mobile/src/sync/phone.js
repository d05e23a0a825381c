import { createClient } from '../api/client.js';
import { createSession } from '../api/session.js';
import { openDatabase } from '../db/database.js';
import { ensurePhone } from '../db/logs.js';
import { readOverview } from '../db/overview.js';
import { clearingSteps } from './account/clearing.js';
import { emailSteps } from './account/email.js';
import { joiningSteps } from './account/joining.js';
import { phonesSteps } from './account/phones.js';
import { questionSteps } from './account/question.js';
import { setAsideSteps } from './account/setAside.js';
import { sharingSteps } from './account/sharing.js';
import { exchange } from './exchange.js';
import { createScheduler } from './scheduler.js';
import { createStatus } from './status.js';
import { createWidgetToken } from './widgetToken.js';

/**
 * Opens everything below the interface, without touching the network. It rejects, and leaves the
 * file as it is, with a `NewerDatabaseError` or with SQLite's own error.
 *
 * - `db`: see db/database.js. Account steps tell its listeners too, as 'sync'.
 * - `sync`: see scheduler.js. Call `start()` once open; that also finishes an interrupted join.
 * - `account`: the steps in account/, each failing with an error whose `code` is a key under
 *   `errors`. Any that needs the server can fail with `offline`, `server_error` or `signed_out`.
 *   What they leave behind is read with `readOverview`, from db/overview.js.
 * - `overview`: that, as of now.
 * - `keepWidgetToken`: see widgetToken.js.
 *
 * @param {object} options
 * @param {object} options.connection An open expo-sqlite database.
 * @param {{ get, set, remove }} options.secrets The keychain: text by key, asynchronously.
 * @param {() => string | Promise<string>} options.randomSecret 16 or more secure random characters.
 * @param {string} options.serverUrl
 * @param {import('./notifiers.js').Notifier[]} [options.notifiers] Beside the built-in long poll.
 * @param {() => number} [options.now] The device's clock, in milliseconds.
 * @param {Function} [options.adapter] An axios adapter, in place of the platform's.
 * @param {number} [options.timeoutMs] How long a plain request may take.
 */
export async function openPhone({
  connection,
  secrets,
  randomSecret,
  notifiers = [],
  now = () => Date.now(),
  ...http
}) {
  const db = await openDatabase(connection);
  // Made at the first request, since a launch would otherwise wait for axios to load.
  let client;
  const send = (...request) => (client ??= createClient(http))(...request);
  const session = createSession({ send, secrets, randomSecret });

  let overview = await db.read(readOverview);
  if (!overview) {
    // On iOS the keychain outlives a reinstall.
    await session.forgetAll();
    await db.write(ensurePhone, null);
    overview = await db.read(readOverview);
  }

  const parts = { db, session, now, status: createStatus(overview.contact) };
  const { sync, exclusive } = createScheduler(parts, notifiers);
  const context = { ...parts, exclusive, call: session.call, syncFully: () => exchange(parts) };
  const steps = [
    emailSteps,
    joiningSteps,
    questionSteps,
    setAsideSteps,
    sharingSteps,
    phonesSteps,
    clearingSteps,
  ];
  const account = Object.assign({}, ...steps.map((group) => group(context)));
  return { db, sync, account, overview, keepWidgetToken: createWidgetToken(parts) };
}
