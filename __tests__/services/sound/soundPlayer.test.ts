import {MUSIC_DURATION_MS} from '../../../test/fakeAudio';
import {
  advanceByClips,
  createPlayer,
  createPlayerWithRecording,
  RECORDING_PATH,
} from '../../../test/soundPlayerFixtures';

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
