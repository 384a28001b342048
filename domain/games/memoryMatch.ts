import {shuffle, union} from 'es-toolkit/array';
import type {Word} from '../../content/words';
import type {Answer} from '../roundReducer';
import type {Difficulty} from '../types';
import {selectDistinctWords} from '../wordSelection';

const PAIR_COUNTS: Record<Difficulty, number> = {easy: 3, hard: 4};

export interface MemoryCard {
  word: Word;
  face: 'picture' | 'text';
}

export interface MemoryItem {
  cards: readonly MemoryCard[];
}

interface MemoryState {
  /** Face up without a match: none, the first card of a turn, or a mismatch. */
  openCards: readonly MemoryCard[];
  matchedWords: readonly Word[];
  seenCards: readonly MemoryCard[];
}

export type CardStatus = 'faceDown' | 'open' | 'mismatched' | 'matched';

interface FlipResult {
  state: MemoryState;
  /** Absent for the first card of a turn and for a mismatch that is not wrong. */
  answer?: Answer;
}

export const INITIAL_MEMORY_STATE: MemoryState = {
  openCards: [],
  matchedWords: [],
  seenCards: [],
};

export function generateMemoryRound(
  candidates: readonly Word[],
  difficulty: Difficulty,
): MemoryItem[] {
  const words = selectDistinctWords(candidates, PAIR_COUNTS[difficulty]);
  const cards = words.flatMap<MemoryCard>(word => [
    {word, face: 'picture'},
    {word, face: 'text'},
  ]);
  return [{cards: shuffle(cards)}];
}

export function countPairs(item: MemoryItem): number {
  return item.cards.length / 2;
}

export function getCardStatus(
  state: MemoryState,
  card: MemoryCard,
): CardStatus {
  if (state.matchedWords.includes(card.word)) {
    return 'matched';
  }
  if (!state.openCards.includes(card)) {
    return 'faceDown';
  }
  return hasMismatch(state) ? 'mismatched' : 'open';
}

export function hasMismatch(state: MemoryState): boolean {
  return state.openCards.length === 2;
}

function arePartners(first: MemoryCard, second: MemoryCard): boolean {
  return first.word === second.word && first.face !== second.face;
}

/** Returns null when card is face up already or a mismatch is still showing. */
export function flipCard(
  state: MemoryState,
  card: MemoryCard,
): FlipResult | null {
  if (hasMismatch(state) || getCardStatus(state, card) !== 'faceDown') {
    return null;
  }
  const flippedState = {
    ...state,
    openCards: [...state.openCards, card],
    seenCards: union(state.seenCards, [card]),
  };
  if (state.openCards.length === 0) {
    return {state: flippedState};
  }

  const [firstCard] = state.openCards;
  const {contentId} = firstCard.word;
  const isGuess = !state.seenCards.some(seenCard =>
    arePartners(seenCard, firstCard),
  );
  if (arePartners(firstCard, card)) {
    const matchedWords = [...state.matchedWords, card.word];
    return {
      state: {...flippedState, openCards: [], matchedWords},
      answer: {contentId, isCorrect: true, isAssisted: isGuess},
    };
  }
  return {
    state: flippedState,
    // A forgotten position counts as wrong, but not in the word's history.
    answer: isGuess
      ? undefined
      : {contentId, isCorrect: false, isAssisted: true},
  };
}

export function closeOpenCards(state: MemoryState): MemoryState {
  return {...state, openCards: []};
}

/** Returns the index of a card whose flip leads to a match, or -1 when no card can be flipped. */
export function findNextCardIndex(
  {cards}: MemoryItem,
  state: MemoryState,
): number {
  return cards.findIndex(
    card =>
      getCardStatus(state, card) === 'faceDown' &&
      state.openCards.every(openCard => arePartners(openCard, card)),
  );
}
