import {screen} from '@testing-library/react-native';
import {openGame, renderGame} from '../../../test/childActions';
import {
  advanceTime,
  pressButton,
  pressElement,
  setAppState,
} from '../../../test/device';
import {
  findWordDriver as driver,
  getPromptWord,
} from '../../../test/gameDrivers/multipleChoice';
import {restartApp} from '../../../test/renderApp';

function isHintVisible() {
  return screen.queryByTestId('hint-hand') !== null;
}

test('shows no hint on a second visit after a restart', async () => {
  const services = await renderGame('find-word', {isFirstVisit: true});
  await restartApp(services);
  await pressButton('Aisha');

  await openGame('find-word');

  expect(isHintVisible()).toBe(false);
});

test('repeats the prompt once after 8 s without input', async () => {
  const {audio} = await renderGame('find-word');
  await advanceTime(7900);
  audio.clearPlayed();

  await advanceTime(10_000);

  expect(audio.getPlayedClipIds()).toEqual([getPromptWord().contentId]);
});

test.each([
  [14_900, false],
  [15_000, true],
])(
  'after %i ms without input, the hint is visible: %s',
  async (idleMs, expected) => {
    await renderGame('find-word');

    await advanceTime(idleMs);

    expect(isHintVisible()).toBe(expected);
  },
);

test.each([
  [1, false],
  [2, true],
])('after %i misses, the hint is visible: %s', async (missCount, expected) => {
  await renderGame('find-word');

  for (const choice of driver.getWrongChoices().slice(0, missCount)) {
    await pressElement(choice);
  }

  expect(isHintVisible()).toBe(expected);
});

test('counts no idle time in the background', async () => {
  await renderGame('find-word');

  await setAppState('background');
  await advanceTime(20_000);
  await setAppState('active');

  expect(isHintVisible()).toBe(false);
});

test('hides the hint after the right answer', async () => {
  await renderGame('find-word', {isFirstVisit: true});

  await driver.answerCorrectly();

  expect(isHintVisible()).toBe(false);
});
