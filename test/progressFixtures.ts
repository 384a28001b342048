import {EMPTY_PROGRESS} from '../domain/progress';
import {applyRound} from '../domain/scheduler';

export function createRound(overrides = {}) {
  return {
    gameId: 'find-word',
    startedAt: '2026-03-10T09:00:00.000Z',
    correct: 5,
    wrong: 0,
    starsEarned: 3,
    firstAnswers: [],
    ...overrides,
  };
}

/** Returns a round with one answer, by default right, for each content id. */
export function createAnsweredRound(contentIds, answerOverrides = {}) {
  return createRound({
    firstAnswers: contentIds.map(contentId => ({
      contentId,
      isCorrect: true,
      isAssisted: false,
      ...answerOverrides,
    })),
  });
}

/** Ten rounds span three due reviews, which mastery requires. */
export function createMasteringRounds(contentIds) {
  return Array(10).fill(createAnsweredRound(contentIds));
}

export function createProgress(rounds) {
  return rounds.reduce(applyRound, EMPTY_PROGRESS);
}
