-- A database as format version 1 wrote it. Frozen: it stands for files on devices.
CREATE TABLE child (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 20),
  avatar_id INTEGER NOT NULL CHECK (avatar_id BETWEEN 1 AND 12),
  stars INTEGER NOT NULL DEFAULT 0 CHECK (stars >= 0),
  daily_limit_min INTEGER CHECK (daily_limit_min BETWEEN 5 AND 120 AND daily_limit_min % 5 = 0),
  created_at TEXT NOT NULL
);
CREATE TABLE daily_usage (
  child_id TEXT NOT NULL REFERENCES child (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date GLOB '????-??-??'),
  used_sec INTEGER NOT NULL DEFAULT 0 CHECK (used_sec >= 0),
  bonus_min INTEGER NOT NULL DEFAULT 0 CHECK (bonus_min >= 0),
  PRIMARY KEY (child_id, date)
);
CREATE INDEX daily_usage_by_date ON daily_usage (date);
CREATE TABLE round_result (
  id TEXT NOT NULL PRIMARY KEY,
  child_id TEXT NOT NULL REFERENCES child (id) ON DELETE CASCADE,
  game_id TEXT NOT NULL,
  started_at TEXT NOT NULL,
  correct INTEGER NOT NULL CHECK (correct >= 0),
  wrong INTEGER NOT NULL CHECK (wrong >= 0),
  stars_earned INTEGER NOT NULL CHECK (stars_earned BETWEEN 0 AND 3)
);
CREATE INDEX round_result_by_child ON round_result (child_id, started_at);
CREATE TABLE letter_progress (
  child_id TEXT NOT NULL REFERENCES child (id) ON DELETE CASCADE,
  letter_index INTEGER NOT NULL CHECK (letter_index BETWEEN 0 AND 23),
  seen INTEGER NOT NULL DEFAULT 0 CHECK (seen IN (0, 1)),
  traced INTEGER NOT NULL DEFAULT 0 CHECK (traced IN (0, 1)),
  PRIMARY KEY (child_id, letter_index)
);
CREATE TABLE recording (
  letter_index INTEGER NOT NULL UNIQUE CHECK (letter_index BETWEEN 0 AND 23),
  file_path TEXT NOT NULL,
  duration_ms INTEGER NOT NULL CHECK (duration_ms > 0),
  recorded_at TEXT NOT NULL
);

INSERT INTO child VALUES
  ('aisha', 'ޢާއިޝާ', 3, 10, NULL, '2026-01-01T08:00:00.000Z'),
  ('zaan', 'Zaan', 12, 2, 30, '2026-01-02T08:00:00.000Z');
INSERT INTO daily_usage VALUES
  ('aisha', '2026-01-03', 600, 0),
  ('zaan', '2026-01-03', 1900, 10);
INSERT INTO round_result VALUES
  ('r1', 'aisha', 'find-word', '2026-01-03T08:00:00.000Z', 5, 0, 3),
  ('r2', 'aisha', 'find-word', '2026-01-03T08:02:00.000Z', 5, 0, 3),
  ('r3', 'aisha', 'find-word', '2026-01-03T08:04:00.000Z', 5, 0, 3),
  ('r4', 'aisha', 'colours', '2026-01-03T08:06:00.000Z', 5, 4, 1),
  ('r5', 'zaan', 'find-word', '2026-01-03T09:00:00.000Z', 5, 1, 2);
INSERT INTO letter_progress VALUES
  ('aisha', 0, 1, 1),
  ('aisha', 1, 1, 0),
  ('zaan', 23, 0, 1);
WITH RECURSIVE letter (letter_index) AS (
  SELECT 0 UNION ALL SELECT letter_index + 1 FROM letter WHERE letter_index < 23
)
INSERT INTO recording
SELECT letter_index, letter_index || '.m4a', 1500, '2026-01-02T20:00:00.000Z' FROM letter;

PRAGMA user_version = 1;
