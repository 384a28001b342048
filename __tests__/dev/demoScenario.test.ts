import {seedScenario} from '../../dev/demoScenario';
import {getMinutesLeft} from '../../domain/allowance';
import {getLocalDate} from '../../domain/dates';
import {getDifficulty} from '../../domain/scheduler';
import {GAME_IDS} from '../../domain/types';
import {listChildren} from '../../storage/childRepository';
import {loadChildProgress} from '../../storage/loadChildProgress';
import {listUsageOnDate} from '../../storage/usageRepository';
import {createFakeDatabase} from '../../test/fakeDatabase';
import {createPopulatedDatabase, dumpTables} from '../../test/storageFixtures';

jest.spyOn(Date, 'now').mockReturnValue(new Date(2026, 2, 10, 16).getTime());

async function createSeededDatabase(scenario) {
  const database = await createFakeDatabase();
  await seedScenario(database, scenario);
  return database;
}

test.each([
  ['demo', 'Aisha', null],
  ['demo', 'ޔޫސުފް', 18],
  ['demo', 'Zaan', 0],
  ['crowd', 'Maryam', 1],
])('%s leaves %s with %p minutes', async (scenario, name, expectedMinutes) => {
  const database = await createSeededDatabase(scenario);

  const child = (await listChildren(database)).find(row => row.name === name);
  const usage = (await listUsageOnDate(database, getLocalDate())).find(
    row => row.childId === child.id,
  );

  expect(getMinutesLeft(child.dailyLimitMin, usage)).toBe(expectedMinutes);
});

test('crowd makes every game hard for its first child', async () => {
  const database = await createSeededDatabase('crowd');

  const [child] = await listChildren(database);
  const progress = await loadChildProgress(database, child.id);

  expect(
    GAME_IDS.filter(gameId => getDifficulty(progress, gameId) === 'easy'),
  ).toEqual([]);
});

test('writes the same rows on every run', async () => {
  const firstDatabase = await createSeededDatabase('demo');
  const secondDatabase = await createSeededDatabase('demo');

  expect(dumpTables(secondDatabase)).toEqual(dumpTables(firstDatabase));
});

test('leaves a database with children unchanged', async () => {
  const database = await createPopulatedDatabase();
  const expectedTables = dumpTables(database);

  await seedScenario(database, 'demo');

  expect(dumpTables(database)).toEqual(expectedTables);
});

test('rejects an unknown scenario', async () => {
  await expect(createSeededDatabase('other')).rejects.toThrow(
    'one of demo, crowd',
  );
});
