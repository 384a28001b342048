import {partition, shuffle, uniqWith} from 'es-toolkit/array';
import {haveSimilarShape, haveSimilarSound} from '../content/confusableLetters';
import {LETTERS, type Letter} from '../content/letters';
import type {Difficulty} from './types';

/**
 * Returns distractorCount letters that sound unlike answer and unlike each
 * other. Letters of similar shape come first on hard, and are excluded on easy.
 */
export function selectDistractorLetters(
  answer: Letter,
  distractorCount: number,
  difficulty: Difficulty,
): Letter[] {
  const [similarLetters, otherLetters] = partition(
    shuffle(LETTERS).filter(
      letter => letter !== answer && !haveSimilarSound(letter, answer),
    ),
    letter => haveSimilarShape(letter, answer),
  );
  const candidates =
    difficulty === 'hard' ? [...similarLetters, ...otherLetters] : otherLetters;
  return uniqWith(candidates, haveSimilarSound).slice(0, distractorCount);
}
