import {haveSimilarShape, haveSimilarSound} from '../content/confusableLetters';

export function listLookAlikes(letters, target) {
  return letters.filter(
    letter => letter !== target && haveSimilarShape(letter, target),
  );
}

/** Returns the letters that sound like a different one of letters. */
export function listSoundAlikes(letters) {
  return letters.filter(letter =>
    letters.some(other => other !== letter && haveSimilarSound(letter, other)),
  );
}
