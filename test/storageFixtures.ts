import {getLocalDate} from '../domain/dates';
import {insertChild} from '../storage/childRepository';
import {saveLetterSeen} from '../storage/letterProgressRepository';
import {openDatabase} from '../storage/openDatabase';
import {saveRecording} from '../storage/recordingRepository';
import {saveCompletedRound} from '../storage/saveCompletedRound';
import {saveUsage} from '../storage/usageRepository';
import {createFakeDatabase} from './fakeDatabase';
import {createAnsweredRound} from './progressFixtures';

export const RECORDING = {
  contentId: 'letter-haa',
  filePath: 'first.m4a',
  durationMs: 2000,
  recordedAt: '2026-03-01T08:00:00.000Z',
};

/** Returns a database with rows in every table, for 'aisha' and for 'zaan'. */
export async function createPopulatedDatabase() {
  const database = await createFakeDatabase();
  await openDatabase(database);
  await saveRecording(database, RECORDING);
  for (const childId of ['aisha', 'zaan']) {
    await insertChild(database, {
      id: childId,
      name: childId,
      avatarId: 1,
      stars: 0,
      dailyLimitMin: null,
      createdAt: '2026-03-01T08:00:00.000Z',
    });
    await saveUsage(database, {
      childId,
      date: '2026-03-10',
      usedSec: 60,
      bonusMin: 0,
    });
    await saveLetterSeen(database, childId, 0);
    await saveCompletedRound(
      database,
      childId,
      createAnsweredRound(['word-fish']),
    );
  }
  return database;
}

/** Returns the rows of every table, keyed by table name. */
export function dumpTables(database) {
  const tables = database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  return Object.fromEntries(
    tables.map(({name}) => [name, database.query(`SELECT * FROM ${name}`)]),
  );
}

export async function saveRounds(database, childId, rounds) {
  for (const round of rounds) {
    await saveCompletedRound(database, childId, round);
  }
}

export function saveUsageToday(
  database,
  {childId = 'child-1', usedSec, bonusMin = 0},
) {
  return saveUsage(database, {
    childId,
    date: getLocalDate(),
    usedSec,
    bonusMin,
  });
}

/** Returns {correct, wrong} for each saved round. */
export function listAnswerCounts(database) {
  return database.query('SELECT correct, wrong FROM round_result');
}

/** Makes SQLite abort each statement that causes event, such as 'UPDATE ON child'. */
export function injectStatementFailure(database, event) {
  database.query(
    `CREATE TRIGGER failure BEFORE ${event} BEGIN SELECT RAISE(ABORT, 'injected'); END`,
  );
}
