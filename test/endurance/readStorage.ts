const SELECT_CHILD_TOTALS = `SELECT id, name, stars,
  (SELECT count(*) FROM round_result WHERE child_id = child.id) AS resultCount,
  (SELECT total(stars_earned) FROM round_result WHERE child_id = child.id) AS resultStars,
  (SELECT total(used_sec) FROM daily_usage WHERE child_id = child.id) AS usedSec
FROM child ORDER BY rowid`;

/** Returns each child's saved totals, and the data that only a parent may change. */
export function readStorage({database, keyValueStore}) {
  const settings = JSON.parse(keyValueStore.items.get('settings') ?? '{}');
  return {
    children: database.query(SELECT_CHILD_TOTALS),
    parentData: {
      profiles: database.query(
        'SELECT id, name, avatar_id, daily_limit_min FROM child ORDER BY id',
      ),
      bonuses: database.query(
        `SELECT child_id, date, bonus_min FROM daily_usage
        WHERE bonus_min > 0 ORDER BY child_id, date`,
      ),
      recordings: database.query('SELECT * FROM recording ORDER BY content_id'),
      sfxOn: settings.sfxOn ?? true,
      musicOn: settings.musicOn ?? true,
    },
  };
}
