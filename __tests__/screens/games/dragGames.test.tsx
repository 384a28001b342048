import {renderGame} from '../../../test/childActions';
import {
  advanceTime,
  resizeWindow,
  setAppState,
  TABLET_SIZE,
} from '../../../test/device';
import {matchUpDriver} from '../../../test/gameDrivers/matchUp';
import {traceLettersDriver} from '../../../test/gameDrivers/traceLetters';
import {wordSearchDriver} from '../../../test/gameDrivers/wordSearch';
import {
  dragAlong,
  liftTouch,
  PALM_ID,
  pressTouch,
  readLivePathData,
  startDrag,
} from '../../../test/touch';

const BOARD_CORNER = {x: 2, y: 2};

describe.each([
  ['trace-letters', traceLettersDriver, 'finger-ink'],
  ['match-up', matchUpDriver, 'dragged-rope-knobs'],
  ['word-search', wordSearchDriver, 'selected-run'],
])('%s', (gameId, driver, livePathTestId) => {
  test('shows a touch before it moves', async () => {
    await renderGame(gameId);

    await pressTouch(driver.getCorrectPath()[0]);

    expect(readLivePathData(livePathTestId)).toMatch(/^M.+L/);
  });

  test('accepts a drag while a palm rests on the board', async () => {
    const {audio} = await renderGame(gameId);
    await pressTouch(BOARD_CORNER, PALM_ID);

    await driver.answerCorrectly();
    await liftTouch(BOARD_CORNER, PALM_ID);

    expect(audio.getPlayedClipIds('feedback')).toEqual(['wow']);
  });

  test('scores a right drag once when it is repeated at once', async () => {
    const {audio} = await renderGame(gameId);
    const path = driver.getCorrectPath();

    await dragAlong(path);
    await dragAlong(path);

    expect(audio.getPlayedClipIds('feedback')).toEqual(['wow']);
  });
});

test('ignores a failed stroke that ends just after the letter is finished', async () => {
  const {audio} = await renderGame('trace-letters');

  await dragAlong(
    traceLettersDriver.getCorrectPath(),
    traceLettersDriver.getWrongPath(),
  );

  expect(audio.getPlayedClipIds('feedback')).toEqual(['wow']);
});

test.each([
  ['the window is resized', () => resizeWindow({...TABLET_SIZE, width: 1170})],
  ['the app goes to the background', () => setAppState('background')],
])('discards a drag during which %s', async (_, interrupt) => {
  const {audio} = await renderGame('trace-letters');
  const path = traceLettersDriver.getCorrectPath();
  await startDrag(path);

  await interrupt();
  await setAppState('active');
  await advanceTime(100);
  await liftTouch(path.at(-1));

  expect(audio.getPlayedClipIds('feedback')).toEqual([]);
});
