import {screen} from '@testing-library/react-native';
import {openGame} from '../../test/childActions';
import {pressButton} from '../../test/device';
import {passGate} from '../../test/parentActions';
import {renderApp} from '../../test/renderApp';
import {advanceSeconds, queryTimeToRest} from '../../test/screenTime';

describe('8. Time limit', () => {
  beforeEach(async () => {
    await renderApp({children: [{name: 'Aisha'}]});
    await passGate();
    await pressButton('Edit Aisha');
    await pressButton('5 minutes more');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Aisha');
    await openGame('learn-letters');
  });

  test('allows play until 5 minutes have passed', async () => {
    await advanceSeconds(299);

    expect(queryTimeToRest()).not.toBeOnTheScreen();
  });

  test('shows Time to rest after 5 minutes', async () => {
    await advanceSeconds(300);

    expect(queryTimeToRest()).toBeOnTheScreen();
  });

  test('resumes play when 10 minutes are added through the gate', async () => {
    await advanceSeconds(300);

    await passGate();
    await pressButton('Add 10 minutes');

    expect(screen.getByLabelText('10 minutes left')).toBeOnTheScreen();
  });
});
