/** What one request may carry. The app batches to stay below these; the server refuses past them. */
export const LIMITS = {
  // Of the other parents whose names go up with an uploaded log.
  authors: 20,
  compareRecords: 1000,
  pushRecords: 1000,
  // As many as a parent writes by hand at one go. More than this is bulk, and waits its turn.
  fewRecords: 20,
  pushBytes: 2 * 1024 * 1024,
  // The names, texts, lists and objects in a body.
  bodyParts: 100_000,
  bodyBytes: 16 * 1024,
  pageRecords: 1000,
  pageBytes: 1_000_000,
  unknownFields: 32,
  unknownCharacters: 4000,
  noteCharacters: 2000,
  medicineCharacters: 80,
  foodCharacters: 80,
  babyNameCharacters: 40,
  displayNameCharacters: 20,
  members: 2,
  children: 6,
};

/** Accepted values, in the metric units that are stored. */
export const RANGES = {
  amount_ml: { min: 0, max: 500 },
  left_ml: { min: 0, max: 500 },
  right_ml: { min: 0, max: 500 },
  amount_g: { min: 0, max: 1000 },
  temperature_c: { min: 30, max: 45 },
  left_seconds: { min: 0, max: 86_399 },
  right_seconds: { min: 0, max: 86_399 },
  height_cm: { min: 30, max: 130 },
  weight_kg: { min: 0.5, max: 30 },
  head_cm: { min: 25, max: 60 },
};

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** How long a deleted record, an earlier version, a merge or an import can be got back. */
export const RESTORABLE_DAYS = 30;

/** How far ahead of a phone's clock a time can be and still mean "now". */
export const FUTURE_ALLOWANCE_MS = 5 * MINUTE_MS;

/** A second tap within this time is the finger bouncing, in the app and on the widget. */
export const BOUNCE_MS = 400;
