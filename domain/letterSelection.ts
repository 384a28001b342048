import {partition, shuffle, uniqWith} from 'es-toolkit/array';
import {haveSimilarShape, haveSimilarSound} from '../content/confusableLetters';
import {LETTERS, type Letter} from '../content/letters';
import type {Difficulty} from './types';

/**
 * Returns count letters that sound unlike answer and unlike each other. Letters
 * that look like answer come first on hard difficulty, and never on easy.
 */
export function selectDistractorLetters(
  answer: Letter,
  count: number,
  difficulty: Difficulty,
): Letter[] {
  const [lookAlikes, otherLetters] = partition(
    shuffle(LETTERS).filter(
      letter => letter !== answer && !haveSimilarSound(letter, answer),
    ),
    letter => haveSimilarShape(letter, answer),
  );
  const candidates =
    difficulty === 'hard' ? [...lookAlikes, ...otherLetters] : otherLetters;
  return uniqWith(candidates, haveSimilarSound).slice(0, count);
}
