import {LETTERS, type Letter} from '../../content/letters';
import {FILI} from '../../content/orthography';

/** Returns the letter with each of the ten fili, in chanting order. */
export function getFiliSyllables(letter: Letter): string[] {
  return FILI.map(fili => letter.glyph + fili.mark);
}

/** Returns the first letter never seen, or else the first not opened in this round. */
export function suggestLetter(
  seenIndexes: ReadonlySet<number>,
  openedLetters: readonly Letter[],
): Letter | undefined {
  return (
    LETTERS.find(letter => !seenIndexes.has(letter.index)) ??
    LETTERS.find(letter => !openedLetters.includes(letter))
  );
}
