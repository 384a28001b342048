import {sumBy} from 'es-toolkit/math';
import {getFirstLetterIndex, splitGraphemes} from '../content/orthography';

/** Advance widths of Noto Sans Thaana Medium, in alphabet order. */
const LETTER_WIDTHS_EM = [
  0.33, 0.54, 0.67, 0.49, 0.55, 0.39, 0.46, 0.46, 0.44, 0.39, 0.39, 0.54, 0.48,
  0.39, 0.43, 0.59, 0.79, 0.39, 0.44, 0.49, 0.58, 0.4, 0.5, 0.5,
];
const OTHER_CHARACTER_WIDTH_EM = 0.5;
const ROUNDING_TOLERANCE_EM = 0.1;

export const THAANA_LINE_HEIGHT_EM = 1.6;

/** Marks overhang the first and last letter by up to 0.13 em. */
export const THAANA_PADDING_EM = 0.16;

/** Returns the largest font size, up to maxSize, at which text fits maxWidth. */
export function fitThaanaSize(
  text: string,
  maxSize: number,
  maxWidth: number,
): number {
  const textWidthEm = sumBy(
    splitGraphemes(text),
    grapheme =>
      LETTER_WIDTHS_EM[getFirstLetterIndex(grapheme)] ??
      OTHER_CHARACTER_WIDTH_EM,
  );
  const totalWidthEm =
    textWidthEm + 2 * THAANA_PADDING_EM + ROUNDING_TOLERANCE_EM;
  return Math.floor(Math.min(maxSize, maxWidth / totalWidthEm));
}
