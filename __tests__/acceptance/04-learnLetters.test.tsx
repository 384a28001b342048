import {screen} from '@testing-library/react-native';
import {renderGame} from '../../test/childActions';
import {advanceTime, pressButton} from '../../test/device';

describe('4. Learn the letters', () => {
  let services;

  beforeEach(async () => {
    services = await renderGame('learn-letters', {isFirstVisit: true});
    services.audio.clearPlayed();
    await pressButton('haa');
  });

  test("shows the letter's name", () => {
    expect(screen.getByText('ހާ')).toBeOnTheScreen();
  });

  test("shows the letter's picture", () => {
    expect(screen.getByTestId('word-moon')).toBeOnTheScreen();
  });

  test('speaks the letter and then its picture word', async () => {
    await advanceTime(1000);

    expect(services.audio.getPlayedClipIds()).toEqual([
      'letter-haa',
      'word-moon',
    ]);
  });

  test('saves the letter as seen', () => {
    expect(
      services.database.query('SELECT letter_index, seen FROM letter_progress'),
    ).toEqual([{letter_index: 0, seen: 1}]);
  });
});
