import {createSoundPlayer} from '../../../services/sound/soundPlayer';
import {
  CLIP_DURATION_MS,
  createFakeAudio,
  MUSIC_DURATION_MS,
} from '../../../test/fakeAudio';

const RECORDING_PATH = 'haa.m4a';

function createPlayer() {
  const audio = createFakeAudio();
  const filePaths = new Map();
  const onFileMissing = jest.fn();
  const player = createSoundPlayer(audio, {
    getFilePath: contentId => filePaths.get(contentId),
    onFileMissing,
  });
  return {audio, player, filePaths, onFileMissing};
}

function createPlayerWithRecording() {
  const context = createPlayer();
  context.filePaths.set('letter-haa', RECORDING_PATH);
  context.audio.files.add(RECORDING_PATH);
  return context;
}

function advanceByClips(clipCount) {
  return jest.advanceTimersByTimeAsync(clipCount * CLIP_DURATION_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('speech', () => {
  test('starts each clip when the previous one ends', async () => {
    const {audio, player} = createPlayer();

    player.speak(['letter-haa', 'word-fish', 'word-cat']);
    await advanceByClips(1);

    expect(audio.getPlayedClipIds()).toEqual(['letter-haa', 'word-fish']);
  });

  test('reports the index of each clip as it starts', async () => {
    const {player} = createPlayer();
    const onClipStart = jest.fn();

    player.speak(['letter-haa', 'word-fish', 'word-cat'], onClipStart);
    await advanceByClips(1);

    expect(onClipStart.mock.calls).toEqual([[0], [1]]);
  });

  test('resolves with true after the last clip', async () => {
    const {player} = createPlayer();

    const result = player.speak(['letter-haa', 'word-fish']);
    await advanceByClips(2);

    await expect(result).resolves.toBe(true);
  });

  describe.each([
    ['new speech', player => player.speak(['word-cat'])],
    ['feedback', player => player.playFeedback('wow')],
    ['playFile', player => player.playFile(RECORDING_PATH)],
    ['stopSpeech', player => player.stopSpeech()],
    ['stopAll', player => player.stopAll()],
  ])('interrupted by %s', (_name, interruptSpeech) => {
    test('resolves with false at once', async () => {
      const {player} = createPlayer();
      const result = player.speak(['letter-haa']);

      interruptSpeech(player);

      await expect(result).resolves.toBe(false);
    });

    test('drops its remaining clips', async () => {
      const {audio, player} = createPlayer();
      player.speak(['letter-haa', 'word-fish']);

      interruptSpeech(player);
      await advanceByClips(5);

      expect(audio.getPlayedClipIds()).not.toContain('word-fish');
    });
  });

  test('an empty list of clips stops the earlier speech', () => {
    const {audio, player} = createPlayer();
    player.speak(['word-fish']);

    player.speak([]);

    expect(audio.getActiveChannels()).toEqual([]);
  });
});

describe('feedback and effects', () => {
  test('a prompt does not cut off "wow"', async () => {
    const {audio, player} = createPlayer();
    player.playFeedback('wow');

    player.speak(['word-fish']);
    await advanceByClips(0.5);

    expect(audio.getActiveChannels()).toEqual(['feedback']);
  });

  test('only the latest waiting prompt plays after "wow"', async () => {
    const {audio, player} = createPlayer();
    player.playFeedback('wow');

    player.speak(['word-fish']);
    player.speak(['word-cat']);
    await advanceByClips(5);

    expect(audio.getPlayedClipIds()).toEqual(['wow', 'word-cat']);
  });

  test('a new "wow" replaces one that is still playing', () => {
    const {audio, player} = createPlayer();

    player.playFeedback('wow');
    player.playFeedback('wow');

    expect(audio.getPlayedClipIds('feedback')).toEqual(['wow', 'wow']);
  });

  test('an effect plays over speech', () => {
    const {audio, player} = createPlayer();
    player.speak(['word-fish']);

    player.playEffect('pop');

    expect(audio.getActiveChannels()).toEqual(['speech', 'effect']);
  });

  test('only speech plays while sfxOn is false', async () => {
    const {audio, player} = createPlayer();
    await player.updateConditions({sfxOn: false});

    player.speak(['letter-haa', 'word-fish']);
    player.playFeedback('wow');
    player.playFeedback('try-again');
    player.playEffect('pop');
    await advanceByClips(2);

    expect(audio.getPlayedClipIds()).toEqual(['letter-haa', 'word-fish']);
  });

  test('stopAll leaves only the music playing', () => {
    const {audio, player} = createPlayer();
    player.requestMusic();
    player.playFeedback('wow');
    player.playEffect('pop');

    player.stopAll();

    expect(audio.getActiveChannels()).toEqual(['music']);
  });
});

describe('waitForSilence', () => {
  test.each([
    [2.5, 0],
    [3, 1],
  ])(
    'after %d of 3 clips of feedback and speech, has resolved %d times',
    async (clipCount, expectedCallCount) => {
      const {player} = createPlayer();
      const onSilence = jest.fn();
      player.playFeedback('wow');
      player.waitForSilence().then(onSilence);
      player.speak(['letter-haa', 'word-fish']);

      await advanceByClips(clipCount);

      expect(onSilence).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test('does not wait for music or effects', async () => {
    const {player} = createPlayer();
    player.requestMusic();
    player.playEffect('pop');

    await expect(player.waitForSilence()).resolves.toBeUndefined();
  });
});

describe('failing audio', () => {
  test('speech completes when every play rejects', async () => {
    const {audio, player} = createPlayer();
    audio.failPlayback = true;

    await expect(player.speak(['letter-haa', 'word-fish'])).resolves.toBe(true);
  });

  test('speech completes by timeout when no end event arrives', async () => {
    const {audio, player} = createPlayer();
    audio.hangPlayback = true;
    player.playFeedback('wow');

    const result = player.speak(['word-fish']);
    await jest.advanceTimersByTimeAsync(10_000);

    await expect(result).resolves.toBe(true);
  });

  test('a timeout stops the channel', async () => {
    const {audio, player} = createPlayer();
    audio.hangPlayback = true;

    player.speak(['word-fish']);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(audio.getActiveChannels()).toEqual([]);
  });

  test('speech is interrupted even when stopPlayback rejects', async () => {
    const {audio, player} = createPlayer();
    jest.spyOn(audio, 'stopPlayback').mockRejectedValue(new Error('No player'));
    const result = player.speak(['word-fish']);

    player.stopSpeech();

    await expect(result).resolves.toBe(false);
  });
});

describe("a parent's recording", () => {
  test('plays instead of the bundled clip', async () => {
    const {audio, player} = createPlayerWithRecording();

    player.speak(['letter-haa', 'word-fish']);
    await advanceByClips(2);

    expect(audio.played.map(entry => entry.source)).toEqual([
      {filePath: RECORDING_PATH},
      {clipId: 'word-fish'},
    ]);
  });

  test('falls back to the bundled clip when its play rejects', async () => {
    const {audio, player} = createPlayerWithRecording();
    jest.spyOn(audio, 'play').mockRejectedValueOnce(new Error('Decoder error'));

    player.speak(['letter-haa']);
    await advanceByClips(1);

    expect(audio.getPlayedClipIds()).toEqual(['letter-haa']);
  });

  test('does not fall back over newer speech', async () => {
    const {audio, player} = createPlayerWithRecording();
    audio.files.clear();

    player.speak(['letter-haa']);
    player.speak(['word-fish']);
    await advanceByClips(2);

    expect(audio.getPlayedClipIds()).toEqual(['word-fish']);
  });

  test('is reported when its file is missing', async () => {
    const {audio, player, onFileMissing} = createPlayerWithRecording();
    audio.files.clear();

    player.speak(['letter-haa']);
    await advanceByClips(1);

    expect(onFileMissing.mock.calls).toEqual([['letter-haa']]);
  });

  test('is not reported when play rejects but the file exists', async () => {
    const {audio, player, onFileMissing} = createPlayerWithRecording();
    audio.failPlayback = true;

    player.speak(['letter-haa']);
    await advanceByClips(1);

    expect(onFileMissing).not.toHaveBeenCalled();
  });

  test('is not reported when exists rejects', async () => {
    const {audio, player, onFileMissing} = createPlayerWithRecording();
    audio.failPlayback = true;
    jest.spyOn(audio, 'exists').mockRejectedValue(new Error('I/O error'));

    player.speak(['letter-haa']);
    await advanceByClips(1);

    expect(onFileMissing).not.toHaveBeenCalled();
  });
});

describe('music', () => {
  test('restarts after its end', async () => {
    const {audio, player} = createPlayer();

    player.requestMusic();
    await jest.advanceTimersByTimeAsync(MUSIC_DURATION_MS + 1000);

    expect(audio.getPlayedClipIds('music')).toEqual(['music', 'music']);
  });

  test('retries a rejected play every 10 s', async () => {
    const {audio, player} = createPlayer();
    audio.failPlayback = true;

    player.requestMusic();
    await jest.advanceTimersByTimeAsync(25_000);

    expect(audio.getPlayedClipIds('music')).toHaveLength(3);
  });

  test('stops when the last request is released', async () => {
    const {audio, player} = createPlayer();
    const releaseMusic = player.requestMusic();

    releaseMusic();
    await jest.advanceTimersByTimeAsync(0);

    expect(audio.getActiveChannels()).toEqual([]);
  });

  test('does not restart when a request directly follows a release', async () => {
    const {audio, player} = createPlayer();
    const releaseMusic = player.requestMusic();
    const firstSource = audio.getCurrentSource('music');

    releaseMusic();
    player.requestMusic();
    await jest.advanceTimersByTimeAsync(1000);

    expect(audio.getCurrentSource('music')).toBe(firstSource);
  });

  test('does not play under speech that directly follows its release', () => {
    const {audio, player} = createPlayer();
    const releaseMusic = player.requestMusic();

    releaseMusic();
    player.speak(['word-fish']);

    expect(audio.getActiveChannels()).toEqual(['speech']);
  });

  test('stops when musicOn becomes false', async () => {
    const {audio, player} = createPlayer();
    player.requestMusic();

    await player.updateConditions({musicOn: false});

    expect(audio.getActiveChannels()).toEqual([]);
  });
});

describe.each([
  ['in the background', {isForeground: false}, {isForeground: true}],
  ['while recording', {isRecording: true}, {isRecording: false}],
])('%s', (_name, silentConditions, audibleConditions) => {
  test('every channel stops', async () => {
    const {audio, player} = createPlayer();
    player.requestMusic();
    player.speak(['word-fish']);
    player.playEffect('pop');

    await player.updateConditions(silentConditions);

    expect(audio.getActiveChannels()).toEqual([]);
  });

  test('nothing starts', async () => {
    const {audio, player} = createPlayerWithRecording();
    await player.updateConditions(silentConditions);

    player.requestMusic();
    player.speak(['word-fish']);
    player.playFile(RECORDING_PATH);
    player.playFeedback('wow');
    player.playEffect('pop');
    await advanceByClips(5);

    expect(audio.played).toEqual([]);
  });

  test('a scheduled music restart is cancelled', async () => {
    const {audio, player} = createPlayer();
    player.requestMusic();
    await jest.advanceTimersByTimeAsync(MUSIC_DURATION_MS);

    await player.updateConditions(silentConditions);
    await jest.advanceTimersByTimeAsync(MUSIC_DURATION_MS);

    expect(audio.getPlayedClipIds('music')).toHaveLength(1);
  });

  test('only the music resumes afterwards', async () => {
    const {audio, player} = createPlayer();
    player.requestMusic();
    player.speak(['letter-haa', 'word-fish']);
    await player.updateConditions(silentConditions);

    await player.updateConditions(audibleConditions);

    expect(audio.getActiveChannels()).toEqual(['music']);
  });
});
