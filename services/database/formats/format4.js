export const FORMAT_4 = `
  ALTER TABLE profiles DROP COLUMN limits_changed_at;
  ALTER TABLE sessions DROP COLUMN changed_at;

  -- When a session was imported on this phone, and whether undoing its profile's last import takes it away.
  ALTER TABLE sessions ADD COLUMN imported_at INTEGER;
  ALTER TABLE sessions ADD COLUMN in_last_import INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX sessions_imported ON sessions (profile_id, imported_at) WHERE imported_at NOT NULL;
  CREATE INDEX sessions_last_import ON sessions (profile_id) WHERE in_last_import;
  `;
