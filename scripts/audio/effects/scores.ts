export interface Note {
  /** MIDI note number; 60 is middle C. */
  pitch: number;
  startBeat: number;
  beatCount: number;
}

export interface Part {
  /** General MIDI program number, from 0. */
  program: number;
  velocity: number;
  notes: Note[];
}

export interface Score {
  beatsPerMinute: number;
  parts: Part[];
}

const CELESTA = 8;
const VIBRAPHONE = 11;
const MARIMBA = 12;
const NYLON_GUITAR = 24;
const REST = 0;

/** Starts one pitch every `stepBeats`, and holds each for `beatCount`. */
function createNotes(
  pitches: number[],
  stepBeats: number,
  beatCount: number,
): Note[] {
  return pitches
    .map((pitch, index) => ({pitch, startBeat: index * stepBeats, beatCount}))
    .filter(note => note.pitch !== REST);
}

export const SPARKLE_SCORE: Score = {
  beatsPerMinute: 120,
  parts: [
    {
      program: CELESTA,
      velocity: 90,
      notes: createNotes([84, 88, 91, 96], 0.16, 1),
    },
  ],
};

export const STAR_SCORE: Score = {
  beatsPerMinute: 120,
  parts: [
    {program: CELESTA, velocity: 85, notes: createNotes([79, 84], 0.2, 1)},
  ],
};

/** A slow, falling major triad, unlike the quick, rising reward sounds. */
export const LAST_MINUTE_SCORE: Score = {
  beatsPerMinute: 80,
  parts: [
    {
      program: VIBRAPHONE,
      velocity: 55,
      notes: createNotes([79, 76, 72], 0.5, 1.5),
    },
  ],
};

const MELODY_BARS = [
  [72, 76, 79, 76],
  [81, REST, 76, REST],
  [77, 81, 79, 77],
  [74, REST, 79, REST],
  [76, 79, 84, 79],
  [81, 76, 72, REST],
  [77, 76, 74, 72],
  [74, REST, REST, REST],
  [72],
];
// C, A minor, F and G, as arpeggios.
const CHORD_BARS = [
  [48, 55, 64, 55],
  [45, 52, 60, 52],
  [53, 57, 60, 57],
  [43, 50, 59, 50],
];
const GUITAR_BARS = [...CHORD_BARS, ...CHORD_BARS, [48]];

export const MUSIC_SCORE: Score = {
  beatsPerMinute: 75,
  parts: [
    {
      program: MARIMBA,
      velocity: 62,
      notes: createNotes(MELODY_BARS.flat(), 1, 1),
    },
    {
      program: NYLON_GUITAR,
      velocity: 52,
      notes: createNotes(GUITAR_BARS.flat(), 1, 1.8),
    },
  ],
};
