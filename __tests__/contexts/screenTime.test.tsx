import {screen} from '@testing-library/react-native';
import {openGame, renderHome} from '../../test/childActions';
import {pressButton, setAppState} from '../../test/device';
import {passGate} from '../../test/parentActions';
import {restartApp} from '../../test/renderApp';
import {
  advanceSeconds,
  getSavedUsedSec,
  queryTimeToRest,
  renderWithUsage,
} from '../../test/screenTime';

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

describe('when writes fail', () => {
  let database;

  beforeEach(async () => {
    ({database} = await renderWithUsage(280));
    database.failWrites = true;
  });

  test.each([
    [5, 1],
    [10, 0],
  ])(
    'after the save at %i s, the toast count is %i',
    async (elapsedSec, expected) => {
      await advanceSeconds(elapsedSec);

      expect(screen.queryAllByRole('alert')).toHaveLength(expected);
    },
  );

  test('enforces the limit from memory', async () => {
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
