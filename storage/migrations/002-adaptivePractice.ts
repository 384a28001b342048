const KEY_RECORDINGS_BY_CONTENT_ID = [
  'ALTER TABLE recording RENAME TO letter_recording',
  `CREATE TABLE recording (
    content_id TEXT NOT NULL PRIMARY KEY,
    file_path TEXT NOT NULL,
    duration_ms INTEGER NOT NULL CHECK (duration_ms > 0),
    recorded_at TEXT NOT NULL
  )`,
  // The names are literals, so that a content change cannot alter the migration.
  `WITH letter (letter_index, name) AS (VALUES
    (0, 'haa'), (1, 'shaviyani'), (2, 'noonu'), (3, 'raa'), (4, 'baa'),
    (5, 'lhaviyani'), (6, 'kaafu'), (7, 'alifu'), (8, 'vaavu'), (9, 'meemu'),
    (10, 'faafu'), (11, 'dhaalu'), (12, 'thaa'), (13, 'laamu'), (14, 'gaafu'),
    (15, 'gnaviyani'), (16, 'seenu'), (17, 'daviyani'), (18, 'zaviyani'),
    (19, 'taviyani'), (20, 'yaa'), (21, 'paviyani'), (22, 'javiyani'),
    (23, 'chaviyani')
  )
  INSERT INTO recording (content_id, file_path, duration_ms, recorded_at)
  SELECT 'letter-' || name, file_path, duration_ms, recorded_at
  FROM letter_recording JOIN letter USING (letter_index)`,
  'DROP TABLE letter_recording',
];

const ADD_ANSWER_HISTORY = [
  `CREATE TABLE answer_history (
    child_id TEXT NOT NULL REFERENCES child (id) ON DELETE CASCADE,
    content_id TEXT NOT NULL,
    correct_count INTEGER NOT NULL CHECK (correct_count >= 0),
    wrong_count INTEGER NOT NULL CHECK (wrong_count >= 0),
    box INTEGER NOT NULL CHECK (box >= 0),
    due_round_count INTEGER NOT NULL CHECK (due_round_count >= 0),
    PRIMARY KEY (child_id, content_id)
  )`,
];

const ADD_GAME_PROGRESS = [
  `CREATE TABLE game_progress (
    child_id TEXT NOT NULL REFERENCES child (id) ON DELETE CASCADE,
    game_id TEXT NOT NULL,
    round_count INTEGER NOT NULL DEFAULT 0 CHECK (round_count >= 0),
    skill_level INTEGER NOT NULL DEFAULT 0 CHECK (skill_level >= 0),
    PRIMARY KEY (child_id, game_id)
  )`,
  `INSERT INTO game_progress (child_id, game_id, round_count, skill_level)
  SELECT child_id, game_id, count(*), max(0, min(5, sum(stars_earned - 2)))
  FROM round_result
  GROUP BY child_id, game_id`,
];

export const ADAPTIVE_PRACTICE: readonly string[] = [
  ...KEY_RECORDINGS_BY_CONTENT_ID,
  ...ADD_ANSWER_HISTORY,
  ...ADD_GAME_PROGRESS,
];
