export const INITIAL_SCHEMA: readonly string[] = [
  `CREATE TABLE child (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 20),
    avatar_id INTEGER NOT NULL CHECK (avatar_id BETWEEN 1 AND 12),
    stars INTEGER NOT NULL DEFAULT 0 CHECK (stars >= 0),
    daily_limit_min INTEGER
      CHECK (daily_limit_min BETWEEN 5 AND 120 AND daily_limit_min % 5 = 0),
    created_at TEXT NOT NULL
  )`,
  `CREATE TABLE daily_usage (
    child_id TEXT NOT NULL REFERENCES child (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date GLOB '????-??-??'),
    used_sec INTEGER NOT NULL DEFAULT 0 CHECK (used_sec >= 0),
    bonus_min INTEGER NOT NULL DEFAULT 0 CHECK (bonus_min >= 0),
    PRIMARY KEY (child_id, date)
  )`,
  'CREATE INDEX daily_usage_by_date ON daily_usage (date)',
  `CREATE TABLE round_result (
    id TEXT NOT NULL PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES child (id) ON DELETE CASCADE,
    game_id TEXT NOT NULL,
    started_at TEXT NOT NULL,
    correct INTEGER NOT NULL CHECK (correct >= 0),
    wrong INTEGER NOT NULL CHECK (wrong >= 0),
    stars_earned INTEGER NOT NULL CHECK (stars_earned BETWEEN 0 AND 3)
  )`,
  'CREATE INDEX round_result_by_child ON round_result (child_id, started_at)',
  `CREATE TABLE letter_progress (
    child_id TEXT NOT NULL REFERENCES child (id) ON DELETE CASCADE,
    letter_index INTEGER NOT NULL CHECK (letter_index BETWEEN 0 AND 23),
    seen INTEGER NOT NULL DEFAULT 0 CHECK (seen IN (0, 1)),
    traced INTEGER NOT NULL DEFAULT 0 CHECK (traced IN (0, 1)),
    PRIMARY KEY (child_id, letter_index)
  )`,
  `CREATE TABLE recording (
    letter_index INTEGER NOT NULL UNIQUE CHECK (letter_index BETWEEN 0 AND 23),
    file_path TEXT NOT NULL,
    duration_ms INTEGER NOT NULL CHECK (duration_ms > 0),
    recorded_at TEXT NOT NULL
  )`,
];
