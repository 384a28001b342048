import {screen, within} from '@testing-library/react-native';
import {getAvatarWord} from '../../content/avatars';
import {pressButton} from '../../test/device';
import {addChild, passGate} from '../../test/parentActions';
import {renderApp, restartApp} from '../../test/renderApp';

function withinChildTile() {
  return within(screen.getByRole('button', {name: 'Aisha-test'}));
}

describe('2. Gate to Add child', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await passGate();
    await addChild('Aisha-test', {avatarId: 3});
    await pressButton('Start playing');
  });

  test('shows her on the picker with 0 stars', () => {
    expect(withinChildTile().getByLabelText('0 stars')).toBeOnTheScreen();
  });

  test('shows avatar 3 on her tile', () => {
    const imageId = getAvatarWord(3).contentId;

    expect(withinChildTile().getByTestId(imageId)).toBeOnTheScreen();
  });

  test('keeps her after a restart', async () => {
    await restartApp(services);

    expect(screen.getByRole('button', {name: 'Aisha-test'})).toBeOnTheScreen();
  });
});
