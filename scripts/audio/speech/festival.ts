import {readFile} from 'node:fs/promises';
import {sumBy} from 'es-toolkit';
import {runProgram} from '../runProgram';
import {type Segment, SIMPLE_VOWELS} from './phonemes';
import {toSampleCount} from './samples';

const PAUSE: Segment = {phone: 'pau', durationMs: 120};
const PITCH_HZ = {start: 135, onset: 145, peak: 168, glottalEnd: 140, end: 120};
const BYTES_PER_SAMPLE = 2;
/** Allocating Festival's default heap takes longer than synthesizing a word. */
const HEAP_CELL_COUNT = 500_000;

// The k-aa diphone has almost no release burst, so the hook selects k-a.
const VOICE_SETUP = `(begin
  (voice_telugu_NSK_diphone)
  (define (replace_k_aa_diphone utterance)
    (mapcar
      (lambda (segment)
        (if (and (string-equal (item.feat segment "p.name") "k")
                 (string-equal (item.name segment) "aa"))
          (item.set_feat segment "us_diphone_right" "a")))
      (utt.relation.items utterance 'Segment))
    utterance)
  (set! UniSyn_module_hooks (list replace_k_aa_diphone)))`;

type PitchTarget = [offsetMs: number, pitchHz: number];

function formatSeconds(durationMs: number): string {
  return (durationMs / 1000).toFixed(3);
}

function formatSegment(
  {phone, durationMs}: Segment,
  pitchTargets: PitchTarget[] = [],
): string {
  const targets = pitchTargets.map(
    ([offsetMs, pitchHz]) => `(${formatSeconds(offsetMs)} ${pitchHz})`,
  );
  return `(${phone} ${formatSeconds(durationMs)} ${targets.join(' ')})`;
}

/** A diphone into a pause decays early, so a final vowel is rendered too long. */
function extendFinalVowel(segment: Segment): Segment {
  if (!SIMPLE_VOWELS.includes(segment.phone)) {
    return segment;
  }
  const factor = segment.durationMs < 200 ? 1.8 : 1.25;
  return {...segment, durationMs: segment.durationMs * factor};
}

/** Returns phones that sustain or coarticulate the last phone and are then trimmed. */
function getCarrierSegments({phone, ending}: Segment): Segment[] {
  if (ending === 'velar-nasal') {
    return [
      {phone: 'g', durationMs: 60},
      {phone: 'a', durationMs: 100},
    ];
  }
  if (phone === 'uw') {
    return [
      {phone: 'p', durationMs: 80},
      {phone: 'uh', durationMs: 100},
    ];
  }
  return phone === 'y' ? [{phone: 'iy', durationMs: 100}] : [];
}

/** The pitch peaks on the first vowel and falls to the end of the word. */
function formatUtterance(segments: Segment[]): string {
  const firstVowelIndex = segments.findIndex(segment => segment.isVowel);
  const lastIndex = segments.length - 1;
  const wordRows = segments.map((segment, index) => {
    const targets: PitchTarget[] = [];
    if (index === firstVowelIndex) {
      targets.push(
        [1, PITCH_HZ.onset],
        [segment.durationMs * 0.4, PITCH_HZ.peak],
      );
    }
    if (index < lastIndex) {
      return formatSegment(segment, targets);
    }
    const endHz =
      segment.ending === 'glottal-stop' ? PITCH_HZ.glottalEnd : PITCH_HZ.end;
    targets.push([segment.durationMs * 0.99, endHz]);
    return formatSegment(extendFinalVowel(segment), targets);
  });
  const rows = [
    formatSegment(PAUSE, [[0, PITCH_HZ.start]]),
    ...wordRows,
    ...getCarrierSegments(segments[lastIndex]).map(segment =>
      formatSegment(segment),
    ),
    formatSegment(PAUSE, [[PAUSE.durationMs + 30, PITCH_HZ.end]]),
  ];
  return `(Utterance Segments (${rows.join(' ')}))`;
}

/** Evaluates Scheme `expressions` in order. */
export async function runFestival(expressions: string[]): Promise<void> {
  const stderr = await runProgram('festival', [
    '--heap',
    `${HEAP_CELL_COUNT}`,
    '--batch',
    ...expressions,
  ]);
  // Festival exits with status 0 after a missing diphone.
  if (stderr !== '') {
    throw new Error(`festival wrote to stderr: ${stderr}`);
  }
}

/** Returns the samples of `segments` alone, in -1..1. Overwrites `rawPath`. */
export async function synthesizeSegments(
  segments: Segment[],
  rawPath: string,
): Promise<number[]> {
  await runFestival([
    VOICE_SETUP,
    `(utt.save.wave (utt.synth ${formatUtterance(segments)}) ${JSON.stringify(rawPath)} 'raw)`,
  ]);
  const pcm = await readFile(rawPath);
  const startIndex = toSampleCount(PAUSE.durationMs);
  return Array.from(
    {length: toSampleCount(sumBy(segments, segment => segment.durationMs))},
    (_sample, index) =>
      pcm.readInt16LE((startIndex + index) * BYTES_PER_SAMPLE) / 2 ** 15,
  );
}
