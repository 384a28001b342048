import {sumBy} from 'es-toolkit/math';
import type {GameId} from './types';

/** A child's unassisted first answers for one letter or word. */
export interface AnswerHistory {
  contentId: string;
  correctCount: number;
  wrongCount: number;
  /** Leitner box; 0 after a wrong answer. */
  box: number;
  /** The item is due once the child has completed this many rounds. */
  dueRoundCount: number;
}

export interface GameProgress {
  gameId: GameId;
  roundCount: number;
  /** Rises with a 3-star round and falls with a 1-star round. */
  skillLevel: number;
}

export interface LetterProgress {
  seenLetterIndexes: ReadonlySet<number>;
  tracedLetterIndexes: ReadonlySet<number>;
}

export interface ChildProgress extends LetterProgress {
  /** Keyed by contentId. An item without an entry is new. */
  answerHistories: ReadonlyMap<string, AnswerHistory>;
  /** Has an entry for each game that the child has opened. */
  games: ReadonlyMap<GameId, GameProgress>;
}

export const EMPTY_PROGRESS: ChildProgress = {
  seenLetterIndexes: new Set(),
  tracedLetterIndexes: new Set(),
  answerHistories: new Map(),
  games: new Map(),
};

export function hasOpenedGame(
  progress: ChildProgress,
  gameId: GameId,
): boolean {
  return progress.games.has(gameId);
}

export function getGameProgress(
  progress: ChildProgress,
  gameId: GameId,
): GameProgress {
  return progress.games.get(gameId) ?? {gameId, roundCount: 0, skillLevel: 0};
}

export function getTotalRoundCount(progress: ChildProgress): number {
  return sumBy([...progress.games.values()], game => game.roundCount);
}

export function addOpenedGame(
  progress: ChildProgress,
  gameId: GameId,
): ChildProgress {
  const game = getGameProgress(progress, gameId);
  return {...progress, games: new Map(progress.games).set(gameId, game)};
}

export function addLetterIndex(
  progress: ChildProgress,
  setName: keyof LetterProgress,
  letterIndex: number,
): ChildProgress {
  if (progress[setName].has(letterIndex)) {
    return progress;
  }
  return {...progress, [setName]: new Set(progress[setName]).add(letterIndex)};
}
