import {screen} from '@testing-library/react-native';
import {STARTER_WORDS} from '../../../content/starterWords';
import {loadChildProgress} from '../../../storage/loadChildProgress';
import {
  ITEM_TRANSITION_MS,
  openGame,
  playToReward,
  queryReward,
  renderGame,
} from '../../../test/childActions';
import {advanceTime, pressButton} from '../../../test/device';
import {
  findWordDriver,
  getPromptWord,
} from '../../../test/gameDrivers/multipleChoice';
import {createAnsweredRound, createRound} from '../../../test/progressFixtures';
import {renderApp, restartApp} from '../../../test/renderApp';
import {saveRounds} from '../../../test/storageFixtures';

const CHILD_ID = 'child-1';
const HINT_DELAY_MS = 15_000;
const MISSED_OWL = createAnsweredRound(['word-owl'], {isCorrect: false});

/** Answers a round of Find the word correctly and returns its words. */
async function playRound() {
  const words = [];
  while (words.length < 5) {
    words.push(getPromptWord());
    await findWordDriver.answerCorrectly();
    await advanceTime(ITEM_TRANSITION_MS);
  }
  return words;
}

async function loadHistory(database, word) {
  const {answerHistories} = await loadChildProgress(database, CHILD_ID);
  return answerHistories.get(word.contentId);
}

test('starts a new child with starter words', async () => {
  await renderGame('find-word');

  expect(STARTER_WORDS).toEqual(expect.arrayContaining(await playRound()));
});

test('stores the first answer, not the correction', async () => {
  const {database} = await renderGame('find-word');
  await findWordDriver.answerWrongly();

  const [missedWord] = await playRound();

  expect(await loadHistory(database, missedWord)).toMatchObject({
    correctCount: 0,
    wrongCount: 1,
  });
});

test('does not count a hinted answer', async () => {
  const {database} = await renderGame('find-word');
  await advanceTime(HINT_DELAY_MS + 1000);

  const [hintedWord, unassistedWord] = await playRound();

  expect(await loadHistory(database, hintedWord)).toBeUndefined();
  expect(await loadHistory(database, unassistedWord)).toMatchObject({box: 1});
});

test('repeats a missed word in the next round', async () => {
  await renderGame('find-word');
  await findWordDriver.answerWrongly();
  const [missedWord] = await playRound();

  await pressButton('Play again');
  await advanceTime(ITEM_TRANSITION_MS);

  expect(await playRound()).toContain(missedWord);
});

test('repeats a missed word after a restart', async () => {
  const services = await renderGame('find-word');
  await findWordDriver.answerWrongly();
  const [missedWord] = await playRound();

  await restartApp(services);
  await pressButton('Aisha');
  await openGame('find-word');

  expect(await playRound()).toContain(missedWord);
});

test("does not give one child another child's missed word", async () => {
  await renderApp({
    children: [{name: 'Aisha'}, {name: 'Zaan'}],
    prepare: ({database}) => saveRounds(database, CHILD_ID, [MISSED_OWL]),
  });
  await pressButton('Aisha');
  await pressButton('Back');

  await pressButton('Zaan');
  await openGame('find-word');

  expect((await playRound()).map(word => word.id)).not.toContain('owl');
});

test.each([
  [2, 3],
  [3, 4],
])(
  'after %i perfect rounds, Colours shows %i balloons',
  async (roundCount, expectedCount) => {
    const rounds = Array(roundCount).fill(createRound({gameId: 'colours'}));

    await renderGame('colours', {
      prepare: ({database}) => saveRounds(database, CHILD_ID, rounds),
    });

    expect(screen.getAllByTestId('choice')).toHaveLength(expectedCount);
  },
);

test('shows only saved stars after a round fails to save', async () => {
  const {database} = await renderGame('find-word', {child: {stars: 7}});
  database.failWrites = true;
  await playRound();

  await pressButton('Home');
  await pressButton('Back');

  expect(screen.getByLabelText('7 stars')).toBeOnTheScreen();
});

test('lets the child play when progress fails to load', async () => {
  const {database} = await renderApp({children: [{name: 'Aisha'}]});
  jest.spyOn(database, 'execute').mockRejectedValueOnce(new Error('I/O error'));

  await pressButton('Aisha');
  await openGame('find-word');
  await playToReward(findWordDriver);

  expect(queryReward()).toBeOnTheScreen();
});
