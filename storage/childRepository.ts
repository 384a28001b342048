import type {Child, ChildProfile} from '../domain/types';
import type {Database, SqlStatement} from '../services/types';

/** Returns the children in the order in which they were added. */
export function listChildren(database: Database): Promise<Child[]> {
  return database.execute<Child>(
    `SELECT id, name, avatar_id AS avatarId, stars,
      daily_limit_min AS dailyLimitMin, created_at AS createdAt
    FROM child ORDER BY rowid`,
  );
}

export async function insertChild(
  database: Database,
  child: Child,
): Promise<void> {
  await database.execute(
    `INSERT INTO child (id, name, avatar_id, stars, daily_limit_min, created_at)
    VALUES (?, ?, ?, ?, ?, ?)`,
    [
      child.id,
      child.name,
      child.avatarId,
      child.stars,
      child.dailyLimitMin,
      child.createdAt,
    ],
  );
}

export async function updateChildProfile(
  database: Database,
  childId: string,
  profile: ChildProfile,
): Promise<void> {
  await database.execute(
    'UPDATE child SET name = ?, avatar_id = ?, daily_limit_min = ? WHERE id = ?',
    [profile.name, profile.avatarId, profile.dailyLimitMin, childId],
  );
}

export async function resetStars(
  database: Database,
  childId: string,
): Promise<void> {
  await database.execute('UPDATE child SET stars = 0 WHERE id = ?', [childId]);
}

/** The foreign keys delete the child's other rows in the same transaction. */
export async function deleteChild(
  database: Database,
  childId: string,
): Promise<void> {
  await database.execute('DELETE FROM child WHERE id = ?', [childId]);
}

export function buildStarIncrement(
  childId: string,
  starCount: number,
): SqlStatement {
  return {
    sql: 'UPDATE child SET stars = stars + ? WHERE id = ?',
    params: [starCount, childId],
  };
}
