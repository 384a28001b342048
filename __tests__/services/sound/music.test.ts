import {MUSIC_DURATION_MS} from '../../../test/fakeAudio';
import {createPlayer} from '../../../test/soundPlayerFixtures';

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
