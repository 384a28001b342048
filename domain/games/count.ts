import {shuffle} from 'es-toolkit/array';
import {getWord, getWordsInCategory, type Word} from '../../content/words';
import type {Difficulty} from '../types';
import {generateWordChoices, type ChoiceItem} from './multipleChoice';

const MAX_COUNT: Record<Difficulty, number> = {easy: 5, hard: 10};

/** The words for 1 to 10, in counting order. */
export const NUMBER_WORDS: readonly Word[] = getWordsInCategory('number');

/** Beach and picnic words whose picture shows exactly one object. */
const COUNTABLE_WORDS = [
  'shell',
  'crab',
  'turtle',
  'fish',
  'octopus',
  'hermit-crab',
  'lobster',
  'mango',
  'apple',
  'orange',
  'pineapple',
  'ball',
  'bucket',
  'hat',
  'butterfly',
  'biscuit',
].map(getWord);

export interface CountItem extends ChoiceItem<Word> {
  count: number;
  picturedWord: Word;
  /** True when each choice also shows its number as dots. */
  hasDots: boolean;
}

function getNumberValue(numberWord: Word): number {
  return NUMBER_WORDS.indexOf(numberWord) + 1;
}

export function generateCountRound(
  candidates: readonly Word[],
  difficulty: Difficulty,
): CountItem[] {
  const numberWords = candidates.filter(
    word => getNumberValue(word) <= MAX_COUNT[difficulty],
  );
  const picturedWords = shuffle(COUNTABLE_WORDS);
  return generateWordChoices(numberWords).map((item, index) => ({
    ...item,
    count: getNumberValue(item.answer),
    picturedWord: picturedWords[index],
    hasDots: difficulty === 'easy',
  }));
}
