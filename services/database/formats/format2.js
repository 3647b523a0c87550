// A restore brings the sessions that it adds up to date with these two, and narrows each with an AND.
export const DATE_LONG_SESSIONS = `
  UPDATE sessions SET is_long = 1, local_date = date(CAST(ended_at / 1000 AS INTEGER) + utc_offset * 60, 'unixepoch')
  WHERE state = 'saved' AND ended_at - started_at >= 1800000 AND EXISTS (
    SELECT 1 FROM samples WHERE session = key AND second >= 1799 AND flags & 1 AND coalesce(spo2, pr) IS NOT NULL)`;
export const NOTE_TRIED_PARAMETERS = `
  UPDATE sessions SET tried_parameters = (
    SELECT json_group_array(parameter) FROM summaries WHERE session = key AND parameter IN ('spo2', 'pr', 'rrp'))
  WHERE sync_attempts > 0`;

export const FORMAT_2 = `
  ALTER TABLE devices RENAME COLUMN reports_graded TO reports_rrp_or_pvi;

  -- A long session spans 30 minutes up to its last valid sample, and belongs to the date on which it ended.
  ALTER TABLE sessions ADD COLUMN is_long INTEGER NOT NULL DEFAULT 0;
  ${DATE_LONG_SESSIONS};

  DROP INDEX sessions_by_date;
  CREATE INDEX sessions_by_date ON sessions (profile_id, state, local_date, type, is_long);
  -- A trend reads one parameter, and so a fraction of the pages that the table would take.
  CREATE INDEX summaries_by_parameter ON summaries (parameter, session, avg, count);
  CREATE INDEX sessions_by_kind ON sessions (profile_id, state, type, is_long, started_at);

  CREATE TRIGGER session_moved AFTER UPDATE OF profile_id ON sessions WHEN new.state = 'saved' BEGIN
    UPDATE profiles SET session_count = session_count - 1 WHERE id = old.profile_id;
    UPDATE profiles SET session_count = session_count + 1 WHERE id = new.profile_id;
  END;

  -- The sensor report's events. One that is repeated is counted, up to last_at.
  CREATE TABLE link_events (
    key INTEGER PRIMARY KEY,
    at INTEGER NOT NULL,
    what TEXT NOT NULL,
    code TEXT NOT NULL,
    times INTEGER NOT NULL DEFAULT 1,
    last_at INTEGER
  );
  CREATE TRIGGER link_event_added AFTER INSERT ON link_events BEGIN
    DELETE FROM link_events WHERE key <= new.key - 500;
  END;

  -- Deleting a session takes its row at once. Its samples, and a deleted profile's sessions, go in steps.
  DROP TRIGGER samples_cascade;
  CREATE TABLE erasures (session INTEGER PRIMARY KEY);
  CREATE TRIGGER session_erased AFTER DELETE ON sessions BEGIN INSERT OR IGNORE INTO erasures VALUES (old.key); END;
  ALTER TABLE profiles ADD COLUMN is_erased INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE sessions ADD COLUMN is_damaged INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX sessions_damaged ON sessions (key) WHERE is_damaged;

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
  ALTER TABLE sessions ADD COLUMN partly_synced INTEGER NOT NULL DEFAULT 0;
  -- Those that it may hold: each is noted before it is written.
  ALTER TABLE sessions ADD COLUMN tried_parameters TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE sessions ADD COLUMN sync_version INTEGER NOT NULL DEFAULT 0;
  ${NOTE_TRIED_PARAMETERS};
  CREATE INDEX sessions_unsent ON sessions (profile_id, state, started_at, sync_state, partly_synced)
  WHERE sync_state != 'synced' OR partly_synced;

  -- There was one time of the last sync for all profiles. It is kept where only one of them can have made it.
  ALTER TABLE profiles ADD COLUMN last_sync TEXT;
  UPDATE profiles SET last_sync = (SELECT json FROM config WHERE name = 'lastSync')
  WHERE id = (SELECT iif(count(DISTINCT profile_id) = 1, min(profile_id), NULL) FROM sessions WHERE sync_state = 'synced');
  DELETE FROM config WHERE name = 'lastSync';

  -- Records that wait to be taken out of the health store. A row outlives its session and its profile.
  CREATE TABLE health_removals (
    session_id TEXT PRIMARY KEY,
    tried_parameters TEXT NOT NULL,
    last_write_at INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    cleared INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

  -- SQLite can leave a stale copy of a row that it moves between pages, but it wipes an overflow page that it frees.
  -- So a note comes after a page of padding.
  ALTER TABLE sessions ADD COLUMN note_padding BLOB;
  ALTER TABLE sessions RENAME COLUMN note TO old_note;
  ALTER TABLE sessions ADD COLUMN note TEXT;
  UPDATE sessions SET note_padding = zeroblob(4096), note = old_note WHERE old_note IS NOT NULL;
  ALTER TABLE sessions DROP COLUMN old_note;
  `;
