export const DURATIONS_MS = {
  shortVowel: 125,
  longVowel: 270,
  diphthongOffglide: 170,
  defaultConsonant: 90,
  prenasal: 65,
  stopAfterPrenasal: 50,
  nasalCoda: 150,
  linkingNasal: 110,
  thaaGlide: 100,
  palatalGlide: 50,
  linkingGlide: 40,
};

export const CONSONANT_DURATIONS_MS: Partial<Record<string, number>> = {
  r: 55,
  D: 75,
  L: 80,
  v: 80,
  y: 80,
  h: 100,
  T: 100,
  p: 105,
  th: 105,
  j: 110,
  k: 110,
  z: 120,
  f: 130,
  ch: 130,
  s: 140,
  sh: 140,
};

export const GEMINATE_FACTOR = 2.2;

export const FINAL_VOWEL_FACTOR = 1.32;
