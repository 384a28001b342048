import {screen} from '@testing-library/react-native';
import {range} from 'es-toolkit/math';
import {LETTERS} from '../../../content/letters';
import {
  getCompletedCount,
  playToReward,
  renderGame,
} from '../../../test/childActions';
import {
  advanceTime,
  PHONE_SIZE,
  pressButton,
  resizeWindow,
} from '../../../test/device';
import {parsePathData} from '../../../test/gameDrivers/dragSolvers';
import {traceLettersDriver as driver} from '../../../test/gameDrivers/traceLetters';
import {listAnswerCounts} from '../../../test/storageFixtures';
import {dragAlong, readLivePathData, startDrag} from '../../../test/touch';

const RAA_INDEX = 3;
const PAVIYANI_INDEX = 21;

/** Opens the game for a child who has traced every letter before letterIndex. */
function renderAtLetter(letterIndex) {
  return renderGame('trace-letters', {
    prepare({database}) {
      for (const index of range(letterIndex)) {
        database.query(
          "INSERT INTO letter_progress (child_id, letter_index, traced) VALUES ('child-1', ?, 1)",
          [index],
        );
      }
    },
  });
}

function listTracedIndexes(database) {
  return database
    .query('SELECT letter_index FROM letter_progress WHERE traced = 1')
    .map(row => row.letter_index);
}

test('starts with the first untraced letter and speaks it', async () => {
  const {audio} = await renderAtLetter(RAA_INDEX);

  await advanceTime(1000);

  expect(audio.getPlayedClipIds('speech').at(-1)).toBe('letter-raa');
});

test('numbers the start dot of each stroke', async () => {
  await renderAtLetter(RAA_INDEX);

  expect(screen.getByLabelText('Start of stroke 1')).toHaveTextContent('1');
  expect(screen.getByLabelText('Start of stroke 2')).toHaveTextContent('2');
});

test('draws the finger path while the finger is down', async () => {
  await renderGame('trace-letters');
  const path = driver.getCorrectPath().slice(0, 5);

  await startDrag(path);

  expect(parsePathData(readLivePathData('finger-ink'))).toEqual(
    expect.arrayContaining(path),
  );
});

test('saves a finished letter as traced', async () => {
  const {database} = await renderGame('trace-letters');

  await driver.answerCorrectly();

  expect(listTracedIndexes(database)).toEqual([0]);
});

test('speaks a finished letter after "wow"', async () => {
  const {audio} = await renderGame('trace-letters');
  audio.clearPlayed();

  await driver.answerCorrectly();
  await advanceTime(600);

  expect(audio.getPlayedClipIds()).toEqual(['wow', 'letter-haa']);
});

test('does not finish a letter after the first of two strokes', async () => {
  const {database} = await renderAtLetter(RAA_INDEX);

  await dragAlong(driver.getCorrectPath());

  expect(getCompletedCount()).toBe(0);
  expect(listTracedIndexes(database)).not.toContain(RAA_INDEX);
});

test.each([
  ['the next stroke fails', () => driver.answerWrongly()],
  ['the device rotates', () => resizeWindow(PHONE_SIZE)],
])('keeps a finished stroke when %s', async (_, interrupt) => {
  await renderAtLetter(RAA_INDEX);
  await dragAlong(driver.getCorrectPath());

  await interrupt();

  expect(screen.getByTestId('finished-stroke')).toBeOnTheScreen();
});

test('ignores a stray tap', async () => {
  const {audio} = await renderGame('trace-letters');

  await dragAlong(driver.getWrongPath().slice(0, 1));

  expect(audio.getPlayedClipIds('feedback')).toEqual([]);
  expect(screen.queryByTestId('trace-guide')).toBeNull();
});

test("passes paviyani's dot with a tap", async () => {
  await renderAtLetter(PAVIYANI_INDEX);
  await dragAlong(driver.getCorrectPath());

  await dragAlong(driver.getCorrectPath().slice(0, 1));

  expect(screen.getByTestId('finished-letter')).toBeOnTheScreen();
});

test('hides the guide once the failed stroke passes', async () => {
  await renderAtLetter(RAA_INDEX);
  await driver.answerWrongly();

  await dragAlong(driver.getCorrectPath());

  expect(screen.queryByTestId('trace-guide')).toBeNull();
});

test('counts each failed stroke as one wrong answer', async () => {
  const {database} = await renderGame('trace-letters');
  await driver.answerWrongly();
  await driver.answerWrongly();

  await playToReward(driver);

  expect(listAnswerCounts(database)).toEqual([{correct: 5, wrong: 2}]);
});

test('speaks the picture word when its card is pressed', async () => {
  const {audio} = await renderGame('trace-letters');
  const {english, contentId} = LETTERS[0].pictureWord;

  await pressButton(`Hear ${english}`);

  expect(audio.getPlayedClipIds().at(-1)).toBe(contentId);
});
