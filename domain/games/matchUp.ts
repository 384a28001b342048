import {difference, partition, shuffle} from 'es-toolkit/array';
import type {Word} from '../../content/words';
import {ITEMS_PER_ROUND} from '../roundReducer';
import type {Difficulty} from '../types';
import {selectDistinctWords} from '../wordSelection';
import {shuffleToDifferentOrder} from './shuffleToDifferentOrder';

const PAIRS_PER_BOARD = 4;
const MAX_SYLLABLE_COUNTS: Record<Difficulty, number> = {
  easy: 2,
  hard: Infinity,
};

/** Both columns hold the same words, from top to bottom. */
export interface MatchUpItem {
  pictureColumn: readonly Word[];
  wordColumn: readonly Word[];
}

/** No word is on two boards, so a small pool gives fewer or smaller boards. */
export function generateMatchUpRound(
  candidates: readonly Word[],
  difficulty: Difficulty,
): MatchUpItem[] {
  const [preferredWords, longerWords] = partition(
    candidates,
    word => word.syllables.length <= MAX_SYLLABLE_COUNTS[difficulty],
  );
  let remainingWords = [...preferredWords, ...longerWords];
  const items: MatchUpItem[] = [];
  while (items.length < ITEMS_PER_ROUND && remainingWords.length > 0) {
    const pictureColumn = shuffle(
      selectDistinctWords(remainingWords, PAIRS_PER_BOARD),
    );
    items.push({
      pictureColumn,
      wordColumn: shuffleToDifferentOrder(pictureColumn),
    });
    remainingWords = difference(remainingWords, pictureColumn);
  }
  return items;
}
