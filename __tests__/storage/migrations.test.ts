import {pick} from 'es-toolkit/object';
import {readFileSync} from 'node:fs';
import {LETTERS} from '../../content/letters';
import {listGameProgress} from '../../storage/gameProgressRepository';
import {openDatabase} from '../../storage/openDatabase';
import {listRecordings} from '../../storage/recordingRepository';
import {createFakeDatabase} from '../../test/fakeDatabase';
import {createPopulatedDatabase, dumpTables} from '../../test/storageFixtures';

async function createVersion1Database() {
  const database = await createFakeDatabase();
  const script = readFileSync(`${__dirname}/version1.sql`, 'utf8');
  for (const sql of script.trim().split(/;\s+/)) {
    database.query(sql);
  }
  return database;
}

function getVersion(database) {
  return database.query('PRAGMA user_version')[0].user_version;
}

function getSchema(database) {
  return database
    .query('SELECT sql FROM sqlite_master WHERE sql NOT NULL ORDER BY name')
    .map(row => row.sql.replace(/\s+/g, ' '));
}

test('migrates a new database to version 2', async () => {
  const database = await createFakeDatabase();

  await openDatabase(database);

  expect(getVersion(database)).toBe(2);
});

test('changes no row when it opens a current database', async () => {
  const database = await createPopulatedDatabase();
  const expectedTables = dumpTables(database);

  await openDatabase(database);

  expect(dumpTables(database)).toEqual(expectedTables);
});

test('refuses a newer database and keeps its rows', async () => {
  const database = await createPopulatedDatabase();
  database.query('PRAGMA user_version = 99');
  const expectedTables = dumpTables(database);

  await expect(openDatabase(database)).rejects.toThrow('received 99');

  expect(dumpTables(database)).toEqual(expectedTables);
});

describe('a version 1 database', () => {
  test('keeps its children, usage, results and letter progress', async () => {
    const database = await createVersion1Database();
    const expectedTables = pick(dumpTables(database), [
      'child',
      'daily_usage',
      'round_result',
      'letter_progress',
    ]);

    await openDatabase(database);

    expect(dumpTables(database)).toMatchObject(expectedTables);
  });

  test('keeps each recording under the content id of its letter', async () => {
    const database = await createVersion1Database();

    await openDatabase(database);

    expect(await listRecordings(database)).toEqual(
      LETTERS.map(letter => ({
        contentId: letter.contentId,
        filePath: `${letter.index}.m4a`,
        durationMs: 1500,
        recordedAt: '2026-01-02T20:00:00.000Z',
      })),
    );
  });

  test('gets game progress from its round results', async () => {
    const database = await createVersion1Database();

    await openDatabase(database);

    expect(await listGameProgress(database, 'aisha')).toEqual([
      {gameId: 'colours', roundCount: 1, skillLevel: 0},
      {gameId: 'find-word', roundCount: 3, skillLevel: 3},
    ]);
  });

  test('ends with the schema of a new database', async () => {
    const migratedDatabase = await createVersion1Database();

    await openDatabase(migratedDatabase);

    expect(getSchema(migratedDatabase)).toEqual(
      getSchema(await createPopulatedDatabase()),
    );
  });

  test('is unchanged when the migration fails near its end', async () => {
    const database = await createVersion1Database();
    database.query('CREATE TABLE game_progress (conflicting_column)');
    const expectedTables = dumpTables(database);

    await expect(openDatabase(database)).rejects.toThrow('already exists');

    expect(getVersion(database)).toBe(1);
    expect(dumpTables(database)).toEqual(expectedTables);
  });
});
