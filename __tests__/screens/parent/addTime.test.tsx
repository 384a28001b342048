import {screen} from '@testing-library/react-native';
import {openGame} from '../../../test/childActions';
import {
  pressButton,
  pressButtonTwiceInOneFrame,
  setAppState,
} from '../../../test/device';
import {passGate} from '../../../test/parentActions';
import {renderApp} from '../../../test/renderApp';
import {
  advanceSeconds,
  queryTimeToRest,
  renderWithUsage,
} from '../../../test/screenTime';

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
      await pressButtonTwiceInOneFrame('Add 10 minutes');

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
