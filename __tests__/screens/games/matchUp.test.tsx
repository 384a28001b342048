import {screen} from '@testing-library/react-native';
import {
  getCompletedCount,
  playToReward,
  renderGame,
} from '../../../test/childActions';
import {advanceTime, PHONE_SIZE, resizeWindow} from '../../../test/device';
import {
  getPicturedWord,
  parsePathData,
} from '../../../test/gameDrivers/dragSolvers';
import {matchUpDriver as driver} from '../../../test/gameDrivers/matchUp';
import {listAnswerCounts} from '../../../test/storageFixtures';
import {dragAlong, readLivePathData, startDrag} from '../../../test/touch';

function listCorrectPaths() {
  const {pictures, words} = driver.readBoard();
  return pictures.map(picture => [
    picture.center,
    words.find(word => word.label === getPicturedWord(picture).thaana).center,
  ]);
}

function getPathToEmptySpace() {
  const [start, end] = driver.getCorrectPath();
  return [start, {x: (start.x + end.x) / 2, y: end.y}];
}

function getFirstWord() {
  return getPicturedWord(driver.readBoard().pictures[0]);
}

test('draws a line to the finger while it is down', async () => {
  await renderGame('match-up');
  const path = getPathToEmptySpace();

  await startDrag(path);

  expect(parsePathData(readLivePathData('dragged-rope-knobs'))).toContainEqual(
    path[1],
  );
});

test('leaves a line from a picture to its word', async () => {
  await renderGame('match-up');

  await driver.answerCorrectly();

  expect(screen.getAllByTestId('tied-rope')).toHaveLength(1);
});

test('accepts a line from a word to its picture', async () => {
  await renderGame('match-up');

  await dragAlong(driver.getCorrectPath().reverse());

  expect(screen.getAllByTestId('tied-rope')).toHaveLength(1);
});

test('speaks a matched word after "wow"', async () => {
  const {audio} = await renderGame('match-up');

  await driver.answerCorrectly();
  await advanceTime(600);

  expect(audio.getPlayedClipIds().slice(-2)).toEqual([
    'wow',
    getFirstWord().contentId,
  ]);
});

describe.each([
  ['another word', driver.getWrongPath, ['try-again']],
  ['empty space', getPathToEmptySpace, []],
])('a drop on %s', (_, getPath, expectedClipIds) => {
  test('erases the line', async () => {
    await renderGame('match-up');

    await dragAlong(getPath());
    await advanceTime(500);

    expect(readLivePathData('dragged-rope-knobs')).toBe('');
    expect(screen.queryByTestId('tied-rope')).toBeNull();
  });

  test(`plays the feedback clips [${expectedClipIds}]`, async () => {
    const {audio} = await renderGame('match-up');

    await dragAlong(getPath());

    expect(audio.getPlayedClipIds('feedback')).toEqual(expectedClipIds);
  });
});

test.each([
  ['word', () => dragAlong(driver.getCorrectPath().slice(-1))],
  ['picture', () => dragAlong(driver.getCorrectPath().slice(0, 1))],
])('speaks a tapped %s without answering', async (_, tapCard) => {
  const {audio} = await renderGame('match-up');
  audio.clearPlayed();

  await tapCard();

  expect(audio.getPlayedClipIds()).toEqual([getFirstWord().contentId]);
});

test('accepts four pairs with no pause between them', async () => {
  await renderGame('match-up');

  await dragAlong(...listCorrectPaths());

  expect(getCompletedCount()).toBe(1);
});

test('counts the same wrong line once', async () => {
  const {database} = await renderGame('match-up');
  const wrongPath = driver.getWrongPath();
  await dragAlong(wrongPath, wrongPath);

  await playToReward({answerCorrectly: () => dragAlong(...listCorrectPaths())});

  expect(listAnswerCounts(database)).toEqual([{correct: 20, wrong: 1}]);
});

test('keeps its lines when the device rotates', async () => {
  await renderGame('match-up');
  await driver.answerCorrectly();

  await resizeWindow(PHONE_SIZE);

  expect(screen.getAllByTestId('tied-rope')).toHaveLength(1);
});
