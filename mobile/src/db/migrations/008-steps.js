export default `
  ALTER TABLE entries ADD COLUMN steps TEXT;
  ALTER TABLE entries ADD COLUMN origin TEXT;
  ALTER TABLE entries ADD COLUMN author_name TEXT;
  ALTER TABLE entries ADD COLUMN ender_name TEXT;
  ALTER TABLE entries ADD COLUMN moved_from TEXT;
  ALTER TABLE measurements ADD COLUMN steps TEXT;
  ALTER TABLE measurements ADD COLUMN origin TEXT;
  ALTER TABLE measurements ADD COLUMN author_name TEXT`;
