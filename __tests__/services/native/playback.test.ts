import '../../../test/nativeDoubles/installNativeDoubles';
import {Image} from 'react-native';
import {createAudioService} from '../../../services/native/audioService';
import {
  finishPlayback,
  getPlayingUris,
  getStartedUris,
  START_LATENCY_MS,
} from '../../../test/nativeDoubles/hybridSound';
import {files} from '../../../test/nativeDoubles/reactNativeFs';

const FIRST_SOURCE = {filePath: 'first.m4a'};
const SECOND_SOURCE = {filePath: 'second.m4a'};
const FIRST_URI = '/container/Documents/recordings/first.m4a';
const SECOND_URI = '/container/Documents/recordings/second.m4a';

let audio;

/** The status of the returned object follows the promise of play(). */
function requestPlayback(source, channel = 'speech') {
  const playback = {status: 'pending'};
  audio.play(source, channel).then(
    () => (playback.status = 'resolved'),
    () => (playback.status = 'rejected'),
  );
  return playback;
}

async function startPlayback(source, channel) {
  const playback = requestPlayback(source, channel);
  await jest.runAllTimersAsync();
  return playback;
}

beforeEach(() => {
  files.add(FIRST_URI).add(SECOND_URI);
  audio = createAudioService();
});

describe('a bundled clip', () => {
  test.each([
    {
      build: 'an Android release',
      resolvedUri: 'assets_audio_wow',
      expectedUri: 'android.resource://com.akurudhoni.app/raw/assets_audio_wow',
    },
    {
      build: 'an iOS release',
      resolvedUri: 'file:///AkuruDhoni.app/assets/wow.mp3',
      expectedUri: 'file:///AkuruDhoni.app/assets/wow.mp3',
    },
    {
      build: 'a debug',
      resolvedUri: 'http://localhost:8081/assets/wow.mp3',
      expectedUri: 'http://localhost:8081/assets/wow.mp3',
    },
  ])('plays in $build build', async ({resolvedUri, expectedUri}) => {
    jest
      .spyOn(Image, 'resolveAssetSource')
      .mockReturnValueOnce({uri: resolvedUri});

    await startPlayback({clipId: 'wow'});

    expect(getPlayingUris()).toEqual([expectedUri]);
  });

  test('rejects for an unknown clipId', async () => {
    await expect(audio.play({clipId: 'unknown'}, 'speech')).rejects.toThrow(
      'received "unknown"',
    );
  });
});

describe('the promise of play', () => {
  test('is pending during playback', async () => {
    const playback = await startPlayback(FIRST_SOURCE);

    expect(playback.status).toBe('pending');
  });

  test.each([
    ['ends', () => finishPlayback(FIRST_URI)],
    ['is stopped', () => audio.stopPlayback('speech')],
    ['is replaced', () => requestPlayback(SECOND_SOURCE)],
  ])('resolves when playback %s', async (_, endPlayback) => {
    const playback = await startPlayback(FIRST_SOURCE);

    endPlayback();
    await jest.runAllTimersAsync();

    expect(playback.status).toBe('resolved');
  });

  test('resolves when its start is superseded', async () => {
    const playback = requestPlayback(FIRST_SOURCE);
    await jest.advanceTimersByTimeAsync(START_LATENCY_MS / 2);

    await startPlayback(SECOND_SOURCE);

    expect(playback.status).toBe('resolved');
  });

  test('ignores a late end event of the previous source', async () => {
    await startPlayback(FIRST_SOURCE);
    finishPlayback(FIRST_URI);

    const playback = await startPlayback(SECOND_SOURCE);

    expect(playback.status).toBe('pending');
  });

  test('rejects for a missing file', async () => {
    const playback = await startPlayback({filePath: 'missing.m4a'});

    expect(playback.status).toBe('rejected');
  });
});

describe('a channel', () => {
  test('starts only the last of several rapid requests', async () => {
    requestPlayback(FIRST_SOURCE);
    requestPlayback(FIRST_SOURCE);

    await startPlayback(SECOND_SOURCE);

    expect(getStartedUris()).toEqual([SECOND_URI]);
  });

  test('is silent after a stop during a start', async () => {
    requestPlayback(FIRST_SOURCE);
    await jest.advanceTimersByTimeAsync(START_LATENCY_MS / 2);

    audio.stopPlayback('speech');
    await jest.runAllTimersAsync();

    expect(getPlayingUris()).toEqual([]);
  });

  test('plays after a failed start', async () => {
    await startPlayback({filePath: 'missing.m4a'});

    await startPlayback(FIRST_SOURCE);

    expect(getPlayingUris()).toEqual([FIRST_URI]);
  });

  test.each(['speech', 'feedback', 'effect'])(
    '%s overlaps the music',
    async channel => {
      await startPlayback(FIRST_SOURCE, 'music');

      await startPlayback(SECOND_SOURCE, channel);

      expect(getPlayingUris()).toEqual([FIRST_URI, SECOND_URI]);
    },
  );

  test('keeps playing when another channel stops', async () => {
    await startPlayback(FIRST_SOURCE, 'feedback');

    await audio.stopPlayback('speech');

    expect(getPlayingUris()).toEqual([FIRST_URI]);
  });
});
