import {createHash} from 'node:crypto';
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {difference, pick} from 'es-toolkit';
import type {Clip} from './types';

const AUDIO_DIRECTORY = 'assets/audio';
/** Holds, for each clip id, the checksum of the input that its MP3 was made from. */
const CHECKSUMS_PATH = 'scripts/audio/checksums.json';

export function getClipPath(clipId: string): string {
  return `${AUDIO_DIRECTORY}/${clipId}.mp3`;
}

function computeChecksum({input, targetLufs}: Clip): string {
  return createHash('sha256')
    .update(JSON.stringify([input, targetLufs]))
    .digest('hex')
    .slice(0, 16);
}

function readChecksums(): Record<string, string> {
  return JSON.parse(readFileSync(CHECKSUMS_PATH, 'utf8'));
}

function writeChecksums(checksums: Record<string, string>): void {
  const sorted = pick(checksums, Object.keys(checksums).sort());
  writeFileSync(CHECKSUMS_PATH, `${JSON.stringify(sorted, null, 2)}\n`);
}

/** Returns the clips whose MP3 is missing or was made from another input. */
export function findOutdatedClips(clips: Clip[]): Clip[] {
  const checksums = readChecksums();
  return clips.filter(
    clip =>
      checksums[clip.id] !== computeChecksum(clip) ||
      !existsSync(getClipPath(clip.id)),
  );
}

export function saveClip(clip: Clip, mp3Path: string): void {
  cpSync(mp3Path, getClipPath(clip.id));
  writeChecksums({...readChecksums(), [clip.id]: computeChecksum(clip)});
}

/** Deletes every file and checksum that is not of `clipIds`; returns the file count. */
export function removeStaleClips(clipIds: string[]): number {
  const stalePaths = difference(
    readdirSync(AUDIO_DIRECTORY).map(
      fileName => `${AUDIO_DIRECTORY}/${fileName}`,
    ),
    clipIds.map(getClipPath),
  );
  stalePaths.forEach(stalePath => rmSync(stalePath));
  writeChecksums(pick(readChecksums(), clipIds));
  return stalePaths.length;
}
