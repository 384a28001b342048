import {sample} from 'es-toolkit/array';
import {clamp, range} from 'es-toolkit/math';

export const MAX_WRONG_ANSWERS = 3;
export const LOCKOUT_MS = 30_000;
export const MAX_ANSWER_DIGITS = 3;

interface GateQuestion {
  /** For example "seven times eight". */
  text: string;
  answer: number;
}

interface GateState {
  gateWrongCount: number;
  /** ISO 8601, UTC. */
  gateLockedUntil: string | null;
}

const NUMBER_WORDS: Readonly<Record<number, string>> = {
  6: 'six',
  7: 'seven',
  8: 'eight',
  9: 'nine',
  12: 'twelve',
  13: 'thirteen',
  14: 'fourteen',
  15: 'fifteen',
  16: 'sixteen',
  17: 'seventeen',
  18: 'eighteen',
  19: 'nineteen',
};

const FIRST_FACTORS = range(6, 10);
const SECOND_FACTORS = [...FIRST_FACTORS, ...range(12, 20)];

const QUESTIONS: readonly GateQuestion[] = FIRST_FACTORS.flatMap(first =>
  SECOND_FACTORS.map(second => ({
    text: `${NUMBER_WORDS[first]} times ${NUMBER_WORDS[second]}`,
    answer: first * second,
  })),
);

/** Returns a random question whose answer differs from that of previousQuestion. */
export function createGateQuestion(
  previousQuestion?: GateQuestion,
): GateQuestion {
  return sample(
    QUESTIONS.filter(({answer}) => answer !== previousQuestion?.answer),
  );
}

export function countWrongAnswer(state: GateState, nowMs: number): GateState {
  const gateWrongCount = state.gateWrongCount + 1;
  if (gateWrongCount < MAX_WRONG_ANSWERS) {
    return {gateWrongCount, gateLockedUntil: null};
  }
  return {
    gateWrongCount: 0,
    gateLockedUntil: new Date(nowMs + LOCKOUT_MS).toISOString(),
  };
}

/** At most LOCKOUT_MS, also after the device clock has been set back. */
export function getLockoutRemainingMs(
  gateLockedUntil: string | null,
  nowMs: number,
): number {
  if (!gateLockedUntil) {
    return 0;
  }
  return clamp(Date.parse(gateLockedUntil) - nowMs, 0, LOCKOUT_MS);
}
