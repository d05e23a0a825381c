import { openConnection } from '../../support/sqlite';

/** The phone's one database file, which outlives a restart of the app. */
export const disk = { connection: null };

export const openDatabaseAsync = async () => (disk.connection ??= openConnection());
