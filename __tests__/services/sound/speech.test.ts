import {
  advanceByClips,
  createPlayer,
  createPlayerWithRecording,
  RECORDING_PATH,
} from '../../../test/soundPlayerFixtures';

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
