import type {FeedbackClipId} from '../../../content/clips';
import {runProgram, runSox} from '../runProgram';
import {runFestival} from '../speech/festival';
import type {Clip} from '../types';
import {renderScore} from './renderScore';
import {SPARKLE_SCORE} from './scores';

const EXCLAIM_SCRIPT_PATH = 'scripts/audio/effects/exclaim.praat';
const TRIM_START = 'silence 1 0.005 1%';
const WOW_TEXT = 'wow';
const TRY_AGAIN_TEXT = 'Try again.';

async function renderEnglish(text: string, wavPath: string): Promise<void> {
  const untrimmedPath = `${wavPath}.untrimmed.wav`;
  await runFestival([
    '(voice_cmu_us_slt_arctic_hts)',
    // The lexicon's "wow" lacks the final w, and is recognized as "well".
    `(lex.add.entry '("wow" nil (((w aw w) 1))))`,
    `(utt.save.wave (SynthText "${text}") ${JSON.stringify(untrimmedPath)} 'riff)`,
  ]);
  await runSox(
    [untrimmedPath, wavPath],
    `norm -3 ${TRIM_START} reverse ${TRIM_START} fade h 0.04 reverse fade h 0.005 highpass 90 rate 44100`,
  );
}

async function renderWow(wavPath: string): Promise<void> {
  const flatPath = `${wavPath}.flat.wav`;
  const voicePath = `${wavPath}.voice.wav`;
  const sparklePath = `${wavPath}.sparkle.wav`;
  await renderEnglish(WOW_TEXT, flatPath);
  await runProgram('praat', [
    '--run',
    EXCLAIM_SCRIPT_PATH,
    flatPath,
    voicePath,
  ]);
  await renderScore(
    SPARKLE_SCORE,
    'trim 0 0.55 norm -13 fade h 0 -0 0.25 pad 0.4',
    sparklePath,
  );
  await runSox(
    ['--combine', 'mix', voicePath, sparklePath, wavPath],
    'fade h 0.01',
  );
}

export const FEEDBACK_CLIPS: (Clip & {id: FeedbackClipId})[] = [
  {
    id: 'wow',
    targetLufs: -19,
    input: [WOW_TEXT, SPARKLE_SCORE],
    render: renderWow,
  },
  {
    id: 'try-again',
    targetLufs: -23,
    input: TRY_AGAIN_TEXT,
    render: wavPath => renderEnglish(TRY_AGAIN_TEXT, wavPath),
  },
];
