import {GAME_IDS, type ChildProfile, type GameId} from '../domain/types';

export interface DemoChild extends ChildProfile {
  /** Played in this order, repeatedly. */
  gameIds: readonly GameId[];
  /** Rounds on each day, oldest first; the last entry is today. */
  roundCounts: readonly number[];
  /** Probability that a first answer is correct. */
  accuracy: number;
  usedSecToday: number;
}

const FAVOURITE_GAME_IDS: readonly GameId[] = [
  'learn-letters',
  'find-word',
  'first-letter',
  'trace-letters',
  'find-word',
  'colours',
  'first-letter',
  'build-word',
  'count',
  'memory-match',
  'learn-letters',
  'letter-bubbles',
  'find-word',
  'shapes',
  'first-letter',
  'match-up',
  'find-word',
  'colours',
  'first-letter',
  'memory-match',
];

const BEGINNER = {
  dailyLimitMin: null,
  gameIds: FAVOURITE_GAME_IDS,
  roundCounts: [2, 0, 1, 1],
  accuracy: 0.7,
  usedSecToday: 4 * 60,
};

const DEMO_CHILDREN: readonly DemoChild[] = [
  {
    name: 'Aisha',
    avatarId: 1,
    dailyLimitMin: null,
    gameIds: FAVOURITE_GAME_IDS,
    roundCounts: [3, 4, 0, 2, 5, 3, 0, 4, 2, 6, 0, 5, 3, 3],
    accuracy: 0.82,
    usedSecToday: 12 * 60,
  },
  {
    name: 'ޔޫސުފް',
    avatarId: 2,
    dailyLimitMin: 30,
    gameIds: FAVOURITE_GAME_IDS,
    roundCounts: [1, 0, 2, 0, 0, 1, 2, 0, 1, 0, 2, 0, 1, 3],
    accuracy: 0.7,
    usedSecToday: 12 * 60,
  },
  {
    name: 'Zaan',
    avatarId: 3,
    dailyLimitMin: 15,
    gameIds: FAVOURITE_GAME_IDS,
    roundCounts: [1, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 3],
    accuracy: 0.5,
    usedSecToday: 15 * 60,
  },
];

const CROWD_CHILDREN: readonly DemoChild[] = [
  {
    name: 'Aisha',
    avatarId: 1,
    dailyLimitMin: null,
    gameIds: GAME_IDS,
    roundCounts: [9, 12, 6, 10, 8, 12, 7, 9, 14, 6, 11, 8, 4, 4],
    accuracy: 0.94,
    usedSecToday: 118 * 60,
  },
  {
    ...BEGINNER,
    name: 'Maryam',
    avatarId: 2,
    dailyLimitMin: 20,
    usedSecToday: 19 * 60 + 1,
  },
  {...BEGINNER, name: 'Mohamed Abdul Waahid', avatarId: 3, dailyLimitMin: 120},
  {...BEGINNER, name: 'މަރްޔަމް ޢަލީ ޔޫސުފް', avatarId: 4, dailyLimitMin: 45},
  {
    ...BEGINNER,
    name: 'Zaan',
    avatarId: 5,
    dailyLimitMin: 5,
    usedSecToday: 5 * 60,
  },
  {...BEGINNER, name: 'ޢާއިޝާ', avatarId: 6},
  {...BEGINNER, name: "O'Neil", avatarId: 7, roundCounts: [3, 2, 2]},
  {...BEGINNER, name: 'Aminath Shaufa Moosa', avatarId: 8},
  {...BEGINNER, name: 'Ali', avatarId: 9, roundCounts: [1]},
  {...BEGINNER, name: 'Hawwa', avatarId: 10, dailyLimitMin: 30},
  {...BEGINNER, name: 'ޔޫސުފް', avatarId: 11, roundCounts: [4, 2]},
  {...BEGINNER, name: 'Nuha', avatarId: 12, roundCounts: [], usedSecToday: 0},
];

export const SCENARIOS: ReadonlyMap<string, readonly DemoChild[]> = new Map([
  ['demo', DEMO_CHILDREN],
  ['crowd', CROWD_CHILDREN],
]);
