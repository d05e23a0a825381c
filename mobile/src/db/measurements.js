import { CURRENT_LOG, selectRecords } from './rows.js';

/**
 * The current log's measurements, newest first. Of two on one date, the one added last leads: an id
 * starts with the time, and no edit changes it.
 */
export const readMeasurements = (sql) =>
  selectRecords(
    sql,
    `SELECT * FROM measurements WHERE log_id = ${CURRENT_LOG} AND deleted = 0
     ORDER BY measured_on DESC, id DESC`,
  );
