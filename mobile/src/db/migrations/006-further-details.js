export default `
  ALTER TABLE entries ADD COLUMN at_breast INTEGER;
  ALTER TABLE entries ADD COLUMN food TEXT;
  ALTER TABLE entries ADD COLUMN left_ml REAL;
  ALTER TABLE entries ADD COLUMN right_ml REAL;
  ALTER TABLE babies ADD COLUMN due_date TEXT`;
