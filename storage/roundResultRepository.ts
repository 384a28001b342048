import type {RoundResult} from '../domain/types';
import type {Database, SqlStatement} from '../services/types';

/** Returns at most maxCount results, newest first. */
export function listRecentResults(
  database: Database,
  childId: string,
  maxCount: number,
): Promise<RoundResult[]> {
  return database.execute<RoundResult>(
    `SELECT id, child_id AS childId, game_id AS gameId, started_at AS startedAt,
      correct, wrong, stars_earned AS starsEarned
    FROM round_result WHERE child_id = ? ORDER BY started_at DESC LIMIT ?`,
    [childId, maxCount],
  );
}

export function buildResultInsert(result: RoundResult): SqlStatement {
  return {
    sql: `INSERT INTO round_result
      (id, child_id, game_id, started_at, correct, wrong, stars_earned)
    VALUES (?, ?, ?, ?, ?, ?, ?)`,
    params: [
      result.id,
      result.childId,
      result.gameId,
      result.startedAt,
      result.correct,
      result.wrong,
      result.starsEarned,
    ],
  };
}
