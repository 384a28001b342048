import {chunk, shuffle} from 'es-toolkit/array';
import type {Letter} from '../../content/letters';
import {selectDistractorLetters} from '../letterSelection';
import type {Difficulty} from '../types';

export const TARGET_POP_COUNT = 8;
export const BUBBLE_COUNT = 12;
/** Each group of this many consecutive bubbles holds one target. */
const GROUP_SIZE = 3;

export interface BubblesItem {
  target: Letter;
  /** The letter of each bubble, in the order in which the bubbles enter. */
  letters: readonly Letter[];
}

export function generateBubblesRound(
  [target]: readonly Letter[],
  difficulty: Difficulty,
): BubblesItem[] {
  const distractorCount = BUBBLE_COUNT - BUBBLE_COUNT / GROUP_SIZE;
  const distractors = selectDistractorLetters(
    target,
    distractorCount,
    difficulty,
  );
  const letters = chunk(shuffle(distractors), GROUP_SIZE - 1).flatMap(group =>
    shuffle([target, ...group]),
  );
  return [{target, letters}];
}

export function listTargetIndexes({target, letters}: BubblesItem): number[] {
  return letters.flatMap((letter, index) => (letter === target ? [index] : []));
}
