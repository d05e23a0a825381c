import { OF_CHILD, selectRecords } from './rows.js';

/**
 * The child's measurements, newest first. Of two on one date, the one added last leads: an id
 * starts with the time, and no edit changes it.
 */
export const readMeasurements = (sql) =>
  selectRecords(
    sql,
    `SELECT * FROM measurements WHERE ${OF_CHILD} AND deleted = 0
     ORDER BY measured_on DESC, id DESC`,
  );
