import { openDatabaseAsync } from 'expo-sqlite';

/** A phone's SQLite has no worker to start. */
export function connectAhead() {}

export const connectToLog = () => openDatabaseAsync('baby-log.db');
