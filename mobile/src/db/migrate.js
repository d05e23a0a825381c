import firstRelease from './migrations/001-first-release.js';
import entryDetails from './migrations/002-entry-details.js';
import combiningAndSearch from './migrations/003-combining-and-search.js';
import otherVersions from './migrations/004-other-versions.js';
import mergesAndProfiles from './migrations/005-merges-and-profiles.js';
import furtherDetails from './migrations/006-further-details.js';
import earlierVersions from './migrations/007-earlier-versions.js';
import steps from './migrations/008-steps.js';
import access from './migrations/009-access.js';
import pullingChildren from './migrations/010-pulling-children.js';
import sendingAndFinding from './migrations/011-sending-and-finding.js';
import timerClock from './migrations/012-timer-clock.js';
import children from './migrations/013-children.js';

const MIGRATIONS = [
  firstRelease,
  entryDetails,
  combiningAndSearch,
  otherVersions,
  mergesAndProfiles,
  furtherDetails,
  earlierVersions,
  steps,
  access,
  pullingChildren,
  sendingAndFinding,
  timerClock,
  children,
];

// In a browser each page read or written is a slow call to the file system, so pages are large, and
// a long log's indexes (16 MB) stay in memory. The page size must be set before WAL fixes it.
const SETTINGS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16000;
  PRAGMA temp_store = MEMORY`;

export class NewerDatabaseError extends Error {
  name = 'NewerDatabaseError';
}

/** Brings the file to today's format, one transaction a step. A newer file is left untouched. */
export async function migrate(connection, transact) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database format ${version}`);

  await connection.execAsync(SETTINGS);
  for (let step = version; step < MIGRATIONS.length; step += 1) {
    await transact(() =>
      connection.execAsync(`${MIGRATIONS[step]}; PRAGMA user_version = ${step + 1}`),
    );
  }
}
