import type {DailyUsage} from '../domain/types';
import type {Database} from '../services/types';

const SELECT_USAGE = `SELECT child_id AS childId, date, used_sec AS usedSec,
  bonus_min AS bonusMin FROM daily_usage`;

export function listUsageOnDate(
  database: Database,
  date: string,
): Promise<DailyUsage[]> {
  return database.execute<DailyUsage>(`${SELECT_USAGE} WHERE date = ?`, [date]);
}

export function listChildUsageSince(
  database: Database,
  childId: string,
  firstDate: string,
): Promise<DailyUsage[]> {
  return database.execute<DailyUsage>(
    `${SELECT_USAGE} WHERE child_id = ? AND date >= ? ORDER BY date`,
    [childId, firstDate],
  );
}

/** Inserts or replaces the row for usage.childId and usage.date. */
export async function saveUsage(
  database: Database,
  usage: DailyUsage,
): Promise<void> {
  await database.execute(
    `INSERT OR REPLACE INTO daily_usage (child_id, date, used_sec, bonus_min)
    VALUES (?, ?, ?, ?)`,
    [usage.childId, usage.date, usage.usedSec, usage.bonusMin],
  );
}
