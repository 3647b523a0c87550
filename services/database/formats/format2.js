export const FORMAT_2 = `
  ALTER TABLE devices RENAME COLUMN reports_graded TO reports_rrp_or_pvi;

  -- A long session spans 30 minutes up to its last valid sample, and belongs to the date on which it ended.
  ALTER TABLE sessions ADD COLUMN is_long INTEGER NOT NULL DEFAULT 0;
  UPDATE sessions SET is_long = 1, local_date = date(CAST(ended_at / 1000 AS INTEGER) + utc_offset * 60, 'unixepoch')
  WHERE state = 'saved' AND ended_at - started_at >= 1800000 AND EXISTS (
    SELECT 1 FROM samples WHERE session = key AND second >= 1799 AND flags & 1 AND coalesce(spo2, pr) IS NOT NULL);

  DROP INDEX sessions_by_date;
  CREATE INDEX sessions_by_date ON sessions (profile_id, state, local_date, type, is_long);
  CREATE INDEX sessions_by_kind ON sessions (profile_id, state, type, is_long, started_at);

  CREATE TRIGGER session_moved AFTER UPDATE OF profile_id ON sessions WHEN new.state = 'saved' BEGIN
    UPDATE profiles SET session_count = session_count - 1 WHERE id = old.profile_id;
    UPDATE profiles SET session_count = session_count + 1 WHERE id = new.profile_id;
  END;

  -- A profile's own tags. The standard ones are not stored.
  CREATE TABLE tags (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    PRIMARY KEY (profile_id, name)
  ) WITHOUT ROWID;
  CREATE TABLE session_tags (
    session INTEGER NOT NULL REFERENCES sessions ON DELETE CASCADE,
    tag TEXT NOT NULL,
    PRIMARY KEY (session, tag)
  ) WITHOUT ROWID;
  CREATE INDEX session_tags_by_tag ON session_tags (tag);

  -- The keys of the averages that the health store holds, as a JSON array. Null where that is not known.
  ALTER TABLE sessions ADD COLUMN synced_parameters TEXT;
  ALTER TABLE sessions ADD COLUMN sync_version INTEGER NOT NULL DEFAULT 0;
  -- Records that wait to be taken out of the health store. A row outlives its session and its profile.
  CREATE TABLE health_removals (session_id TEXT PRIMARY KEY, attempts INTEGER NOT NULL DEFAULT 0) WITHOUT ROWID;
  `;
