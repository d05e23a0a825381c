import * as firstRelease from './001-first-release.js';
import * as unattendedServer from './002-unattended-server.js';
import * as latestAndMarks from './003-latest-and-marks.js';
import * as widgetTokens from './004-widget-tokens.js';
import * as phonesAndProfiles from './005-phones-and-profiles.js';
import * as shuttingOut from './006-shutting-out.js';
import * as childrenAndChecksums from './007-children-and-checksums.js';

/** Applied in order, in a transaction, at start. Once released, a migration is never edited. */
export const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-unattended-server': unattendedServer,
  '003-latest-and-marks': latestAndMarks,
  '004-widget-tokens': widgetTokens,
  '005-phones-and-profiles': phonesAndProfiles,
  '006-shutting-out': shuttingOut,
  '007-children-and-checksums': childrenAndChecksums,
};
