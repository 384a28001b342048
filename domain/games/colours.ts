import type {Word} from '../../content/words';
import type {Difficulty} from '../types';
import {generateWordChoices, type ChoiceItem} from './multipleChoice';

const BALLOON_COUNT: Record<Difficulty, number> = {easy: 3, hard: 4};

export function generateColoursRound(
  candidates: readonly Word[],
  difficulty: Difficulty,
): ChoiceItem<Word>[] {
  return generateWordChoices(candidates, BALLOON_COUNT[difficulty]);
}
