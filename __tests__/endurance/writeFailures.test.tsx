import {screen} from '@testing-library/react-native';
import {WRITE_FAILED_MESSAGE} from '../../contexts/useStorageWrite';
import {saveCompletedRound} from '../../storage/saveCompletedRound';
import {ITEM_TRANSITION_MS, openGame} from '../../test/childActions';
import {advanceTime, pressButton} from '../../test/device';
import {reduceFrameRate} from '../../test/endurance/animationFrames';
import {readScreen} from '../../test/endurance/readScreen';
import {GAME_DRIVERS} from '../../test/gameDrivers';
import {passGate, toggleSwitch, typeName} from '../../test/parentActions';
import {createAnsweredRound} from '../../test/progressFixtures';
import {insertRecordings, recordDraft} from '../../test/recorderActions';
import {renderApp, restartApp} from '../../test/renderApp';
import {
  dumpTables,
  injectStatementFailure,
  saveUsageToday,
} from '../../test/storageFixtures';

/** Aisha has 3 stars and no limit. Zaan has no time left. Haa is recorded. */
function renderFamily() {
  return renderApp({
    children: [{name: 'Aisha'}, {name: 'Zaan', dailyLimitMin: 5}],
    async prepare({audio, database}) {
      await saveCompletedRound(
        database,
        'child-1',
        createAnsweredRound(['word-fish']),
      );
      await saveUsageToday(database, {childId: 'child-2', usedSec: 300});
      await insertRecordings({audio, database}, ['letter-haa']);
    },
  });
}

async function saveName(name) {
  await typeName(name);
  await pressButton('Save');
}

function dumpStorage({database, keyValueStore}) {
  return {...dumpTables(database), settings: [...keyValueStore.items]};
}

/** event can be a statement in the middle of a transaction. */
function createStatementFailure(event) {
  return ({database}) => injectStatementFailure(database, event);
}

function failKeyValueWrites({keyValueStore}) {
  keyValueStore.failWrites = true;
}

