import {createStore, del, get, keys, set} from 'idb-keyval';
import {CLIPS} from '../assets/clips';
import type {AudioChannel, AudioService, AudioSource} from '../services/types';

/** The autoplay policy rejects play() until the user's first tap or key press. */
const userActivation = new Promise(resolve => {
  addEventListener('pointerup', resolve, {capture: true, once: true});
  addEventListener('keydown', resolve, {capture: true, once: true});
});

/** Resolves when playback ends or signal aborts. */
async function playUrl(url: string, signal: AbortSignal): Promise<void> {
  if (signal.aborted) {
    return;
  }
  const element = new Audio(url);
  try {
    await new Promise((resolve, reject) => {
      element.onended = resolve;
      element.onerror = () => reject(new Error(`Cannot decode url "${url}"`));
      signal.onabort = resolve;
      userActivation
        .then(() => (signal.aborted ? undefined : element.play()))
        .catch(reject);
    });
  } finally {
    // Stops the element and releases its decoder.
    element.removeAttribute('src');
    element.load();
  }
}

async function stopRecorder(recorder: MediaRecorder): Promise<Blob> {
  const event = await new Promise<BlobEvent>(resolve => {
    recorder.ondataavailable = resolve;
    recorder.stop();
  });
  recorder.stream.getTracks().forEach(track => track.stop());
  return event.data;
}

export function createBrowserAudio(storageName: string): AudioService {
  const fileStore = createStore(`${storageName}-recordings`, 'files');
  const controllerByChannel = new Map<AudioChannel, AbortController>();
  let activeRecording: {recorder: MediaRecorder; filePath: string} | null =
    null;

  async function playFile(
    filePath: string,
    signal: AbortSignal,
  ): Promise<void> {
    const blob = await get<Blob>(filePath, fileStore);
    if (!blob) {
      throw new Error(`No recording at filePath "${filePath}"`);
    }
    const url = URL.createObjectURL(blob);
    await playUrl(url, signal).finally(() => URL.revokeObjectURL(url));
  }

  function play(source: AudioSource, channel: AudioChannel): Promise<void> {
    controllerByChannel.get(channel)?.abort();
    const controller = new AbortController();
    controllerByChannel.set(channel, controller);
    // In a web bundle, require() of an audio asset evaluates to its URL.
    return 'clipId' in source
      ? playUrl(String(CLIPS[source.clipId]), controller.signal)
      : playFile(source.filePath, controller.signal);
  }

  function listFiles(): Promise<string[]> {
    return keys<string>(fileStore);
  }

  return {
    play,
    async stopPlayback(channel) {
      controllerByChannel.get(channel)?.abort();
    },
    async record() {
      const stream = await navigator.mediaDevices.getUserMedia({audio: true});
      const recorder = new MediaRecorder(stream);
      recorder.start();
      activeRecording = {recorder, filePath: `${crypto.randomUUID()}.webm`};
      return activeRecording.filePath;
    },
    async stop() {
      if (!activeRecording) {
        return;
      }
      const {recorder, filePath} = activeRecording;
      activeRecording = null;
      const blob = await stopRecorder(recorder);
      if (blob.size === 0) {
        throw new Error(`The recording at filePath "${filePath}" is empty`);
      }
      await set(filePath, blob, fileStore);
    },
    exists: async filePath => (await listFiles()).includes(filePath),
    listFiles,
    delete: filePath => del(filePath, fileStore),
  };
}
