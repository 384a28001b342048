import {screen} from '@testing-library/react-native';
import {getCompletedCount, renderGame} from '../../test/childActions';
import {advanceTime} from '../../test/device';
import {traceLettersDriver} from '../../test/gameDrivers/traceLetters';
import {readLivePathData} from '../../test/touch';

async function traceFarFromOutline() {
  const services = await renderGame('trace-letters');
  await traceLettersDriver.answerWrongly();
  await advanceTime(500);
  return services;
}

describe('10. Trace fail', () => {
  test('clears the stroke', async () => {
    await traceFarFromOutline();

    expect(readLivePathData('finger-ink')).toBe('');
    expect(screen.queryByTestId('finished-stroke')).toBeNull();
  });

  test('plays the guide', async () => {
    await traceFarFromOutline();

    expect(screen.getByTestId('trace-guide')).toBeOnTheScreen();
  });

  test('does not complete the letter', async () => {
    await traceFarFromOutline();

    expect(getCompletedCount()).toBe(0);
  });

  test('gives no star', async () => {
    const {database} = await traceFarFromOutline();

    expect(database.query('SELECT stars FROM child')).toEqual([{stars: 0}]);
  });
});
