import {shuffle} from 'es-toolkit/array';
import type {Word} from '../../content/words';
import {ITEMS_PER_ROUND} from '../roundReducer';
import {selectDistinctWords} from '../wordSelection';

export const DEFAULT_CHOICE_COUNT = 3;

export interface ChoiceItem<Choice> {
  answer: Choice;
  /** The answer and its distractors, in display order. */
  choices: Choice[];
}

/** Asks for the first candidates, with distractors drawn from all of them. */
export function generateWordChoices(
  candidates: readonly Word[],
  choiceCount = DEFAULT_CHOICE_COUNT,
): ChoiceItem<Word>[] {
  return shuffle(candidates.slice(0, ITEMS_PER_ROUND)).map(answer => ({
    answer,
    choices: shuffle(
      selectDistinctWords([answer, ...shuffle(candidates)], choiceCount),
    ),
  }));
}
