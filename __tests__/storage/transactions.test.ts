import {mapValues} from 'es-toolkit/object';
import {applyRound} from '../../domain/scheduler';
import {deleteChild, listChildren} from '../../storage/childRepository';
import {deleteAllRows} from '../../storage/deleteAllRows';
import {loadChildProgress} from '../../storage/loadChildProgress';
import {saveCompletedRound} from '../../storage/saveCompletedRound';
import {createAnsweredRound, createRound} from '../../test/progressFixtures';
import {
  createPopulatedDatabase,
  dumpTables,
  injectStatementFailure,
} from '../../test/storageFixtures';

describe('saveCompletedRound', () => {
  test('adds the stars to the given child only', async () => {
    const database = await createPopulatedDatabase();

    await saveCompletedRound(database, 'aisha', createRound({starsEarned: 2}));

    expect(await listChildren(database)).toMatchObject([
      {id: 'aisha', stars: 5},
      {id: 'zaan', stars: 3},
    ]);
  });

  test('stores the progress that applyRound computes', async () => {
    const database = await createPopulatedDatabase();
    const round = createAnsweredRound(['word-fish', 'word-cat'], {
      isCorrect: false,
    });
    const expectedProgress = applyRound(
      await loadChildProgress(database, 'aisha'),
      round,
    );

    await saveCompletedRound(database, 'aisha', round);

    expect(await loadChildProgress(database, 'aisha')).toEqual(
      expectedProgress,
    );
  });

  test.each([
    'INSERT ON round_result',
    'UPDATE ON child',
    'INSERT ON game_progress',
    'INSERT ON answer_history',
  ])('writes nothing when %s fails', async event => {
    const database = await createPopulatedDatabase();
    const expectedTables = dumpTables(database);
    injectStatementFailure(database, event);

    const write = saveCompletedRound(
      database,
      'aisha',
      createAnsweredRound(['word-cat']),
    );

    await expect(write).rejects.toThrow('injected');
    expect(dumpTables(database)).toEqual(expectedTables);
  });
});

describe('deleteChild', () => {
  test("removes that child's rows from every table, and no others", async () => {
    const database = await createPopulatedDatabase();
    const expectedTables = mapValues(dumpTables(database), rows =>
      rows.filter(row => !Object.values(row).includes('aisha')),
    );

    await deleteChild(database, 'aisha');

    expect(dumpTables(database)).toEqual(expectedTables);
  });

  test('deletes nothing when one cascade fails', async () => {
    const database = await createPopulatedDatabase();
    const expectedTables = dumpTables(database);
    injectStatementFailure(database, 'DELETE ON letter_progress');

    await expect(deleteChild(database, 'aisha')).rejects.toThrow('injected');

    expect(dumpTables(database)).toEqual(expectedTables);
  });
});

describe('deleteAllRows', () => {
  test('empties every table', async () => {
    const database = await createPopulatedDatabase();
    expect(Object.values(dumpTables(database))).not.toContainEqual([]);

    await deleteAllRows(database);

    expect(Object.values(dumpTables(database)).flat()).toEqual([]);
  });

  test('deletes nothing when its last statement fails', async () => {
    const database = await createPopulatedDatabase();
    const expectedTables = dumpTables(database);
    injectStatementFailure(database, 'DELETE ON recording');

    await expect(deleteAllRows(database)).rejects.toThrow('injected');

    expect(dumpTables(database)).toEqual(expectedTables);
  });
});
