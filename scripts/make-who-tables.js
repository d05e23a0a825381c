// Makes mobile/assets/who/tables.json. Without the tables it goes on, unless RELEASE is set.
import { makeWhoTables, WHO_FOLDER, WHO_JSON, WHO_URL } from './who/tables.js';

const problem = await makeWhoTables({
  folder: WHO_FOLDER,
  url: process.env.WHO_TABLES_URL ?? WHO_URL,
  target: WHO_JSON,
});
if (problem) console.error(problem);
if (problem && process.env.RELEASE) process.exit(1);

// Tells a Metro that this process starts not to try again.
process.env.WHO_TABLES_TRIED = '1';
