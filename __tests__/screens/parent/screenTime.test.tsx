import {act, fireEvent, screen} from '@testing-library/react-native';
import {openGame, playToReward, renderHome} from '../../../test/childActions';
import {
  advanceTime,
  pressAndroidBack,
  pressButton,
  setAppState,
} from '../../../test/device';
import {findWordDriver} from '../../../test/gameDrivers/multipleChoice';
import {openGate, passGate} from '../../../test/parentActions';
import {renderApp, restartApp} from '../../../test/renderApp';
import {
  advanceSeconds,
  getSavedUsedSec,
  queryTimeToRest,
  renderWithUsage,
} from '../../../test/screenTime';

describe('counting', () => {
  test.each([
    ['Home', async () => {}],
    ['a game', () => openGame('find-word')],
    ['the sticker album', () => pressButton(/^Stickers/)],
  ])('saves the time on %s every 5 s', async (_name, openScreen) => {
    const {database} = await renderHome();
    await openScreen();

    await advanceSeconds(14);

    expect(getSavedUsedSec(database)).toBe(10);
  });

  test.each([
    ['on the picker', () => pressButton('Back')],
    ['in the background', () => setAppState('background')],
  ])('saves and stops %s', async (_name, leaveHome) => {
    const {database} = await renderHome();
    await advanceSeconds(3);

    await leaveHome();
    await advanceSeconds(20);

    expect(getSavedUsedSec(database)).toBe(3);
  });

  test('resumes after the background', async () => {
    const {database} = await renderHome();
    await setAppState('background');
    await advanceSeconds(20);

    await setAppState('active');
    await advanceSeconds(5);

    expect(getSavedUsedSec(database)).toBe(5);
  });

  test.each([-3_600_000, 3_600_000])(
    'ignores a clock change of %i ms',
    async offsetMs => {
      const {database} = await renderHome();

      jest.setSystemTime(Date.now() + offsetMs);
      await advanceSeconds(5);

      expect(getSavedUsedSec(database)).toBe(5);
    },
  );

  test('counts at most 5 s for a suspended process', async () => {
    const {database} = await renderHome();
    const resumeTimeMs = performance.now() + 3_600_000;
    const clockSpy = jest
      .spyOn(performance, 'now')
      .mockReturnValue(resumeTimeMs);

    await pressButton('Back');
    clockSpy.mockRestore();

    expect(getSavedUsedSec(database)).toBe(5);
  });

  test('rounds the minutes left up', async () => {
    await renderWithUsage(110);

    await advanceSeconds(11);

    expect(screen.getByLabelText('3 minutes left')).toBeOnTheScreen();
  });

  test('hides the timer of a child without a limit', async () => {
    await renderHome();

    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });
});

describe('midnight', () => {
  beforeEach(() => {
    jest.setSystemTime(new Date(2027, 2, 10, 23, 59, 57));
  });

  test('splits the usage between the two dates', async () => {
    const {database} = await renderHome();

    await advanceSeconds(5);

    expect(
      database.query('SELECT date, used_sec FROM daily_usage ORDER BY date'),
    ).toEqual([
      {date: '2027-03-10', used_sec: 3},
      {date: '2027-03-11', used_sec: 2},
    ]);
  });

  test('expires the bonus', async () => {
    await renderWithUsage(300);
    await passGate();
    await pressButton('Add 30 minutes');

    await advanceSeconds(5);

    expect(screen.getByLabelText('5 minutes left')).toBeOnTheScreen();
  });

  test('continues from the saved usage when the date moves back', async () => {
    const services = await renderWithUsage(120);
    await advanceSeconds(5);
    await restartApp(services);

    jest.setSystemTime(new Date(2027, 2, 10, 20));
    await advanceSeconds(1);
    await pressButton('Aisha');

    expect(screen.getByLabelText('3 minutes left')).toBeOnTheScreen();
  });
});

describe('last minute', () => {
  test.each([
    [1, 0],
    [2, 1],
    [7, 0],
  ])(
    '%i s after 62 s were left, shows %i sunset',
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

    expect(database.query('SELECT id FROM round_result')).toEqual([]);
  });

  test('keeps a round that finished earlier', async () => {
    const {database} = await renderWithUsage(280);
    await openGame('find-word');
    await playToReward(findWordDriver);

    await advanceSeconds(20);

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

describe('Add time', () => {
  test.each([
    [300, 10],
    [300, 30],
    [1250, 10],
  ])(
    'after %i s of a 5-minute limit, leaves the %i minutes added',
    async (usedSec, extraMin) => {
      await renderWithUsage(usedSec);
      await passGate();

      await pressButton(`Add ${extraMin} minutes`);

      expect(
        screen.getByLabelText(`${extraMin} minutes left`),
      ).toBeOnTheScreen();
    },
  );

  describe('behind the gate', () => {
    let services;

    beforeEach(async () => {
      services = await renderWithUsage(300);
      await passGate();
    });

    test('makes the games available again', async () => {
      await pressButton('Add 10 minutes');

      await openGame('find-word');

      expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    });

    test('saves one bonus on a double tap', async () => {
      const button = screen.getByRole('button', {name: 'Add 10 minutes'});

      await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
      });

      expect(
        services.database.query('SELECT bonus_min FROM daily_usage'),
      ).toEqual([{bonus_min: 10}]);
    });

    test.each([
      ['Switch child', 'Who is playing?'],
      ['Parent menu', '5 of 5 minutes today'],
    ])('"%s" leads to "%s"', async (label, expectedText) => {
      await pressButton(label);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('locks in the background', async () => {
      await setAppState('background');
      await setAppState('active');

      expect(queryTimeToRest()).toBeOnTheScreen();
    });
  });
});

test('a sibling can play after the first child has run out of time', async () => {
  await renderApp({
    children: [{dailyLimitMin: 5}, {name: 'Zaan', dailyLimitMin: 15}],
  });
  await pressButton('Aisha');
  await advanceSeconds(300);
  await passGate();
  await pressButton('Switch child');

  await pressButton('Zaan');

  expect(screen.getByLabelText('15 minutes left')).toBeOnTheScreen();
});

describe('when writes fail', () => {
  let database;

  beforeEach(async () => {
    ({database} = await renderWithUsage(280));
    database.failWrites = true;
  });

  test.each([
    [5, 1],
    [10, 0],
  ])('after the save at %i s, shows %i toast', async (elapsedSec, expected) => {
    await advanceSeconds(elapsedSec);

    expect(screen.queryAllByRole('alert')).toHaveLength(expected);
  });

  test('holds the limit from memory', async () => {
    await advanceSeconds(20);

    expect(queryTimeToRest()).toBeOnTheScreen();
  });

  test('saves all of the time once writes succeed', async () => {
    await advanceSeconds(10);

    database.failWrites = false;
    await advanceSeconds(5);

    expect(getSavedUsedSec(database)).toBe(295);
  });
});
