import seedrandom from 'seedrandom';
import {synthesizeSegments} from './festival';
import type {Segment} from './phonemes';
import {
  applyFades,
  applyLowPass,
  getRms,
  mixSignals,
  scaleToRms,
  toSampleCount,
} from './samples';

const VOICED_OBSTRUENTS = ['b', 'dh', 'D', 'g', 'j', 'z'];
const VOICELESS_STOPS = ['p', 'th', 'T', 'k', 'ch'];
/** The closure of a word-initial voiceless stop holds only recording noise. */
const INITIAL_CLOSURE_MS = 45;

function substitutePhones(
  segments: Segment[],
  phones: string[],
  substitute: string,
): Segment[] {
  return segments.map(segment => ({
    ...segment,
    phone: phones.includes(segment.phone) ? substitute : segment.phone,
  }));
}

function splitBySegment(samples: number[], segments: Segment[]): number[][] {
  const remaining = [...samples];
  return segments.map(({durationMs}) =>
    remaining.splice(0, toSampleCount(durationMs)),
  );
}

/** Lowers a segment by `depth` (0..1) and leaves its edges continuous. */
function attenuateSegment(samples: number[], depth: number): number[] {
  const faded = applyFades(samples, 15, 10);
  return samples.map((sample, index) => sample - depth * faded[index]);
}

/** The voice's f starts with a silent closure, so noise above 1 kHz replaces it. */
function addFrication(samples: number[], wordRms: number): number[] {
  const random = seedrandom('frication');
  const noise = samples.map(() => random() - 0.5);
  const lowBand = applyLowPass(noise, 0.33);
  const highBand = noise.map((sample, index) => sample - lowBand[index]);
  return mixSignals(
    attenuateSegment(samples, 0.9),
    applyFades(scaleToRms(highBand, wordRms * 0.07), 40, 10),
  );
}

/** Adds the band below 400 Hz of the same segment rendered as n. */
function addVoicing(
  samples: number[],
  nasalSamples: number[],
  wordRms: number,
): number[] {
  let voicing = nasalSamples;
  for (let stage = 0; stage < 3; stage++) {
    voicing = applyLowPass(voicing, 0.15);
  }
  return mixSignals(
    samples,
    applyFades(scaleToRms(voicing, wordRms * 0.25), 15, 10),
  );
}

/** The voice has no z, and its word-initial voiced stops are weakly voiced. */
function needsVoicing({phone}: Segment, index: number): boolean {
  return phone === 'z' || (index === 0 && VOICED_OBSTRUENTS.includes(phone));
}

function shapeEdges(samples: number[], segments: Segment[]): number[] {
  const fadeOutMs = segments.at(-1)?.ending === 'glottal-stop' ? 15 : 80;
  return VOICELESS_STOPS.includes(segments[0].phone)
    ? applyFades(
        samples.slice(toSampleCount(INITIAL_CLOSURE_MS)),
        15,
        fadeOutMs,
      )
    : applyFades(samples, 5, fadeOutMs);
}

/** Returns one word with no silence around it. Overwrites `rawPath`. */
export async function renderWord(
  segments: Segment[],
  rawPath: string,
): Promise<number[]> {
  const samples = await synthesizeSegments(
    substitutePhones(segments, ['z'], 's'),
    rawPath,
  );
  const nasalSamples = segments.some(needsVoicing)
    ? await synthesizeSegments(
        substitutePhones(segments, VOICED_OBSTRUENTS, 'n'),
        rawPath,
      )
    : [];
  const nasalParts = splitBySegment(nasalSamples, segments);
  const wordRms = getRms(samples);

  const corrected = splitBySegment(samples, segments).flatMap((part, index) => {
    const segment = segments[index];
    if (segment.phone === 'f') {
      return addFrication(part, wordRms);
    }
    if (needsVoicing(segment, index)) {
      const base = segment.phone === 'z' ? attenuateSegment(part, 0.5) : part;
      return addVoicing(base, nasalParts[index], wordRms);
    }
    return part;
  });
  return shapeEdges(corrected, segments);
}
