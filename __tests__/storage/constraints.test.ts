import {createPopulatedDatabase} from '../../test/storageFixtures';

const CHILD_TABLES = [
  'daily_usage',
  'round_result',
  'letter_progress',
  'answer_history',
  'game_progress',
];

test.each([
  ['child', 'name', ''],
  ['child', 'name', 'a'.repeat(21)],
  ['child', 'avatar_id', 0],
  ['child', 'avatar_id', 13],
  ['child', 'stars', -1],
  ['child', 'daily_limit_min', 0],
  ['child', 'daily_limit_min', 7],
  ['child', 'daily_limit_min', 125],
  ['daily_usage', 'date', '10/03/2026'],
  ['daily_usage', 'used_sec', -1],
  ['daily_usage', 'bonus_min', -1],
  ['round_result', 'wrong', -1],
  ['round_result', 'stars_earned', 4],
  ['letter_progress', 'letter_index', 24],
  ['letter_progress', 'seen', 2],
  ['recording', 'duration_ms', 0],
  ['answer_history', 'box', -1],
  ['game_progress', 'round_count', -1],
])('rejects %s.%s = %p', async (table, column, value) => {
  const database = await createPopulatedDatabase();

  const write = database.execute(`UPDATE ${table} SET ${column} = ?`, [value]);

  await expect(write).rejects.toThrow('CHECK constraint failed');
});

test.each(CHILD_TABLES)('rejects a %s row of an unknown child', async table => {
  const database = await createPopulatedDatabase();

  const write = database.execute(
    `UPDATE ${table} SET child_id = 'unknown' WHERE child_id = 'aisha'`,
  );

  await expect(write).rejects.toThrow('FOREIGN KEY constraint failed');
});

test.each(['child', 'recording', ...CHILD_TABLES])(
  'rejects a duplicate %s row',
  async table => {
    const database = await createPopulatedDatabase();

    const write = database.execute(
      `INSERT INTO ${table} SELECT * FROM ${table}`,
    );

    await expect(write).rejects.toThrow('UNIQUE constraint failed');
  },
);
