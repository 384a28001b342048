import {screen, within} from '@testing-library/react-native';
import {saveRecording} from '../../../storage/recordingRepository';
import {pressButton} from '../../../test/device';
import {passGate} from '../../../test/parentActions';
import {renderApp} from '../../../test/renderApp';
import {RECORDING, saveUsageToday} from '../../../test/storageFixtures';

describe('with two children who have played', () => {
  beforeEach(async () => {
    await renderApp({
      children: [
        {name: 'Aisha', stars: 42, dailyLimitMin: 20},
        {name: 'Zaan', stars: 5},
      ],
      async prepare({database}) {
        await saveUsageToday(database, {usedSec: 750, bonusMin: 10});
        await saveUsageToday(database, {childId: 'child-2', usedSec: 60});
        await saveRecording(database, RECORDING);
        await saveRecording(database, {...RECORDING, contentId: 'word-fish'});
      },
    });
    await passGate();
  });

  test.each([
    {
      index: 0,
      name: 'Aisha',
      stars: '42 stars',
      usage: '12 of 30 minutes today',
    },
    {
      index: 1,
      name: 'Zaan',
      stars: '5 stars',
      usage: '1 minute today, no limit',
    },
  ])('lists $name with $stars and "$usage"', ({index, name, stars, usage}) => {
    const card = within(screen.getAllByTestId('child-card')[index]);

    expect(card.getByText(name)).toBeOnTheScreen();
    expect(card.getByLabelText(stars)).toBeOnTheScreen();
    expect(card.getByText(usage)).toBeOnTheScreen();
  });

  test.each([
    'Children: 2',
    'Played today: 13 min',
    'Letters in your voice: 1 of 24',
  ])('shows the statistic "%s"', label => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });
});

test('the voice tip opens the recorder', async () => {
  await renderApp({children: [{name: 'Aisha'}]});
  await passGate();

  await pressButton('Be the voice of the games');

  expect(screen.getByRole('button', {name: 'Record'})).toBeOnTheScreen();
});
