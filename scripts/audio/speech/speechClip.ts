import {writeFile} from 'node:fs/promises';
import {runSox} from '../runProgram';
import type {Clip} from '../types';
import {convertText, type Segment} from './phonemes';
import {renderWord} from './renderWord';
import {createSilence, SAMPLE_RATE} from './samples';

const SPEECH_LUFS = -20;
/** Short, because the app starts the next clip on the end event of this one. */
const EDGE_SILENCE_MS = 20;
const WORD_GAP_MS = 70;
// The all-pass stages lower the crest factor of the voice.
const VOICE_EFFECTS =
  'gain -6 highpass 90 highpass 90 allpass 350 1q allpass 700 1q allpass 1400 1q';

async function renderSpeech(
  words: Segment[][],
  wavPath: string,
): Promise<void> {
  const rawPath = `${wavPath}.raw`;
  const parts: number[][] = [];
  for (const [index, segments] of words.entries()) {
    parts.push(createSilence(index === 0 ? EDGE_SILENCE_MS : WORD_GAP_MS));
    parts.push(await renderWord(segments, rawPath));
  }
  parts.push(createSilence(EDGE_SILENCE_MS));

  await writeFile(rawPath, Float32Array.from(parts.flat()));
  await runSox(
    ['-t', 'f32', '-r', `${SAMPLE_RATE}`, '-c', '1', rawPath, wavPath],
    VOICE_EFFECTS,
  );
}

export function createSpeechClip(id: string, thaana: string): Clip {
  const words = convertText(thaana);
  return {
    id,
    targetLufs: SPEECH_LUFS,
    input: words,
    render: wavPath => renderSpeech(words, wavPath),
  };
}
