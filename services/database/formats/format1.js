// Released, so never edited.
export const FORMAT_1 = `
  CREATE TABLE profiles (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    birth_year INTEGER,
    health_sync INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    session_count INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE thresholds (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    parameter TEXT NOT NULL,
    low REAL NOT NULL,
    high REAL NOT NULL,
    enabled INTEGER NOT NULL,
    PRIMARY KEY (profile_id, parameter),
    CHECK (low < high)
  ) WITHOUT ROWID;

  CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    model TEXT NOT NULL,
    name TEXT NOT NULL,
    last_connected_at INTEGER NOT NULL,
    firmware TEXT,
    reports_graded INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE config (name TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE sessions (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    device_id TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('spot', 'recovery')),
    state TEXT NOT NULL DEFAULT 'recording' CHECK (state IN ('recording', 'saved')),
    started_at INTEGER NOT NULL,
    utc_offset INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    ended_at INTEGER,
    sample_count INTEGER,
    note TEXT,
    sync_state TEXT NOT NULL DEFAULT 'off' CHECK (sync_state IN ('pending', 'synced', 'failed', 'off')),
    sync_attempts INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX sessions_by_start ON sessions (profile_id, state, started_at);
  CREATE INDEX sessions_by_date ON sessions (profile_id, state, local_date, type);
  CREATE INDEX sessions_unfinished ON sessions (key) WHERE state = 'recording';
  CREATE INDEX sessions_waiting ON sessions (sync_attempts) WHERE sync_state IN ('pending', 'failed');

  CREATE TRIGGER session_saved AFTER UPDATE OF state ON sessions WHEN old.state = 'recording' AND new.state = 'saved'
  BEGIN UPDATE profiles SET session_count = session_count + 1 WHERE id = new.profile_id; END;
  CREATE TRIGGER session_deleted AFTER DELETE ON sessions WHEN old.state = 'saved'
  BEGIN UPDATE profiles SET session_count = session_count - 1 WHERE id = old.profile_id; END;

  CREATE TABLE samples (
    session INTEGER NOT NULL,
    second INTEGER NOT NULL,
    spo2 INTEGER,
    pr INTEGER,
    pi INTEGER,
    rrp INTEGER,
    pvi INTEGER,
    flags INTEGER NOT NULL,
    PRIMARY KEY (session, second)
  ) WITHOUT ROWID;
  -- This cascade is a trigger because a foreign key, which looks up the session for each sample, is far slower.
  CREATE TRIGGER samples_cascade AFTER DELETE ON sessions BEGIN DELETE FROM samples WHERE session = old.key; END;

  CREATE TABLE summaries (
    session INTEGER NOT NULL REFERENCES sessions ON DELETE CASCADE,
    parameter TEXT NOT NULL,
    min REAL NOT NULL,
    avg REAL NOT NULL,
    max REAL NOT NULL,
    count INTEGER NOT NULL,
    PRIMARY KEY (session, parameter)
  ) WITHOUT ROWID;

  CREATE TABLE overviews (session INTEGER PRIMARY KEY REFERENCES sessions ON DELETE CASCADE, json TEXT NOT NULL);

  CREATE TABLE recoveries (
    session INTEGER PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    peak_pr INTEGER NOT NULL,
    pr60 INTEGER NOT NULL,
    pr_drop INTEGER NOT NULL
  );
  `;
