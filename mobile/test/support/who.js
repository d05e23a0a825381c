import { existsSync, readFileSync } from 'node:fs';
import { WHO_FOLDER, WHO_JSON } from '../../../scripts/who/tables.js';

/** The tables that set-up made, or `null`. */
export const tables = existsSync(WHO_JSON) ? JSON.parse(readFileSync(WHO_JSON, 'utf8')) : null;

/** Test options, for a checkout that can have neither. */
export const needsTables = { skip: !tables && 'set-up could not get the WHO tables' };
export const needsFolder = { skip: !existsSync(WHO_FOLDER) && 'no folder at WHO_TABLES_DIR' };
