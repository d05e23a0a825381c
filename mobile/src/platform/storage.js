import { openDatabaseAsync } from 'expo-sqlite';

export const connectToLog = () => openDatabaseAsync('baby-log.db');
