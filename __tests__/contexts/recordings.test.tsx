import {LETTERS} from '../../content/letters';
import {WORDS} from '../../content/words';
import {ITEM_TRANSITION_MS, renderGame} from '../../test/childActions';
import {advanceTime, pressButton} from '../../test/device';
import {GAME_DRIVERS} from '../../test/gameDrivers';
import {insertRecordings, listSavedFilePaths} from '../../test/recorderActions';
import {renderApp} from '../../test/renderApp';

const CONTENT_IDS = [...LETTERS, ...WORDS].map(item => item.contentId);

function renderGameWithRecordings(gameId, contentIds) {
  return renderGame(gameId, {
    prepare: services => insertRecordings(services, contentIds),
  });
}

// Unlike the default learn-letters driver, this one leaves the letter card open.
const DRIVERS = {
  ...GAME_DRIVERS,
  'learn-letters': {answerCorrectly: () => pressButton('haa')},
};

test.each(Object.entries(DRIVERS))(
  "%s speaks letters and words in the parent's voice only",
  async (gameId, driver) => {
    const {audio} = await renderGameWithRecordings(gameId, CONTENT_IDS);
    await advanceTime(500);

    await driver.answerCorrectly();
    await advanceTime(ITEM_TRANSITION_MS);

    expect(audio.getPlayedFilePaths()).not.toEqual([]);
    expect(
      audio.getPlayedClipIds().filter(clipId => CONTENT_IDS.includes(clipId)),
    ).toEqual([]);
  },
);

describe('a missing file', () => {
  let audio;
  let database;

  beforeEach(async () => {
    ({audio, database} = await renderGameWithRecordings('learn-letters', [
      'letter-haa',
      'letter-raa',
    ]));
    audio.files.delete('letter-haa.m4a');
    await pressButton('haa');
  });

  test('falls back to the bundled clip', () => {
    expect(audio.getCurrentSource('speech')).toEqual({clipId: 'letter-haa'});
  });

  test('clears only its own Recording row', async () => {
    expect(await listSavedFilePaths(database)).toEqual(['letter-raa.m4a']);
  });
});

test('a rejected play keeps the Recording row of an existing file', async () => {
  const {audio, database} = await renderGameWithRecordings('learn-letters', [
    'letter-haa',
  ]);
  audio.failPlayback = true;

  await pressButton('haa');

  expect(await listSavedFilePaths(database)).toEqual(['letter-haa.m4a']);
});

test('start-up deletes the files that have no Recording row', async () => {
  const {audio} = await renderApp({
    async prepare(services) {
      await insertRecordings(services, ['letter-haa']);
      services.audio.files.add('draft.m4a');
    },
  });

  expect(await audio.listFiles()).toEqual(['letter-haa.m4a']);
});