// expected is part of what readScreen returns after the write has failed.
const WRITES = [
  {
    write: 'the first visit to a game',
    injectFailure: createStatementFailure('INSERT ON game_progress'),
    buttonNames: ['Aisha'],
    perform: () => openGame('shapes'),
    expected: {name: 'Game', board: {isLocked: false}},
  },
  {
    write: 'a seen letter',
    injectFailure: createStatementFailure('INSERT ON letter_progress'),
    buttonNames: ['Aisha', 'Learn the letters'],
    perform: () => pressButton('haa'),
    expected: {labels: expect.arrayContaining(['Next letter'])},
  },
  {
    write: 'a traced letter',
    injectFailure: createStatementFailure('INSERT ON letter_progress'),
    buttonNames: ['Aisha', 'Trace the letters'],
    perform: GAME_DRIVERS['trace-letters'].answerCorrectly,
    expected: {testIds: expect.arrayContaining(['finished-letter'])},
  },
  {
    write: 'a round',
    injectFailure: createStatementFailure('INSERT ON answer_history'),
    buttonNames: ['Aisha', 'Word search'],
    async perform() {
      while (!readScreen().board.isRoundComplete) {
        await GAME_DRIVERS['word-search'].answerCorrectly();
      }
      await advanceTime(ITEM_TRANSITION_MS);
    },
    expected: {name: 'Reward'},
  },
  {
    write: 'the time used',
    injectFailure: createStatementFailure('INSERT ON daily_usage'),
    buttonNames: ['Aisha'],
    async perform() {
      await advanceTime(1000);
      await pressButton('Back');
    },
    expected: {name: 'Picker'},
  },
  {
    write: 'the gate state',
    injectFailure: failKeyValueWrites,
    buttonNames: [],
    perform: passGate,
    expected: {name: 'Grown-ups'},
  },
  {
    write: 'bonus minutes',
    injectFailure: createStatementFailure('INSERT ON daily_usage'),
    buttonNames: ['Zaan', 'Grown-ups'],
    perform: () => pressButton('Add 10 minutes'),
    expected: {labels: expect.arrayContaining(['10 minutes left'])},
  },
  {
    write: 'a new child',
    injectFailure: createStatementFailure('INSERT ON child'),
    buttonNames: ['Grown-ups', 'Add child'],
    perform: () => saveName('Ali'),
    expected: {name: 'Add child'},
  },
  {
    write: 'an edited child',
    injectFailure: createStatementFailure('UPDATE ON child'),
    buttonNames: ['Grown-ups', 'Edit Aisha'],
    perform: () => saveName('Ali'),
    expected: {name: 'Edit child'},
  },
  {
    write: 'Reset stars',
    injectFailure: createStatementFailure('UPDATE ON child'),
    buttonNames: ['Grown-ups', 'Edit Aisha', 'Reset stars'],
    perform: () => pressButton('Reset'),
    expected: {labels: expect.arrayContaining(['3 stars'])},
  },
  {
    write: 'Delete child',
    injectFailure: createStatementFailure('DELETE ON round_result'),
    buttonNames: ['Grown-ups', 'Edit Aisha', 'Delete child'],
    perform: () => pressButton('Delete'),
    expected: {name: 'Edit child'},
  },
  {
    write: 'a kept recording',
    injectFailure: createStatementFailure('INSERT ON recording'),
    buttonNames: ['Grown-ups', 'Voice recordings'],
    async perform() {
      await recordDraft();
      await pressButton('Keep');
    },
    expected: {labels: expect.arrayContaining(['Shaviyani, default'])},
  },
  {
    write: 'a deleted recording',
    injectFailure: createStatementFailure('DELETE ON recording'),
    buttonNames: ['Grown-ups', 'Voice recordings', 'Haa, custom', 'Delete'],
    perform: () => pressButton('Delete'),
    expected: {labels: expect.arrayContaining(['Haa, custom'])},
  },
  {
    write: 'the removal of a missing recording',
    injectFailure: createStatementFailure('DELETE ON recording'),
    buttonNames: ['Grown-ups', 'Voice recordings', 'Haa, custom'],
    async perform({audio}) {
      audio.files.clear();
      await pressButton('Play');
    },
    expected: {name: 'Voice recordings'},
  },
  {
    write: 'a setting',
    injectFailure: failKeyValueWrites,
    buttonNames: ['Grown-ups', 'Settings'],
    perform: () => toggleSwitch('Music'),
    expected: {name: 'Settings'},
  },
];

/** Presses each button of buttonNames, starting on the picker, and solves the gate. */
async function pressButtons(buttonNames) {
  for (const name of buttonNames) {
    await (name === 'Grown-ups' ? passGate() : pressButton(name));
  }
}

beforeEach(reduceFrameRate);

test.each(WRITES)(
  'continues with a toast and unchanged storage when $write cannot be saved',
  async ({injectFailure, buttonNames, perform, expected}) => {
    const services = await renderFamily();
    await pressButtons(buttonNames);
    const expectedStorage = dumpStorage(services);
    injectFailure(services);

    await perform(services);

    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(readScreen()).toMatchObject(expected);
    expect(dumpStorage(services)).toEqual(expectedStorage);
  },
);

describe('Delete all data, when an audio file cannot be deleted', () => {
  let services;

  beforeEach(async () => {
    services = await renderFamily();
    await pressButtons(['Grown-ups', 'Settings', 'Delete all data']);
    jest
      .spyOn(services.audio, 'delete')
      .mockRejectedValue(new Error('I/O error'));
    await pressButton('Delete everything');
  });

  test('shows the toast', () => {
    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  test('deletes the file at the next start', async () => {
    services.audio.delete.mockRestore();

    await restartApp(services);

    expect(services.audio.files.size).toBe(0);
  });
});

test('starts through Retry after the schema of a fresh install could not be written', async () => {
  const services = await renderApp({
    prepare: ({database}) => Object.assign(database, {failWrites: true}),
  });
  services.database.failWrites = false;

  await pressButton('Retry');

  expect(readScreen().name).toBe('Picker');
});
