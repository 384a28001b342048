import {access, writeFile} from 'node:fs/promises';
import {sortBy} from 'es-toolkit';
import {type MidiEvent, writeMidi} from 'midi-file';
import {runProgram, runSox} from '../runProgram';
import type {Part, Score} from './scores';

const SOUNDFONT_PATH = '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const TICKS_PER_BEAT = 480;
const RELEASE_TICKS = 2 * TICKS_PER_BEAT;

function createTrack(
  {program, velocity, notes}: Part,
  channel: number,
): MidiEvent[] {
  const noteEvents = sortBy(
    notes.flatMap(({pitch, startBeat, beatCount}) => [
      {type: 'noteOn' as const, pitch, beat: startBeat},
      {type: 'noteOff' as const, pitch, beat: startBeat + beatCount},
    ]),
    ['beat'],
  );
  const ticks = noteEvents.map(({beat}) => Math.round(beat * TICKS_PER_BEAT));
  return [
    {type: 'programChange', deltaTime: 0, channel, programNumber: program},
    ...noteEvents.map(({type, pitch}, index) => ({
      type,
      deltaTime: ticks[index] - (ticks[index - 1] ?? 0),
      channel,
      noteNumber: pitch,
      velocity,
    })),
    {type: 'endOfTrack', deltaTime: RELEASE_TICKS},
  ];
}

function encodeMidi({beatsPerMinute, parts}: Score): Uint8Array {
  const tempoTrack: MidiEvent[] = [
    {
      type: 'setTempo',
      deltaTime: 0,
      microsecondsPerBeat: 60_000_000 / beatsPerMinute,
    },
    {type: 'endOfTrack', deltaTime: 0},
  ];
  const tracks = [tempoTrack, ...parts.map(createTrack)];
  return Uint8Array.from(
    writeMidi({
      header: {
        format: 1,
        numTracks: tracks.length,
        ticksPerBeat: TICKS_PER_BEAT,
      },
      tracks,
    }),
  );
}

/** Plays `score` with FluidSynth and writes it, in mono, through `soxEffects`. */
export async function renderScore(
  score: Score,
  soxEffects: string,
  wavPath: string,
): Promise<void> {
  const midiPath = `${wavPath}.mid`;
  const stereoPath = `${wavPath}.stereo.wav`;
  // FluidSynth exits with status 0 when the SoundFont is missing.
  await access(SOUNDFONT_PATH);
  await writeFile(midiPath, encodeMidi(score));
  await runProgram('fluidsynth', [
    '--no-midi-in',
    '--no-shell',
    '--chorus=0',
    '--gain=0.8',
    '--sample-rate=44100',
    '--audio-file-format=s24',
    `--fast-render=${stereoPath}`,
    SOUNDFONT_PATH,
    midiPath,
  ]);
  await runSox([stereoPath, wavPath], `channels 1 ${soxEffects}`);
}
