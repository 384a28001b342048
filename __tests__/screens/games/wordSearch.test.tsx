import {screen} from '@testing-library/react-native';
import {GRID_SIZE} from '../../../domain/games/wordSearch';
import {getCompletedCount, renderGame} from '../../../test/childActions';
import {
  advanceTime,
  PHONE_SIZE,
  pressButton,
  resizeWindow,
} from '../../../test/device';
import {listAnswerCounts} from '../../../test/storageFixtures';
import {dragAlong, readTargets} from '../../../test/touch';
import {
  CAT,
  createRun,
  FILLER_RUN,
  FISH,
  SECOND_FISH,
  SHELL,
} from '../../../test/wordSearchPuzzle';

// A random puzzle almost never holds a word twice, so these tests play a fixed one.
jest.mock('../../../domain/games/wordSearchGenerator', () => ({
  ...jest.requireActual('../../../domain/games/wordSearchGenerator'),
  generateWordSearchRound: () => [
    require('../../../test/wordSearchPuzzle').createPuzzle(),
  ],
}));

function dragRuns(...runs) {
  const cells = readTargets('word-search-cell');
  const paths = runs.map(({start, end}) =>
    [start, end].map(({row, column}) => cells[row * GRID_SIZE + column].center),
  );
  return dragAlong(...paths);
}

test.each([
  ['first', FISH.run],
  ['second', SECOND_FISH.run],
])('accepts the %s occurrence of a word', async (_, run) => {
  await renderGame('word-search');

  await dragRuns(run);

  expect(screen.getByRole('button', {name: 'fish'})).toBeSelected();
});

test('counts a word once when both occurrences are dragged', async () => {
  await renderGame('word-search');

  await dragRuns(FISH.run, SECOND_FISH.run);

  expect(getCompletedCount()).toBe(1);
});

test('speaks a found word after "wow"', async () => {
  const {audio} = await renderGame('word-search');
  audio.clearPlayed();

  await dragRuns(CAT.run);
  await advanceTime(600);

  expect(audio.getPlayedClipIds()).toEqual(['wow', 'word-cat']);
});

test.each([
  ['a tap', createRun([3, 3], [3, 3])],
  ['a found word', FISH.run],
  ['a hidden word dragged backwards', {start: CAT.run.end, end: CAT.run.start}],
  ['a diagonal drag', createRun([1, 1], [3, 3])],
])('ignores %s', async (_, run) => {
  const {audio} = await renderGame('word-search');
  await dragRuns(FISH.run);
  audio.clearPlayed();

  await dragRuns(run);

  expect(audio.getPlayedClipIds('feedback')).toEqual([]);
});

test.each([
  ['a run of filler', 1, [FILLER_RUN, FISH.run, CAT.run, SHELL.run]],
  [
    'the same run of filler twice',
    1,
    [FILLER_RUN, FILLER_RUN, FISH.run, CAT.run, SHELL.run],
  ],
  [
    'a run of filler just after the last word',
    0,
    [FISH.run, CAT.run, SHELL.run, FILLER_RUN],
  ],
])('counts %s as %i wrong', async (_, wrong, runs) => {
  const {database} = await renderGame('word-search');

  await dragRuns(...runs);

  expect(listAnswerCounts(database)).toEqual([{correct: 3, wrong}]);
});

test('keeps a wrong run out of the answer history', async () => {
  const {database} = await renderGame('word-search');

  await dragRuns(FILLER_RUN, FISH.run, CAT.run, SHELL.run);

  expect(database.query('SELECT wrong_count FROM answer_history')).toEqual(
    Array(3).fill({wrong_count: 0}),
  );
});

test('speaks the word of a pressed hint', async () => {
  const {audio} = await renderGame('word-search');
  audio.clearPlayed();

  await pressButton('cat');

  expect(audio.getPlayedClipIds()).toEqual(['word-cat']);
});

test('shows the word of a pressed hint only', async () => {
  await renderGame('word-search');

  await pressButton('cat');

  expect(screen.getByText(CAT.word.thaana)).toBeOnTheScreen();
  expect(screen.queryByText(FISH.word.thaana)).toBeNull();
});

test('keeps found words when the device rotates', async () => {
  await renderGame('word-search');
  await dragRuns(FISH.run);

  await resizeWindow(PHONE_SIZE);

  expect(screen.getByTestId('found-word')).toBeOnTheScreen();
});

test('reveals the treasure after the last word', async () => {
  await renderGame('word-search');

  await dragRuns(FISH.run, CAT.run, SHELL.run);

  expect(screen.getByTestId('treasure')).toBeOnTheScreen();
});
