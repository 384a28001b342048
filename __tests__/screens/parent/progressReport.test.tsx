import {screen} from '@testing-library/react-native';
import moment from 'moment';
import {getLocalDate} from '../../../domain/dates';
import {
  saveLetterSeen,
  saveLetterTraced,
} from '../../../storage/letterProgressRepository';
import {saveRecording} from '../../../storage/recordingRepository';
import {saveUsage} from '../../../storage/usageRepository';
import {playToReward, renderGame} from '../../../test/childActions';
import {
  advanceTime,
  PHONE_SIZE,
  pressButton,
  TABLET_SIZE,
} from '../../../test/device';
import {findWordDriver} from '../../../test/gameDrivers/multipleChoice';
import {passGate} from '../../../test/parentActions';
import {
  createAnsweredRound,
  createMasteringRounds,
  createRound,
} from '../../../test/progressFixtures';
import {renderApp} from '../../../test/renderApp';
import {RECORDING, saveRounds} from '../../../test/storageFixtures';

const CHILD_ID = 'child-1';
const REPORT_BUTTON = 'Progress report for Aisha';
const MISSED_CAT = createAnsweredRound(['word-cat'], {isCorrect: false});

async function renderMenu({rounds = [], prepare, size} = {}) {
  const services = await renderApp({
    children: [{name: 'Aisha'}, {name: 'Zaan'}],
    size,
    async prepare(fakeServices) {
      await saveRounds(fakeServices.database, CHILD_ID, rounds);
      await prepare?.(fakeServices);
    },
  });
  await passGate();
  return services;
}

async function renderReport(options) {
  const services = await renderMenu(options);
  await pressButton(REPORT_BUTTON);
  return services;
}

test("shows the empty state, not another child's rounds", async () => {
  await renderMenu({rounds: [createRound()]});

  await pressButton('Progress report for Zaan');

  expect(screen.getByText('No games played yet')).toBeOnTheScreen();
});

test('lists a round that the child has just played', async () => {
  await renderGame('find-word');
  await playToReward(findWordDriver);
  await advanceTime(2000);
  await pressButton('Home');
  await pressButton('Back');
  await passGate();

  await pressButton(REPORT_BUTTON);

  expect(
    screen.getByLabelText(/^Find the word, .*, no misses, 3 stars$/),
  ).toBeOnTheScreen();
});

test('shows the totals in stat cards', async () => {
  await renderReport({
    rounds: createMasteringRounds(['letter-haa', 'word-cat', 'word-red']),
  });

  expect(screen.getByLabelText('Letters mastered: 1 of 24')).toBeOnTheScreen();
  expect(screen.getByLabelText('Words learned: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rounds played: 10')).toBeOnTheScreen();
});

test('labels each letter with its status', async () => {
  await renderReport({
    rounds: createMasteringRounds(['letter-haa']),
    async prepare({database}) {
      await saveLetterTraced(database, CHILD_ID, 1);
      await saveLetterSeen(database, CHILD_ID, 2);
    },
  });

  expect(screen.getByLabelText('haa: mastered')).toBeOnTheScreen();
  expect(screen.getByLabelText('shaviyani: traced')).toBeOnTheScreen();
  expect(screen.getByLabelText('noonu: seen')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: new$/)).toHaveLength(21);
});

test('counts learned words by topic', async () => {
  await renderReport({rounds: createMasteringRounds(['word-one', 'word-two'])});

  expect(screen.getByLabelText('Numbers: 2 of 10 learned')).toBeOnTheScreen();
});

test('charts the minutes of the last 7 days only', async () => {
  await renderReport({
    async prepare({database}) {
      for (const dayOffset of [0, 6, 7]) {
        const date = getLocalDate(
          moment().subtract(dayOffset, 'days').valueOf(),
        );
        await saveUsage(database, {
          childId: CHILD_ID,
          date,
          usedSec: 600,
          bonusMin: 0,
        });
      }
    },
  });

  expect(screen.getByLabelText('Today: 10 minutes')).toBeOnTheScreen();
  expect(screen.getByText('20 minutes of play')).toBeOnTheScreen();
});

test.each([
  [0, 'Today'],
  [1, 'Yesterday'],
  [2, 'Earlier'],
])('lists a round of %i days ago under %s', async (dayOffset, name) => {
  const startedAt = moment().subtract(dayOffset, 'days').toISOString();

  await renderReport({rounds: [createRound({startedAt})]});

  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
});

test.each([
  ['a tablet', TABLET_SIZE],
  ['a phone at 200% font scale', {...PHONE_SIZE, fontScale: 2}],
])('shows all five panels on %s', async (_name, size) => {
  await renderReport({rounds: [MISSED_CAT], size});

  const name =
    /^(Letters|Practise together|Last 7 days|Words learned by topic|Recent rounds)$/;
  expect(screen.getAllByRole('heading', {name})).toHaveLength(5);
});

describe('a word to practise', () => {
  test('is spoken when tapped', async () => {
    const {audio} = await renderReport({rounds: [MISSED_CAT]});

    await pressButton('Hear cat');

    expect(audio.getCurrentSource('speech')).toEqual({clipId: 'word-cat'});
  });

  test("is spoken in the parent's voice when recorded", async () => {
    const {audio} = await renderReport({
      rounds: [MISSED_CAT],
      async prepare(services) {
        services.audio.files.add(RECORDING.filePath);
        await saveRecording(services.database, {
          ...RECORDING,
          contentId: 'word-cat',
        });
      },
    });

    await pressButton('Hear cat');

    expect(audio.getPlayedFilePaths()).toEqual([RECORDING.filePath]);
  });

  test('stops when the report is closed', async () => {
    const {audio} = await renderReport({rounds: [MISSED_CAT]});
    await pressButton('Hear cat');

    await pressButton('Back');

    expect(audio.getCurrentSource('speech')).toBeNull();
  });
});

test('shows the loading state while a query is pending', async () => {
  const {database} = await renderMenu();
  jest.spyOn(database, 'execute').mockReturnValueOnce(new Promise(() => {}));

  await pressButton(REPORT_BUTTON);

  expect(screen.getByText('Getting the report ready')).toBeOnTheScreen();
});

test('loads on Retry after a failed query', async () => {
  const {database} = await renderMenu({rounds: [createRound()]});
  jest.spyOn(database, 'execute').mockRejectedValueOnce(new Error('I/O error'));
  await pressButton(REPORT_BUTTON);

  await pressButton('Retry');

  expect(screen.getByLabelText('Rounds played: 1')).toBeOnTheScreen();
});
