export const FORMAT_4 = `
  ALTER TABLE profiles DROP COLUMN limits_changed_at;
  ALTER TABLE sessions DROP COLUMN changed_at;
  ALTER TABLE trend_choices DROP COLUMN tag;

  -- When a session was imported on this phone, and whether undoing its profile's last import takes it away.
  ALTER TABLE sessions ADD COLUMN imported_at INTEGER;
  ALTER TABLE sessions ADD COLUMN in_last_import INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX sessions_imported ON sessions (profile_id, imported_at) WHERE imported_at NOT NULL;
  CREATE INDEX sessions_last_import ON sessions (profile_id) WHERE in_last_import;

  ALTER TABLE recordings RENAME COLUMN is_minute TO is_timed;
  -- A timed reading goes on for PVI if its sensor had shown one, also when it is taken up after a kill.
  ALTER TABLE recordings ADD COLUMN expects_pvi INTEGER NOT NULL DEFAULT 0;
  `;
