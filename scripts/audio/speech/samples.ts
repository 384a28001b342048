import {clamp} from 'es-toolkit';

/** The sample rate of the Festival voice, in Hz. */
export const SAMPLE_RATE = 16_000;

export function toSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000);
}

export function createSilence(durationMs: number): number[] {
  return new Array(toSampleCount(durationMs)).fill(0);
}

export function getRms(samples: number[]): number {
  const energy = samples.reduce((total, sample) => total + sample ** 2, 0);
  return Math.sqrt(energy / samples.length);
}

export function scaleToRms(samples: number[], targetRms: number): number[] {
  const gain = targetRms / getRms(samples);
  return samples.map(sample => sample * gain);
}

/** Adds two signals of equal length. */
export function mixSignals(first: number[], second: number[]): number[] {
  return first.map((sample, index) => sample + second[index]);
}

function getRaisedCosineGain(sampleOffset: number, fadeMs: number): number {
  const progress = clamp(sampleOffset / toSampleCount(fadeMs), 0, 1);
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

export function applyFades(
  samples: number[],
  fadeInMs: number,
  fadeOutMs: number,
): number[] {
  return samples.map(
    (sample, index) =>
      sample *
      getRaisedCosineGain(index, fadeInMs) *
      getRaisedCosineGain(samples.length - index, fadeOutMs),
  );
}

/** One-pole filter. A `coefficient` of 0.15 cuts at about 400 Hz, 0.33 at 1 kHz. */
export function applyLowPass(samples: number[], coefficient: number): number[] {
  let output = 0;
  return samples.map(sample => {
    output += coefficient * (sample - output);
    return output;
  });
}
