import {sample, shuffle} from 'es-toolkit/array';
import {LETTERS, type Letter} from '../../content/letters';
import {STARTER_WORDS} from '../../content/starterWords';
import {getWordsInCategory, type Word} from '../../content/words';
import {selectDistractorLetters} from '../letterSelection';
import {ITEMS_PER_ROUND} from '../roundReducer';
import type {Difficulty} from '../types';
import {DEFAULT_CHOICE_COUNT, type ChoiceItem} from './multipleChoice';

const OBJECT_WORDS = getWordsInCategory('object');

export interface FirstLetterItem extends ChoiceItem<Letter> {
  word: Word;
}

function getWordsStartingWith(letter: Letter): Word[] {
  return OBJECT_WORDS.filter(word => word.firstLetterIndex === letter.index);
}

/** Every letter that starts a word, which excludes shaviyani. */
export const INITIAL_LETTERS: readonly Letter[] = LETTERS.filter(
  letter => getWordsStartingWith(letter).length > 0,
);

function selectWord(letter: Letter, difficulty: Difficulty): Word {
  return sample(
    getWordsStartingWith(letter).filter(
      word =>
        difficulty === 'hard' ||
        word === letter.pictureWord ||
        STARTER_WORDS.includes(word),
    ),
  );
}

export function generateFirstLetterRound(
  candidates: readonly Letter[],
  difficulty: Difficulty,
): FirstLetterItem[] {
  return shuffle(candidates.slice(0, ITEMS_PER_ROUND)).map(answer => ({
    answer,
    choices: shuffle([
      answer,
      ...selectDistractorLetters(answer, DEFAULT_CHOICE_COUNT - 1, difficulty),
    ]),
    word: selectWord(answer, difficulty),
  }));
}
