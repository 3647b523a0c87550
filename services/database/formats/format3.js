// Format 3 is a file of its own, into which an older one is taken over. See docs/storage.md.
export const FORMAT_3 = `
  CREATE TABLE profiles (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    birth_year INTEGER,
    health_sync INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    limits_changed_at INTEGER NOT NULL DEFAULT 0,
    last_sync TEXT CHECK (last_sync ISNULL OR json_valid(last_sync)),
    -- Its name goes at once, so that one damaged bit cannot pass for this mark.
    is_being_deleted INTEGER NOT NULL DEFAULT 0 CHECK (NOT is_being_deleted OR name = '')
  );

  -- A backup's profile that the user has said is the same person as one here.
  CREATE TABLE profile_joins (
    other_id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE
  ) WITHOUT ROWID;

  CREATE TABLE thresholds (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    parameter TEXT NOT NULL,
    low REAL NOT NULL,
    high REAL NOT NULL,
    enabled INTEGER NOT NULL,
    PRIMARY KEY (profile_id, parameter),
    CHECK (low < high)
  ) WITHOUT ROWID;

  CREATE TABLE tags (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    PRIMARY KEY (profile_id, name)
  ) WITHOUT ROWID;

  -- How each profile last left Trends.
  CREATE TABLE trend_choices (
    profile_id TEXT PRIMARY KEY REFERENCES profiles (id) ON DELETE CASCADE,
    json TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(json)),
    tag TEXT
  ) WITHOUT ROWID;

  CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    model TEXT NOT NULL,
    name TEXT NOT NULL,
    last_connected_at INTEGER NOT NULL,
    firmware TEXT,
    reports_rrp_or_pvi INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE config (name TEXT PRIMARY KEY, json TEXT NOT NULL CHECK (json_valid(json))) WITHOUT ROWID;

  CREATE TABLE sessions (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    device_id TEXT NOT NULL,
    source TEXT,
    type TEXT NOT NULL CHECK (type IN ('spot', 'recovery')),
    kind TEXT NOT NULL CHECK (kind IN ('reading', 'night', 'workout', 'recovery')),
    is_kind_chosen INTEGER NOT NULL DEFAULT 0,
    changed_at INTEGER NOT NULL,

    -- All that was recorded.
    recorded_at INTEGER NOT NULL,
    recorded_offset INTEGER NOT NULL,
    recorded_seconds INTEGER NOT NULL,
    clock_changed_at INTEGER,
    offset_after_change INTEGER,

    -- The part that a trim keeps, and its figures.
    started_at INTEGER NOT NULL,
    utc_offset INTEGER NOT NULL,
    seconds INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    is_long INTEGER NOT NULL,
    sample_count INTEGER NOT NULL,
    valid_count INTEGER NOT NULL,
    spo2_min REAL, spo2_avg REAL, spo2_max REAL, spo2_count INTEGER NOT NULL,
    pr_min REAL, pr_avg REAL, pr_max REAL, pr_count INTEGER NOT NULL,
    pi_min REAL, pi_avg REAL, pi_max REAL, pi_count INTEGER NOT NULL,
    rrp_min REAL, rrp_avg REAL, rrp_max REAL, rrp_count INTEGER NOT NULL,
    pvi_min REAL, pvi_avg REAL, pvi_max REAL, pvi_count INTEGER NOT NULL,
    spo2_below TEXT NOT NULL,
    peak_pr INTEGER,
    pr60 INTEGER,
    pr_drop INTEGER,

    sync_state TEXT NOT NULL DEFAULT 'off' CHECK (sync_state IN ('pending', 'synced', 'failed', 'off')),
    sync_caveat TEXT CHECK (sync_caveat IN ('restored', 'outdated')),
    sync_attempts INTEGER NOT NULL DEFAULT 0,
    sync_version INTEGER NOT NULL DEFAULT 0,
    synced_parameters TEXT,
    partly_synced INTEGER NOT NULL DEFAULT 0,
    tried_parameters TEXT NOT NULL DEFAULT '[]'
  );
  CREATE INDEX sessions_by_start ON sessions (profile_id, started_at);
  CREATE INDEX sessions_by_kind ON sessions (profile_id, kind, started_at);
  CREATE INDEX sessions_by_date ON sessions (profile_id, local_date);
  CREATE INDEX sessions_for_trends ON sessions (
    profile_id, kind, local_date, started_at, spo2_avg, spo2_count, pr_avg, pr_count, pi_avg, pi_count,
    rrp_avg, rrp_count, pvi_avg, pvi_count, spo2_min, pr_drop, spo2_below
  );
  CREATE INDEX sessions_tests ON sessions (kind) WHERE type = 'recovery';
  CREATE INDEX sessions_waiting ON sessions (sync_attempts) WHERE sync_state IN ('pending', 'failed');
  CREATE INDEX sessions_unsent ON sessions (profile_id, started_at, sync_state)
  WHERE sync_state != 'synced' OR partly_synced OR sync_caveat IS NOT NULL;

  CREATE TABLE pieces (
    session INTEGER NOT NULL REFERENCES sessions ON DELETE CASCADE,
    position INTEGER NOT NULL,
    checksum BLOB NOT NULL,
    bytes BLOB NOT NULL,
    PRIMARY KEY (session, position)
  );

  CREATE TABLE notes (session INTEGER PRIMARY KEY REFERENCES sessions ON DELETE CASCADE, note TEXT NOT NULL);

  CREATE TABLE session_tags (
    session INTEGER NOT NULL REFERENCES sessions ON DELETE CASCADE,
    tag TEXT NOT NULL,
    PRIMARY KEY (session, tag)
  ) WITHOUT ROWID;
  CREATE INDEX session_tags_by_tag ON session_tags (tag);

  -- A session that is not saved yet.
  CREATE TABLE recordings (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    device_id TEXT NOT NULL,
    type TEXT NOT NULL,
    is_minute INTEGER NOT NULL DEFAULT 0,
    started_at INTEGER NOT NULL,
    utc_offset INTEGER NOT NULL
  );
  -- What arrived for it, as rules/samples/arrivalRows.js describes.
  CREATE TABLE readings (
    recording INTEGER NOT NULL REFERENCES recordings ON DELETE CASCADE,
    number INTEGER NOT NULL,
    at INTEGER, flags INTEGER, spo2 INTEGER, pr INTEGER, pi INTEGER, rrp INTEGER, pvi INTEGER,
    checksum INTEGER,
    PRIMARY KEY (recording, number)
  ) WITHOUT ROWID;

  -- Records that wait to be taken out of the health store. A row outlives its session and its profile.
  CREATE TABLE health_removals (
    session_id TEXT PRIMARY KEY,
    tried_parameters TEXT NOT NULL CHECK (json_valid(tried_parameters)),
    last_write_at INTEGER NOT NULL,
    is_whole INTEGER NOT NULL DEFAULT 1,
    called_at INTEGER,
    attempts INTEGER NOT NULL DEFAULT 0,
    cleared INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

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
  `;
