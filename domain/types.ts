/** In Home order. Each id is also the PhraseId of the game's title. */
export const GAME_IDS = [
  'learn-letters',
  'find-word',
  'first-letter',
  'count',
  'memory-match',
  'build-word',
  'letter-bubbles',
  'colours',
  'trace-letters',
  'match-up',
  'word-search',
  'shapes',
] as const;

export type GameId = (typeof GAME_IDS)[number];

export type Difficulty = 'easy' | 'hard';

/** The fields of a child that a parent edits. */
export interface ChildProfile {
  name: string;
  avatarId: number;
  dailyLimitMin: number | null;
}

export interface Child extends ChildProfile {
  id: string;
  stars: number;
  /** ISO 8601, UTC. */
  createdAt: string;
}

export interface DailyUsage {
  childId: string;
  /** YYYY-MM-DD, local. */
  date: string;
  usedSec: number;
  bonusMin: number;
}

/** The first answer that a round received for one letter or word. */
export interface FirstAnswer {
  contentId: string;
  isCorrect: boolean;
  /** True when a hint or trial and error led to the answer. */
  isAssisted: boolean;
}

export interface CompletedRound {
  gameId: GameId;
  /** ISO 8601, UTC. */
  startedAt: string;
  correct: number;
  wrong: number;
  starsEarned: number;
  firstAnswers: readonly FirstAnswer[];
}

export interface RoundResult extends Omit<CompletedRound, 'firstAnswers'> {
  id: string;
  childId: string;
}

/** A parent's recording of one letter or word. */
export interface Recording {
  contentId: string;
  filePath: string;
  durationMs: number;
  /** ISO 8601, UTC. */
  recordedAt: string;
}
