// The native half of react-native-nitro-sound. Follows Sound.kt and
// Sound.swift. Its delays need Jest's fake timers.
import {dirname} from 'node:path';
import {delay} from 'es-toolkit';
import {Platform} from 'react-native';
import {directories, files} from './reactNativeFs';

export const START_LATENCY_MS = 20;
const EVENT_LATENCY_MS = 5;
const MIN_ENCODABLE_DURATION_MS = 100;

const sounds = [];

export function resetSounds() {
  sounds.length = 0;
}

export function getPlayingUris() {
  return sounds.map(sound => sound.playingUri).filter(Boolean);
}

export function getStartedUris() {
  return sounds.flatMap(sound => sound.startedUris);
}

export function getActiveRecording() {
  return sounds.find(sound => sound.recording)?.recording ?? null;
}

/** Plays uri to its end, the only case in which the end event fires. */
export function finishPlayback(uri) {
  const sound = sounds.find(({playingUri}) => playingUri === uri);
  sound.playingUri = null;
  setTimeout(sound.endListener, EVENT_LATENCY_MS);
}

function canOpenUri(uri) {
  return /^(http|file|android\.resource):\/\//.test(uri) || files.has(uri);
}

export class HybridSound {
  playingUri = null;
  startedUris = [];
  endListener = null;
  playerGeneration = 0;
  recording = null;
  lastRecordingUri = null;

  constructor() {
    sounds.push(this);
  }

  addPlaybackEndListener(listener) {
    this.endListener = listener;
  }

  async startPlayer(uri) {
    const generation = ++this.playerGeneration;
    await delay(START_LATENCY_MS);
    // iOS has no such guard: a start that a stop overtook still plays.
    if (Platform.OS === 'android' && generation !== this.playerGeneration) {
      throw new Error('Player start was superseded');
    }
    if (!canOpenUri(uri)) {
      throw new Error(`Audio file does not exist at path: ${uri}`);
    }
    this.playingUri = uri;
    this.startedUris.push(uri);
    return uri;
  }

  async stopPlayer() {
    this.playerGeneration++;
    this.playingUri = null;
    return 'Player stopped';
  }

  async startRecorder(path, options) {
    await delay(START_LATENCY_MS);
    if (!directories.has(dirname(path))) {
      throw new Error("Recording setup failed: Directory doesn't exist");
    }
    files.add(path);
    this.recording = {path, options, startTimeMs: Date.now()};
    return `file://${path}`;
  }

  async stopRecorder() {
    if (!this.recording) {
      return this.lastRecordingUri ?? 'recorder already stopped';
    }
    const {path, startTimeMs} = this.recording;
    this.recording = null;
    const durationMs = Date.now() - startTimeMs;
    if (Platform.OS === 'android' && durationMs < MIN_ENCODABLE_DURATION_MS) {
      throw new Error('java.lang.RuntimeException: stop failed.');
    }
    this.lastRecordingUri = `file://${path}`;
    return this.lastRecordingUri;
  }
}
