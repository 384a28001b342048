import {
  FILI,
  getFirstLetterIndex,
  splitGraphemes,
  SUKUN,
} from '../../../content/orthography';

export interface Grapheme {
  consonant: string;
  /** A fili, sukun, or '' for a bare letter. */
  mark: string;
}

/** Alifu carries a vowel and has no sound of its own. */
export const ALIFU = '_';
/** In alphabet order. Capitals are retroflex. */
const CONSONANTS = 'h sh n r b L k _ v m f dh th l g ny s D z T y p j ch'.split(
  ' ',
);
const PRENASALISED_STOPS = ['b', 'dh', 'D', 'g'];
const NASALS = ['m', 'n', 'ny'];
/** Alifu, shaviyani and thaa lose their own sound under a sukun. */
const GLOTTAL_UNDER_SUKUN = [ALIFU, 'sh', 'th'];

export function getFiliIndex(grapheme?: Grapheme): number {
  return FILI.findIndex(fili => fili.mark === grapheme?.mark);
}

export function isPrenasal(
  {consonant, mark}: Grapheme,
  next?: Grapheme,
): boolean {
  return (
    consonant === 'n' &&
    mark === '' &&
    PRENASALISED_STOPS.some(stop => stop === next?.consonant)
  );
}

export function isGlottalSukun({consonant, mark}: Grapheme): boolean {
  return mark === SUKUN && GLOTTAL_UNDER_SUKUN.includes(consonant);
}

export function isNoonuSukun({consonant, mark}: Grapheme): boolean {
  return mark === SUKUN && consonant === 'n';
}

export function isGeminatedBy(
  previous: Grapheme,
  {consonant}: Grapheme,
): boolean {
  return isNoonuSukun(previous)
    ? NASALS.includes(consonant)
    : isGlottalSukun(previous) && consonant !== ALIFU && consonant !== 'h';
}

/** Throws on a spelling that no pronunciation rule covers. */
export function parseGraphemes(word: string): Grapheme[] {
  if (!/^([\u0780-\u0797][\u07A6-\u07B0]?)+$/.test(word)) {
    throw new Error(
      `word must hold only the 24 Thaana letters, each with at most one mark, received "${word}"`,
    );
  }
  const graphemes = splitGraphemes(word).map(text => ({
    consonant: CONSONANTS[getFirstLetterIndex(text)],
    mark: text.slice(1),
  }));
  graphemes.forEach((grapheme, index) => {
    if (grapheme.mark === '' && !isPrenasal(grapheme, graphemes[index + 1])) {
      throw new Error(
        `letter at index ${index} of "${word}" must carry a fili or sukun`,
      );
    }
    if (isGlottalSukun(grapheme) && getFiliIndex(graphemes[index - 1]) === -1) {
      throw new Error(
        `sukun at index ${index} of "${word}" must follow a fili`,
      );
    }
  });
  return graphemes;
}
