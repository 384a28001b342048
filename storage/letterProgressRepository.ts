import type {LetterProgress} from '../domain/progress';
import type {Database} from '../services/types';

interface LetterProgressRow {
  letterIndex: number;
  seen: 0 | 1;
  traced: 0 | 1;
}

export async function loadLetterProgress(
  database: Database,
  childId: string,
): Promise<LetterProgress> {
  const rows = await database.execute<LetterProgressRow>(
    `SELECT letter_index AS letterIndex, seen, traced
    FROM letter_progress WHERE child_id = ?`,
    [childId],
  );
  return {
    seenLetterIndexes: new Set(
      rows.filter(row => row.seen === 1).map(row => row.letterIndex),
    ),
    tracedLetterIndexes: new Set(
      rows.filter(row => row.traced === 1).map(row => row.letterIndex),
    ),
  };
}

export async function saveLetterSeen(
  database: Database,
  childId: string,
  letterIndex: number,
): Promise<void> {
  await database.execute(
    `INSERT INTO letter_progress (child_id, letter_index, seen) VALUES (?, ?, 1)
    ON CONFLICT (child_id, letter_index) DO UPDATE SET seen = 1`,
    [childId, letterIndex],
  );
}

export async function saveLetterTraced(
  database: Database,
  childId: string,
  letterIndex: number,
): Promise<void> {
  await database.execute(
    `INSERT INTO letter_progress (child_id, letter_index, traced) VALUES (?, ?, 1)
    ON CONFLICT (child_id, letter_index) DO UPDATE SET traced = 1`,
    [childId, letterIndex],
  );
}
