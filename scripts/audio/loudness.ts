import {runFfmpeg} from './runProgram';

const MAX_PEAK_DB = -2;

interface Loudness {
  integratedLufs: number;
  truePeakDb: number;
}

function parseLevel(summary: string, label: string): number {
  const match = summary.match(new RegExp(`${label}: +(-?[\\d.]+)`));
  // FFmpeg prints "-inf" for digital silence.
  return match ? Number(match[1]) : -Infinity;
}

export async function measureLoudness(filePath: string): Promise<Loudness> {
  // EBU R128 measures blocks of 400 ms, so a shorter clip needs padding.
  const log = await runFfmpeg(
    filePath,
    ['apad=pad_dur=0.4', 'ebur128=peak=true'],
    ['-f', 'null', '-'],
  );
  const summary = log.slice(log.lastIndexOf('Summary:'));
  return {
    integratedLufs: parseLevel(summary, 'I'),
    truePeakDb: parseLevel(summary, 'Peak'),
  };
}

/** Encodes at `targetLufs`, or lower where the peak would exceed MAX_PEAK_DB. */
export async function encodeAtLoudness(
  wavPath: string,
  mp3Path: string,
  targetLufs: number,
): Promise<void> {
  const {integratedLufs, truePeakDb} = await measureLoudness(wavPath);
  const gainDb = Math.min(
    targetLufs - integratedLufs,
    MAX_PEAK_DB - truePeakDb,
  );
  await runFfmpeg(
    wavPath,
    ['aresample=44100', `volume=${gainDb.toFixed(1)}dB`],
    ['-b:a', '64k', '-map_metadata', '-1', '-bitexact', mp3Path],
  );
}
