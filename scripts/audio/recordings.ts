import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {measureLoudness} from './loudness';
import {runFfmpeg} from './runProgram';
import type {Clip} from './types';

const EXTENSIONS = ['.wav', '.m4a', '.mp3'];
const MIN_RECORDING_LUFS = -60;
/** Sound this far below the loudness of a recording counts as room noise. */
const NOISE_MARGIN_DB = 22;

/** Returns the file path of each recording in `directory`, keyed by clip id. */
function findRecordings(
  directory: string,
  clipIds: string[],
): Map<string, string> {
  const recordings = new Map<string, string>();
  const fileNames = readdirSync(directory).filter(
    fileName => !fileName.startsWith('.') && fileName !== 'README.md',
  );
  for (const fileName of fileNames) {
    const filePath = path.join(directory, fileName);
    const {name: clipId, ext: extension} = path.parse(fileName.toLowerCase());
    if (!EXTENSIONS.includes(extension)) {
      throw new Error(
        `${filePath}: extension must be one of ${EXTENSIONS.join(', ')}`,
      );
    }
    if (!clipIds.includes(clipId)) {
      throw new Error(
        `${filePath}: no clip has the id "${clipId}"; \`npm run review\` lists the ids, such as "word-fish"`,
      );
    }
    if (recordings.has(clipId)) {
      throw new Error(
        `${filePath}: clip "${clipId}" already has the recording ${recordings.get(clipId)}`,
      );
    }
    recordings.set(clipId, filePath);
  }
  return recordings;
}

async function trimRecording(filePath: string, wavPath: string): Promise<void> {
  const monoPath = `${wavPath}.mono.wav`;
  await runFfmpeg(
    filePath,
    ['highpass=f=70'],
    ['-ac', '1', '-c:a', 'pcm_f32le', monoPath],
  );
  const {integratedLufs} = await measureLoudness(monoPath);
  if (integratedLufs < MIN_RECORDING_LUFS) {
    throw new Error(
      `${filePath} is silent: loudness must be at least ${MIN_RECORDING_LUFS} LUFS, measured ${integratedLufs}`,
    );
  }
  const thresholdDb = (integratedLufs - NOISE_MARGIN_DB).toFixed(1);
  // The 80 ms that start_silence keeps can hold a soft consonant such as h or f.
  const trimStart = `silenceremove=start_periods=1:start_threshold=${thresholdDb}dB:start_silence=0.08,afade=duration=0.01`;
  await runFfmpeg(
    monoPath,
    [trimStart, 'areverse', trimStart, 'areverse'],
    ['-c:a', 'pcm_f32le', wavPath],
  );
}

/** Makes each clip that has a recording in `directory` render from that file. */
export function applyRecordings(clips: Clip[], directory: string): Clip[] {
  const recordings = findRecordings(
    directory,
    clips.map(clip => clip.id),
  );
  return clips.map(clip => {
    const filePath = recordings.get(clip.id);
    if (!filePath) {
      return clip;
    }
    return {
      ...clip,
      input: readFileSync(filePath, 'base64'),
      render: wavPath => trimRecording(filePath, wavPath),
    };
  });
}
