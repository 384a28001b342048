import {
  listChildren,
  resetStars,
  updateChildProfile,
} from '../../storage/childRepository';
import {
  listGameProgress,
  saveGameOpened,
} from '../../storage/gameProgressRepository';
import {
  loadLetterProgress,
  saveLetterSeen,
  saveLetterTraced,
} from '../../storage/letterProgressRepository';
import {loadChildProgress} from '../../storage/loadChildProgress';
import {loadReport} from '../../storage/loadReport';
import {
  deleteRecording,
  listRecordings,
  saveRecording,
} from '../../storage/recordingRepository';
import {listRecentResults} from '../../storage/roundResultRepository';
import {saveCompletedRound} from '../../storage/saveCompletedRound';
import {listUsageOnDate, saveUsage} from '../../storage/usageRepository';
import {createRound} from '../../test/progressFixtures';
import {createPopulatedDatabase, RECORDING} from '../../test/storageFixtures';

let database;

beforeEach(async () => {
  database = await createPopulatedDatabase();
});

test.each(['ޢާއިޝާ', "O'Neil", '<b>Ali</b>', '\u{1F42C}'.repeat(20), 'zaan'])(
  'stores the name %s unchanged',
  async name => {
    const profile = {name, avatarId: 12, dailyLimitMin: 120};

    await updateChildProfile(database, 'aisha', profile);

    expect((await listChildren(database))[0]).toMatchObject(profile);
  },
);

test('resets the stars of one child', async () => {
  await resetStars(database, 'aisha');

  expect(await listChildren(database)).toMatchObject([{stars: 0}, {stars: 3}]);
});

test('keeps learning progress when stars are reset', async () => {
  const expectedProgress = await loadChildProgress(database, 'aisha');

  await resetStars(database, 'aisha');

  expect(await loadChildProgress(database, 'aisha')).toEqual(expectedProgress);
});

test('keeps one usage row for each child and date', async () => {
  const usage = {
    childId: 'aisha',
    date: '2026-03-11',
    usedSec: 10,
    bonusMin: 30,
  };
  await saveUsage(database, {...usage, usedSec: 5, bonusMin: 0});

  await saveUsage(database, usage);

  expect(await listUsageOnDate(database, '2026-03-11')).toEqual([usage]);
});

test('sets seen and traced independently', async () => {
  await saveLetterTraced(database, 'aisha', 0);
  await saveLetterTraced(database, 'aisha', 1);
  await saveLetterTraced(database, 'aisha', 2);
  await saveLetterSeen(database, 'aisha', 2);

  expect(await loadLetterProgress(database, 'aisha')).toEqual({
    seenLetterIndexes: new Set([0, 2]),
    tracedLetterIndexes: new Set([0, 1, 2]),
  });
});

test('keeps the totals of a game that is opened again', async () => {
  await saveGameOpened(database, 'aisha', 'find-word');

  expect(await listGameProgress(database, 'aisha')).toEqual([
    {gameId: 'find-word', roundCount: 1, skillLevel: 1},
  ]);
});

test('replaces the recording of the same content', async () => {
  const recording = {...RECORDING, filePath: 'second.m4a'};

  await saveRecording(database, recording);

  expect(await listRecordings(database)).toEqual([recording]);
});

test('deletes one recording', async () => {
  await saveRecording(database, {...RECORDING, contentId: 'word-fish'});

  await deleteRecording(database, 'word-fish');

  expect(await listRecordings(database)).toEqual([RECORDING]);
});

test('lists the newest results first, up to maxCount', async () => {
  const startTimes = ['2026-03-12T09:00:00.000Z', '2026-03-11T09:00:00.000Z'];
  for (const startedAt of startTimes) {
    await saveCompletedRound(database, 'aisha', createRound({startedAt}));
  }

  const results = await listRecentResults(database, 'aisha', 2);

  expect(results.map(result => result.startedAt)).toEqual(startTimes);
});

test('reads the report and the usage through indexes alone', async () => {
  const execute = jest.spyOn(database, 'execute');

  await loadReport(database, 'aisha', Date.now());
  await listUsageOnDate(database, '2026-03-10');

  const operations = execute.mock.calls
    .flatMap(([sql, params]) =>
      database.query(`EXPLAIN QUERY PLAN ${sql}`, params),
    )
    .map(step => step.detail.split(' ')[0]);
  expect(new Set(operations)).toEqual(new Set(['SEARCH']));
});
