export default `
  ALTER TABLE entries ADD COLUMN left_seconds INTEGER;
  ALTER TABLE entries ADD COLUMN right_seconds INTEGER;
  ALTER TABLE entries ADD COLUMN timer TEXT;
  ALTER TABLE entries ADD COLUMN timer_at TEXT;
  ALTER TABLE entries ADD COLUMN milk TEXT;
  ALTER TABLE entries ADD COLUMN amount_g REAL;
  ALTER TABLE entries ADD COLUMN medicine_name TEXT;
  ALTER TABLE entries ADD COLUMN dose TEXT;
  ALTER TABLE entries ADD COLUMN temperature_c REAL`;
