import type {AnswerHistory} from './progress';
import type {FirstAnswer} from './types';

/** For each box, the number of rounds that pass before its items are due. */
const BOX_INTERVALS = [0, 2, 5, 15, 45, 135];
const LAST_BOX = BOX_INTERVALS.length - 1;
const MASTERED_BOX = 3;
const ASSISTED_INTERVAL = 2;

const NEW_HISTORY = {correctCount: 0, wrongCount: 0, box: 0, dueRoundCount: 0};

export function isMastered(history: AnswerHistory | undefined): boolean {
  return history !== undefined && history.box >= MASTERED_BOX;
}

export function isDue(history: AnswerHistory, roundCount: number): boolean {
  return history.dueRoundCount <= roundCount;
}

/** roundCount excludes the round in which the answer was given. */
export function applyAnswer(
  previousHistory: AnswerHistory | undefined,
  {contentId, isCorrect}: FirstAnswer,
  roundCount: number,
): AnswerHistory {
  const history = previousHistory ?? {contentId, ...NEW_HISTORY};
  const counts = {
    correctCount: history.correctCount + (isCorrect ? 1 : 0),
    wrongCount: history.wrongCount + (isCorrect ? 0 : 1),
  };
  // Small pools repeat items early; only spaced recall moves an item up.
  if (isCorrect && !isDue(history, roundCount)) {
    return {...history, ...counts};
  }
  const box = isCorrect ? Math.min(history.box + 1, LAST_BOX) : 0;
  const dueRoundCount = roundCount + 1 + BOX_INTERVALS[box];
  return {contentId, ...counts, box, dueRoundCount};
}

/** Keeps an item with only assisted answers from appearing in every round. */
export function postponeReview(
  history: AnswerHistory,
  roundCount: number,
): AnswerHistory {
  const dueRoundCount = Math.max(
    history.dueRoundCount,
    roundCount + 1 + ASSISTED_INTERVAL,
  );
  return {...history, dueRoundCount};
}
