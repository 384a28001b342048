import type {Recording} from '../domain/types';
import type {Database} from '../services/types';

export function listRecordings(database: Database): Promise<Recording[]> {
  return database.execute<Recording>(
    `SELECT content_id AS contentId, file_path AS filePath,
      duration_ms AS durationMs, recorded_at AS recordedAt
    FROM recording`,
  );
}

/** Inserts or replaces the row for recording.contentId. */
export async function saveRecording(
  database: Database,
  recording: Recording,
): Promise<void> {
  await database.execute(
    `INSERT OR REPLACE INTO recording
      (content_id, file_path, duration_ms, recorded_at)
    VALUES (?, ?, ?, ?)`,
    [
      recording.contentId,
      recording.filePath,
      recording.durationMs,
      recording.recordedAt,
    ],
  );
}

export async function deleteRecording(
  database: Database,
  contentId: string,
): Promise<void> {
  await database.execute('DELETE FROM recording WHERE content_id = ?', [
    contentId,
  ]);
}
