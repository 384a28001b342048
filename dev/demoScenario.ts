import {range} from 'es-toolkit/math';
import moment from 'moment';
import seedrandom from 'seedrandom';
import {getLocalDate} from '../domain/dates';
import type {Database} from '../services/types';
import {insertChild, listChildren} from '../storage/childRepository';
import {openDatabase} from '../storage/openDatabase';
import {saveUsage} from '../storage/usageRepository';
import {SCENARIOS, type DemoChild} from './demoChildren';
import {seedRound} from './demoRounds';

const ROUND_DURATION_SEC = 220;

async function seedChild(
  database: Database,
  childId: string,
  demoChild: DemoChild,
): Promise<void> {
  const {gameIds, roundCounts, accuracy, usedSecToday, ...profile} = demoChild;
  const createdAt = moment().subtract(roundCounts.length, 'days').toISOString();
  await insertChild(database, {...profile, id: childId, stars: 0, createdAt});

  let playedCount = 0;
  for (const [dayIndex, roundCount] of roundCounts.entries()) {
    const dayOffset = roundCounts.length - 1 - dayIndex;
    const sessionEnd = moment().subtract(dayOffset, 'days');
    for (const remainingCount of range(roundCount, 0, -1)) {
      const startedAt = moment(sessionEnd)
        .subtract(remainingCount * ROUND_DURATION_SEC, 'seconds')
        .toISOString();
      const gameId = gameIds[playedCount % gameIds.length];
      await seedRound(database, {childId, gameId, startedAt, accuracy});
      playedCount += 1;
    }
    await saveUsage(database, {
      childId,
      date: getLocalDate(sessionEnd.valueOf()),
      usedSec: dayOffset === 0 ? usedSecToday : roundCount * ROUND_DURATION_SEC,
      bonusMin: 0,
    });
  }
}

/** Opens the database and, when it has no children, adds the scenario's. */
export async function seedScenario(
  database: Database,
  scenario: string,
): Promise<void> {
  const demoChildren = SCENARIOS.get(scenario);
  if (!demoChildren) {
    const names = [...SCENARIOS.keys()].join(', ');
    throw new Error(`scenario must be one of ${names}, received "${scenario}"`);
  }
  await openDatabase(database);
  if ((await listChildren(database)).length > 0) {
    return;
  }

  // The scheduler and the result ids draw from Math.random.
  const originalRandom = Math.random;
  seedrandom(scenario, {global: true});
  try {
    for (const [index, demoChild] of demoChildren.entries()) {
      await seedChild(database, `${scenario}-${index + 1}`, demoChild);
    }
  } finally {
    Math.random = originalRandom;
  }
}
