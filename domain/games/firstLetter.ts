import {partition, sample, shuffle} from 'es-toolkit/array';
import {
  haveSimilarShape,
  haveSimilarSound,
} from '../../content/confusableLetters';
import {LETTERS, type Letter} from '../../content/letters';
import {getWordsInCategory, type Word} from '../../content/words';
import {ITEMS_PER_ROUND} from '../roundReducer';
import type {Difficulty} from '../types';
import {DEFAULT_CHOICE_COUNT, type ChoiceItem} from './multipleChoice';

const MAX_EASY_SYLLABLE_COUNT = 2;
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
        word.syllables.length <= MAX_EASY_SYLLABLE_COUNT,
    ),
  );
}

function selectChoices(answer: Letter, difficulty: Difficulty): Letter[] {
  const [similarLetters, otherLetters] = partition(
    shuffle(LETTERS.filter(letter => letter !== answer)),
    letter => haveSimilarShape(letter, answer),
  );
  const distractors =
    difficulty === 'hard' ? [...similarLetters, ...otherLetters] : otherLetters;

  const choices = [answer];
  for (const distractor of distractors) {
    if (
      choices.length < DEFAULT_CHOICE_COUNT &&
      !choices.some(choice => haveSimilarSound(choice, distractor))
    ) {
      choices.push(distractor);
    }
  }
  return shuffle(choices);
}

export function generateFirstLetterRound(
  candidates: readonly Letter[],
  difficulty: Difficulty,
): FirstLetterItem[] {
  return shuffle(candidates.slice(0, ITEMS_PER_ROUND)).map(answer => ({
    answer,
    choices: selectChoices(answer, difficulty),
    word: selectWord(answer, difficulty),
  }));
}
