import {screen} from '@testing-library/react-native';
import moment from 'moment';
import {pressButton, setAppState} from '../../test/device';
import {restartApp} from '../../test/renderApp';
import {
  advanceSeconds,
  queryTimeToRest,
  renderWithUsage,
} from '../../test/screenTime';

function setClockPastMidnight() {
  jest.setSystemTime(moment().endOf('day').add(1, 'minute').toDate());
}

describe('9. Midnight reset', () => {
  let services;

  beforeEach(async () => {
    services = await renderWithUsage(295);
    await advanceSeconds(5);
  });

  test('stays on Time to rest until midnight', async () => {
    jest.setSystemTime(moment().endOf('day').subtract(1, 'minute').toDate());
    await advanceSeconds(1);

    expect(queryTimeToRest()).toBeOnTheScreen();
  });

  test('restores the full limit while the app is open', async () => {
    setClockPastMidnight();
    await advanceSeconds(1);

    expect(screen.getByLabelText('5 minutes left')).toBeOnTheScreen();
  });

  test('restores the full limit on return from the background', async () => {
    await setAppState('background');
    setClockPastMidnight();
    await setAppState('active');

    expect(screen.getByLabelText('5 minutes left')).toBeOnTheScreen();
  });

  test('restores the full limit after a restart', async () => {
    setClockPastMidnight();
    await restartApp(services);
    await pressButton('Aisha');

    expect(screen.getByLabelText('5 minutes left')).toBeOnTheScreen();
  });
});
