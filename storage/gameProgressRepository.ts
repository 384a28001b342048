import type {GameProgress} from '../domain/progress';
import type {GameId} from '../domain/types';
import type {Database, SqlStatement} from '../services/types';

export function listGameProgress(
  database: Database,
  childId: string,
): Promise<GameProgress[]> {
  return database.execute<GameProgress>(
    `SELECT game_id AS gameId, round_count AS roundCount,
      skill_level AS skillLevel
    FROM game_progress WHERE child_id = ?`,
    [childId],
  );
}

export async function saveGameOpened(
  database: Database,
  childId: string,
  gameId: GameId,
): Promise<void> {
  await database.execute(
    `INSERT INTO game_progress (child_id, game_id) VALUES (?, ?)
    ON CONFLICT (child_id, game_id) DO NOTHING`,
    [childId, gameId],
  );
}

export function buildGameProgressUpsert(
  childId: string,
  game: GameProgress,
): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO game_progress
      (child_id, game_id, round_count, skill_level)
    VALUES (?, ?, ?, ?)`,
    params: [childId, game.gameId, game.roundCount, game.skillLevel],
  };
}
