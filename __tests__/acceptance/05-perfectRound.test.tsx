import {screen} from '@testing-library/react-native';
import {playToReward, renderGame} from '../../test/childActions';
import {pressButton} from '../../test/device';
import {findWordDriver} from '../../test/gameDrivers/multipleChoice';
import {restartApp} from '../../test/renderApp';

describe('5. Perfect round', () => {
  let services;

  beforeEach(async () => {
    services = await renderGame('find-word', {
      child: {stars: 10},
      isFirstVisit: true,
    });
    await playToReward(findWordDriver);
  });

  test('plays "wow" for each of the 5 taps', () => {
    expect(services.audio.getPlayedClipIds('feedback')).toEqual(
      Array(5).fill('wow'),
    );
  });

  test('shows 3 stars on the Reward overlay', () => {
    expect(screen.getByLabelText('3 stars earned')).toBeOnTheScreen();
  });

  test("raises the child's stars by 3", async () => {
    await pressButton('Home');

    expect(screen.getByLabelText('13 stars')).toBeOnTheScreen();
  });

  test('keeps the stars after a restart', async () => {
    await restartApp(services);

    expect(screen.getByLabelText('13 stars')).toBeOnTheScreen();
  });
});
