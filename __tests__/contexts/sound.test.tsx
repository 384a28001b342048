import {getPhraseClipId} from '../../content/clips';
import {
  openGame,
  playToReward,
  renderGame,
  renderHome,
} from '../../test/childActions';
import {advanceTime, pressButton, setAppState} from '../../test/device';
import {
  findWordDriver,
  getPromptWord,
} from '../../test/gameDrivers/multipleChoice';
import {openSettings, passGate, toggleSwitch} from '../../test/parentActions';
import {renderApp} from '../../test/renderApp';

const MUSIC = {clipId: 'music'};

async function renderReward() {
  const services = await renderGame('find-word');
  await playToReward(findWordDriver);
  return services;
}

async function renderHomeWithSettingOff(switchName) {
  const services = await renderApp({children: [{name: 'Aisha'}]});
  await openSettings();
  await toggleSwitch(switchName);
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Aisha');
  return services;
}

describe('music', () => {
  test.each([
    ['the picker', renderApp],
    ['Home', renderHome],
    ['the reward', renderReward],
  ])('plays on %s by default', async (_name, renderScreen) => {
    const {audio} = await renderScreen();

    expect(audio.getCurrentSource('music')).toEqual(MUSIC);
  });

  test('does not restart between the picker and Home', async () => {
    const {audio} = await renderHome();

    await pressButton('Back');

    expect(audio.getPlayedClipIds('music')).toHaveLength(1);
  });

  test("has stopped when a game's first clip starts", async () => {
    const {audio} = await renderHome();
    const play = jest.spyOn(audio, 'play');
    const activeChannelsAtPlay = [];
    play.mockImplementation(async () => {
      activeChannelsAtPlay.push(audio.getActiveChannels());
    });

    await openGame('find-word');

    expect(activeChannelsAtPlay[0]).toEqual([]);
  });

  test('stops on Play again', async () => {
    const {audio} = await renderReward();

    await pressButton('Play again');

    expect(audio.getActiveChannels()).toEqual(['speech']);
  });

  test('does not play in the parent area', async () => {
    const {audio} = await renderApp();

    await passGate();

    expect(audio.getCurrentSource('music')).toBeNull();
  });

  test('does not play when Music is off', async () => {
    const {audio} = await renderHomeWithSettingOff('Music');

    expect(audio.getCurrentSource('music')).toBeNull();
  });

  test('stops in the background', async () => {
    const {audio} = await renderHome();

    await setAppState('background');

    expect(audio.getCurrentSource('music')).toBeNull();
  });

  test('resumes in the foreground', async () => {
    const {audio} = await renderHome();
    await setAppState('background');

    await setAppState('active');

    expect(audio.getCurrentSource('music')).toEqual(MUSIC);
  });
});

describe('in a game', () => {
  test('leaving stops every clip and resumes the music', async () => {
    const {audio} = await renderGame('find-word');
    await findWordDriver.answerCorrectly();

    await pressButton('Home');

    expect(audio.getActiveChannels()).toEqual(['music']);
  });

  test('the background drops the rest of the prompt', async () => {
    const {audio} = await renderGame('find-word');

    await setAppState('background');
    await advanceTime(10_000);

    expect(audio.getPlayedClipIds()).toEqual([getPhraseClipId('find-word')]);
  });

  test('Sound effects off silences "try again" and "wow"', async () => {
    const {audio} = await renderHomeWithSettingOff('Sound effects');
    await openGame('find-word');

    await findWordDriver.answerWrongly();
    await findWordDriver.answerCorrectly();

    expect(audio.getPlayedClipIds('feedback')).toEqual([]);
  });

  test('Sound effects off does not silence words', async () => {
    const {audio} = await renderHomeWithSettingOff('Sound effects');

    await openGame('find-word');
    await advanceTime(1000);

    expect(audio.getPlayedClipIds()).toContain(getPromptWord().contentId);
  });
});
