import {screen} from '@testing-library/react-native';
import {openGame, playToReward} from '../../../test/childActions';
import {advanceTime, pressAndroidBack} from '../../../test/device';
import {findWordDriver} from '../../../test/gameDrivers/multipleChoice';
import {openGate, passGate} from '../../../test/parentActions';
import {
  advanceSeconds,
  getSavedUsedSec,
  queryTimeToRest,
  renderWithUsage,
} from '../../../test/screenTime';

describe('last minute', () => {
  test.each([
    [1, 0],
    [2, 1],
    [7, 0],
  ])(
    '%i s after 62 s were left, the count of last-minute cues is %i',
    async (elapsedSec, expected) => {
      await renderWithUsage(238);

      await advanceSeconds(elapsedSec);

      expect(screen.queryAllByLabelText('One minute left')).toHaveLength(
        expected,
      );
    },
  );

  test('chimes once across screens', async () => {
    const {audio} = await renderWithUsage(238);

    await advanceSeconds(10);
    await openGame('find-word');
    await advanceSeconds(5);

    expect(audio.getPlayedClipIds('effect')).toEqual(['chime']);
  });
});

describe('at zero', () => {
  test('unmounts the game', async () => {
    await renderWithUsage(295);
    await openGame('find-word');

    await advanceSeconds(5);

    expect(
      screen.queryByRole('progressbar', {includeHiddenElements: true}),
    ).not.toBeOnTheScreen();
  });

  test('saves no result for the unfinished round', async () => {
    const {database} = await renderWithUsage(295);
    await openGame('find-word');
    await findWordDriver.answerCorrectly();

    await advanceSeconds(10);

    expect(queryTimeToRest()).toBeOnTheScreen();
    expect(database.query('SELECT id FROM round_result')).toEqual([]);
  });

  test('keeps a round that finished earlier', async () => {
    const {database} = await renderWithUsage(280);
    await openGame('find-word');
    await playToReward(findWordDriver);

    await advanceSeconds(20);

    expect(queryTimeToRest()).toBeOnTheScreen();
    expect(database.query('SELECT id FROM round_result')).toHaveLength(1);
  });

  test('speaks the phrase after the game has stopped its sounds', async () => {
    const {audio} = await renderWithUsage(295);
    await openGame('find-word');

    await advanceSeconds(5);
    await advanceTime(100);

    expect(audio.getCurrentSource('speech')).toEqual({
      clipId: 'phrase-time-to-rest',
    });
  });
});

describe('picking a child with no time left', () => {
  let services;

  beforeEach(async () => {
    services = await renderWithUsage(300);
  });

  test('shows Time to rest, with the gate as its only control', () => {
    expect(queryTimeToRest()).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Grown-ups');
  });

  test('speaks the phrase', async () => {
    await advanceTime(100);

    expect(services.audio.getCurrentSource('speech')).toEqual({
      clipId: 'phrase-time-to-rest',
    });
  });

  test('counts no time', async () => {
    await advanceSeconds(10);

    expect(getSavedUsedSec(services.database)).toBe(300);
  });

  test('ignores Android back', async () => {
    await pressAndroidBack();

    expect(queryTimeToRest()).toBeOnTheScreen();
  });

  test.each([
    ['the gate', openGate],
    ['Add time', passGate],
  ])(
    'returns to Time to rest on Android back from %s',
    async (_name, openScreen) => {
      await openScreen();

      await pressAndroidBack();

      expect(queryTimeToRest()).toBeOnTheScreen();
    },
  );
});
