const FIRST_LETTER_CODE_POINT = 0x0780;

export interface Fili {
  mark: string;
  name: string;
  latin: string;
}

/** The ten vowel marks, in the order in which they are chanted. */
export const FILI: readonly Fili[] = [
  {mark: '\u07A6', name: 'abafili', latin: 'a'},
  {mark: '\u07A7', name: 'aabaafili', latin: 'aa'},
  {mark: '\u07A8', name: 'ibifili', latin: 'i'},
  {mark: '\u07A9', name: 'eebeefili', latin: 'ee'},
  {mark: '\u07AA', name: 'ubufili', latin: 'u'},
  {mark: '\u07AB', name: 'ooboofili', latin: 'oo'},
  {mark: '\u07AC', name: 'ebefili', latin: 'e'},
  {mark: '\u07AD', name: 'eybeyfili', latin: 'ey'},
  {mark: '\u07AE', name: 'obofili', latin: 'o'},
  {mark: '\u07AF', name: 'oaboafili', latin: 'oa'},
];

export const SUKUN = '\u07B0';

/** Returns the alphabet index of the first letter of a Thaana text. */
export function getFirstLetterIndex(thaana: string): number {
  return thaana.charCodeAt(0) - FIRST_LETTER_CODE_POINT;
}

/** Splits text into graphemes: each character with the mark that it carries. */
export function splitGraphemes(thaana: string): string[] {
  return thaana.match(/.[\u07A6-\u07B0]?/g) ?? [];
}

export function containsThaana(text: string): boolean {
  return /[\u0780-\u07B1]/.test(text);
}
