import {SUKUN} from '../../../content/orthography';
import {
  CONSONANT_DURATIONS_MS,
  DURATIONS_MS,
  FINAL_VOWEL_FACTOR,
  GEMINATE_FACTOR,
} from './durations';
import {
  ALIFU,
  getFiliIndex,
  type Grapheme,
  isGeminatedBy,
  isGlottalSukun,
  isNoonuSukun,
  isPrenasal,
  parseGraphemes,
} from './graphemes';

/** One sound of a word, named as in Festival's Telugu phone set. */
export interface Segment {
  phone: string;
  durationMs: number;
  isVowel?: boolean;
  /** A word-final sound that the voice lacks and the renderer constructs. */
  ending?: 'glottal-stop' | 'velar-nasal';
}

/** In the order of FILI: each short vowel, then its long form. */
export const SIMPLE_VOWELS = 'a aa ih iy uh uw eh ee oh oo'.split(' ');
const OPEN_VOWELS = ['a', 'aa'];
const CLOSE_FRONT_VOWELS = ['ih', 'iy'];
const ROUNDED_VOWELS = ['uh', 'uw', 'oh', 'oo'];
/** Keyed by the vowel that follows an open vowel. */
const DIPHTHONGS: Partial<Record<string, string>> = {ih: 'ay', uh: 'aw'};

/** Keyed by the following consonant; 'n' before any other. */
const ASSIMILATED_NASALS: Partial<Record<string, string>> = {
  b: 'm',
  p: 'm',
  D: 'N',
  T: 'N',
};

function createNasalBefore(next: Grapheme, durationMs: number): Segment {
  return {phone: ASSIMILATED_NASALS[next.consonant] ?? 'n', durationMs};
}

function getConsonantDurationMs(
  grapheme: Grapheme,
  previous?: Grapheme,
): number {
  if (previous && isPrenasal(previous, grapheme)) {
    return DURATIONS_MS.stopAfterPrenasal;
  }
  const durationMs =
    CONSONANT_DURATIONS_MS[grapheme.consonant] ?? DURATIONS_MS.defaultConsonant;
  return previous && isGeminatedBy(previous, grapheme)
    ? Math.round(durationMs * GEMINATE_FACTOR)
    : durationMs;
}

function convertConsonant(grapheme: Grapheme, previous?: Grapheme): Segment[] {
  const durationMs = getConsonantDurationMs(grapheme, previous);
  switch (grapheme.consonant) {
    case ALIFU:
      return [];
    case 'ny':
      return [
        {phone: 'n', durationMs},
        {phone: 'y', durationMs: DURATIONS_MS.palatalGlide},
      ];
    default:
      return [{phone: grapheme.consonant, durationMs}];
  }
}

function convertVowel(grapheme: Grapheme, next?: Grapheme): Segment[] {
  if (grapheme.mark === SUKUN) {
    return [];
  }
  const filiIndex = getFiliIndex(grapheme);
  const baseMs =
    filiIndex % 2 === 0 ? DURATIONS_MS.shortVowel : DURATIONS_MS.longVowel;
  const durationMs = next ? baseMs : Math.round(baseMs * FINAL_VOWEL_FACTOR);
  return [{phone: SIMPLE_VOWELS[filiIndex], durationMs, isVowel: true}];
}

function convertGlottalSukun(
  grapheme: Grapheme,
  previous: Grapheme,
  next?: Grapheme,
): Segment[] {
  const segments: Segment[] = [];
  const previousVowel = SIMPLE_VOWELS[getFiliIndex(previous)];
  if (
    grapheme.consonant === 'th' &&
    !CLOSE_FRONT_VOWELS.includes(previousVowel)
  ) {
    segments.push({phone: 'y', durationMs: DURATIONS_MS.thaaGlide});
  }
  if (next && !isGeminatedBy(grapheme, next)) {
    segments.push({phone: 'n', durationMs: DURATIONS_MS.linkingNasal});
  }
  return segments;
}

function convertNoonuSukun(grapheme: Grapheme, next?: Grapheme): Segment[] {
  const durationMs = DURATIONS_MS.nasalCoda;
  if (!next) {
    return [{phone: 'n', durationMs, ending: 'velar-nasal'}];
  }
  return isGeminatedBy(grapheme, next)
    ? []
    : [createNasalBefore(next, durationMs)];
}

function convertGrapheme(
  grapheme: Grapheme,
  index: number,
  graphemes: Grapheme[],
): Segment[] {
  const previous = graphemes[index - 1];
  const next = graphemes[index + 1];
  if (isPrenasal(grapheme, next)) {
    return [createNasalBefore(next, DURATIONS_MS.prenasal)];
  }
  if (isGlottalSukun(grapheme)) {
    return convertGlottalSukun(grapheme, previous, next);
  }
  if (isNoonuSukun(grapheme)) {
    return convertNoonuSukun(grapheme, next);
  }
  return [
    ...convertConsonant(grapheme, previous),
    ...convertVowel(grapheme, next),
  ];
}

/** The voice's vowel-to-vowel diphones contain silence, so none may be used. */
function linkVowels(first: Segment, second: Segment): Segment[] {
  const isFirstOpen = OPEN_VOWELS.includes(first.phone);
  const diphthong = DIPHTHONGS[second.phone];
  if (isFirstOpen && diphthong) {
    const durationMs = first.durationMs + DURATIONS_MS.diphthongOffglide;
    return [{...first, phone: diphthong, durationMs}];
  }
  const isRounded = ROUNDED_VOWELS.includes(
    isFirstOpen ? second.phone : first.phone,
  );
  const glide = {
    phone: isRounded ? 'v' : 'y',
    durationMs: DURATIONS_MS.linkingGlide,
  };
  return [first, glide, second];
}

export function convertWord(word: string): Segment[] {
  const graphemes = parseGraphemes(word);
  const segments: Segment[] = [];
  for (const segment of graphemes.flatMap(convertGrapheme)) {
    const previous = segments.at(-1);
    if (previous?.isVowel && segment.isVowel) {
      segments.splice(-1, 1, ...linkVowels(previous, segment));
    } else {
      segments.push(segment);
    }
  }
  if (isGlottalSukun(graphemes[graphemes.length - 1])) {
    segments[segments.length - 1].ending = 'glottal-stop';
  }
  return segments;
}

/** Returns the segments of each word of `thaana`. Punctuation is not spoken. */
export function convertText(thaana: string): Segment[][] {
  return thaana
    .replace(/[\u060C\u061F.!]/g, '')
    .trim()
    .split(/\s+/)
    .map(convertWord);
}
