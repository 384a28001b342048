import {screen} from '@testing-library/react-native';
import {GAME_CATALOG} from '../../../screens/games/gameCatalog';
import {renderGame} from '../../../test/childActions';
import {pressButton} from '../../../test/device';
import {renderApp} from '../../../test/renderApp';

describe('a database that fails to open', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      children: [{name: 'Aisha'}],
      prepare({database}) {
        database.failOpen = true;
      },
    });
  });

  test('still offers Retry after a failed retry', async () => {
    await pressButton('Retry');

    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  test('opens with its data once Retry succeeds', async () => {
    services.database.failOpen = false;

    await pressButton('Retry');

    expect(screen.getByRole('button', {name: 'Aisha'})).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  beforeEach(async () => {
    // React logs every error that a boundary catches.
    console.error.mockImplementation(() => {});
    jest
      .spyOn(GAME_CATALOG.shapes.game, 'createRound')
      .mockImplementation(() => {
        throw new Error('injected render error');
      });
    await renderGame('shapes');
  });

  test('shows the error screen', () => {
    expect(screen.getByText('Oops, a big wave!')).toBeOnTheScreen();
  });

  test('returns to the picker through Home', async () => {
    await pressButton('Home');

    expect(screen.getByText('Who is playing?')).toBeOnTheScreen();
  });
});
