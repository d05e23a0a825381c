// This phone's last tap on a nursing timer: as the entry has it, and on the phone's own clock.
export default `
  ALTER TABLE logs ADD COLUMN timer_at TEXT;
  ALTER TABLE logs ADD COLUMN timer_tapped_at INTEGER`;
