import '../../../test/nativeDoubles/installNativeDoubles';
import {Platform} from 'react-native';
import {createAudioService} from '../../../services/native/audioService';
import {getActiveRecording} from '../../../test/nativeDoubles/hybridSound';
import {directories} from '../../../test/nativeDoubles/reactNativeFs';

const RECORDINGS_DIRECTORY = '/container/Documents/recordings';

let audio;

async function startRecording() {
  const filePathPromise = audio.record();
  await jest.runAllTimersAsync();
  return filePathPromise;
}

async function recordFile() {
  const filePath = await startRecording();
  await jest.advanceTimersByTimeAsync(1000);
  await audio.stop();
  return filePath;
}

beforeEach(() => {
  audio = createAudioService();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('record', () => {
  test('resolves with a relative filePath', async () => {
    expect(await startRecording()).toMatch(/^[\w-]+\.m4a$/);
  });

  test('passes a plain absolute path and no options', async () => {
    const filePath = await startRecording();

    expect(getActiveRecording()).toMatchObject({
      path: `${RECORDINGS_DIRECTORY}/${filePath}`,
      options: undefined,
    });
  });

  test('excludes the recordings directory from backups', async () => {
    await startRecording();

    expect(directories.get(RECORDINGS_DIRECTORY)).toEqual({
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('never targets an existing file', async () => {
    const firstFilePath = await recordFile();

    const secondFilePath = await recordFile();

    expect(await audio.listFiles()).toEqual([firstFilePath, secondFilePath]);
  });
});

describe('stop', () => {
  test('releases the microphone when called during the start', async () => {
    const calls = Promise.allSettled([audio.record(), audio.stop()]);

    await jest.runAllTimersAsync();
    await calls;

    expect(getActiveRecording()).toBeNull();
  });

  test('does not return the previous URI when idle', async () => {
    await recordFile();

    await expect(audio.stop()).resolves.toBeUndefined();
  });
});

describe('a recording that Android cannot encode', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await startRecording();
  });

  test('rejects on stop', async () => {
    await expect(audio.stop()).rejects.toThrow('stop failed');
  });

  test('does not block the next recording', async () => {
    await expect(audio.stop()).rejects.toThrow();

    const filePath = await recordFile();

    expect(await audio.exists(filePath)).toBe(true);
  });
});

describe('files', () => {
  test('listFiles is empty before the first recording', async () => {
    expect(await audio.listFiles()).toEqual([]);
  });

  test('exists is false for a missing file', async () => {
    expect(await audio.exists('missing.m4a')).toBe(false);
  });

  test('delete removes only the given file', async () => {
    const deletedFilePath = await recordFile();
    const keptFilePath = await recordFile();

    await audio.delete(deletedFilePath);

    expect(await audio.listFiles()).toEqual([keptFilePath]);
  });

  test('delete resolves for a missing file', async () => {
    await expect(audio.delete('missing.m4a')).resolves.toBeUndefined();
  });
});
