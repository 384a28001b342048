import {LETTERS, type Letter} from '../content/letters';
import {getWordsInCategory, type Word} from '../content/words';
import {INITIAL_LETTERS} from '../domain/games/firstLetter';
import {getStarsEarned, ITEMS_PER_ROUND} from '../domain/roundReducer';
import {prioritizeCandidates} from '../domain/scheduler';
import type {GameId} from '../domain/types';
import type {Database} from '../services/types';
import {
  saveLetterSeen,
  saveLetterTraced,
} from '../storage/letterProgressRepository';
import {loadChildProgress} from '../storage/loadChildProgress';
import {saveCompletedRound} from '../storage/saveCompletedRound';

const POOLS: Partial<Record<GameId, readonly (Letter | Word)[]>> = {
  'learn-letters': [],
  'trace-letters': [],
  'first-letter': INITIAL_LETTERS,
  'letter-bubbles': LETTERS,
  count: getWordsInCategory('number'),
  colours: getWordsInCategory('colour'),
  shapes: getWordsInCategory('shape'),
};

interface DemoRound {
  childId: string;
  gameId: GameId;
  startedAt: string;
  accuracy: number;
}

function listNextLetters(completedIndexes: ReadonlySet<number>): Letter[] {
  return LETTERS.filter(letter => !completedIndexes.has(letter.index)).slice(
    0,
    ITEMS_PER_ROUND,
  );
}

/** Saves a round of the scheduler's items, answered at the given accuracy. */
export async function seedRound(
  database: Database,
  {childId, gameId, startedAt, accuracy}: DemoRound,
): Promise<void> {
  const progress = await loadChildProgress(database, childId);
  if (gameId === 'learn-letters') {
    for (const letter of listNextLetters(progress.seenLetterIndexes)) {
      await saveLetterSeen(database, childId, letter.index);
    }
  }
  if (gameId === 'trace-letters') {
    for (const letter of listNextLetters(progress.tracedLetterIndexes)) {
      await saveLetterTraced(database, childId, letter.index);
    }
  }

  const pool = POOLS[gameId] ?? getWordsInCategory('object');
  const firstAnswers = prioritizeCandidates(pool, progress)
    .slice(0, ITEMS_PER_ROUND)
    .map(({contentId}) => ({
      contentId,
      isCorrect: Math.random() < accuracy,
      isAssisted: false,
    }));
  const wrong = firstAnswers.filter(answer => !answer.isCorrect).length;
  await saveCompletedRound(database, childId, {
    gameId,
    startedAt,
    correct: ITEMS_PER_ROUND,
    wrong,
    starsEarned: getStarsEarned(wrong),
    firstAnswers,
  });
}
