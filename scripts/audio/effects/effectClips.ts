import {type EffectClipId, MUSIC_CLIP_ID} from '../../../content/clips';
import {runSox} from '../runProgram';
import type {Clip} from '../types';
import {renderScore} from './renderScore';
import {LAST_MINUTE_SCORE, MUSIC_SCORE, type Score, STAR_SCORE} from './scores';

function createSynthClip(
  id: EffectClipId,
  targetLufs: number,
  soxEffects: string,
): Clip {
  return {
    id,
    targetLufs,
    input: soxEffects,
    render: wavPath => runSox(['-r', '44100', '--null', wavPath], soxEffects),
  };
}

function createScoreClip(
  id: EffectClipId | typeof MUSIC_CLIP_ID,
  targetLufs: number,
  score: Score,
  soxEffects: string,
): Clip {
  return {
    id,
    targetLufs,
    input: [score, soxEffects],
    render: wavPath => renderScore(score, soxEffects, wavPath),
  };
}

export const EFFECT_CLIPS: Clip[] = [
  createSynthClip('pop', -24, 'synth 0.09 sine 380/1100 fade q 0.003 -0 0.08'),
  createSynthClip(
    'flip',
    -30,
    'synth 0.14 pinknoise bandpass 1800 1q fade h 0.05 -0 0.08',
  ),
  // A drop rings as a decaying, rising tone; the echoes are smaller droplets.
  createSynthClip(
    'splash',
    -26,
    'synth 0.16 sine 420/1700 fade t 0.004 -0 0.15 fade t 0 -0 0.15 echo 0.8 0.9 110 0.25 190 0.1',
  ),
  createScoreClip('star', -24, STAR_SCORE, 'trim 0 0.7 fade h 0 -0 0.4'),
  createScoreClip('chime', -26, LAST_MINUTE_SCORE, 'trim 0 2 fade h 0 -0 0.9'),
];

// The player cannot loop without a gap, so the music ends with a rest.
export const MUSIC_CLIP = createScoreClip(
  MUSIC_CLIP_ID,
  -35,
  MUSIC_SCORE,
  'trim 0 28 fade h 0 -0 1 pad 0 1.5',
);
