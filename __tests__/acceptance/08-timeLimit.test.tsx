import {screen} from '@testing-library/react-native';
import {openGame} from '../../test/childActions';
import {pressButton} from '../../test/device';
import {passGate} from '../../test/parentActions';
import {renderApp} from '../../test/renderApp';
import {advanceSeconds, queryTimeToRest} from '../../test/screenTime';

const GAME_DURATION_SEC = 20;

/** Spends the last GAME_DURATION_SEC of durationSec in a game, and the rest on Home. */
async function playForSeconds(durationSec) {
  await advanceSeconds(durationSec - GAME_DURATION_SEC);
  await openGame('find-word');
  await advanceSeconds(GAME_DURATION_SEC);
}

describe('8. Time limit', () => {
  beforeEach(async () => {
    await renderApp({children: [{name: 'Aisha'}]});
    await passGate();
    await pressButton('Edit Aisha');
    await pressButton('5 minutes more');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Aisha');
  });

  test('allows play until 5 minutes have passed', async () => {
    await playForSeconds(299);

    expect(queryTimeToRest()).not.toBeOnTheScreen();
  });

  test('shows Time to rest after 5 minutes', async () => {
    await playForSeconds(300);

    expect(queryTimeToRest()).toBeOnTheScreen();
  });

  test('resumes play when 10 minutes are added through the gate', async () => {
    await playForSeconds(300);

    await passGate();
    await pressButton('Add 10 minutes');

    expect(screen.getByLabelText('10 minutes left')).toBeOnTheScreen();
  });
});
