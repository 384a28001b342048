import {screen, within} from '@testing-library/react-native';
import {containsPoint} from '../../domain/geometry';
import {openGame, renderGame} from '../../test/childActions';
import {advanceTime, pressButton} from '../../test/device';
import {listHiddenRuns} from '../../test/gameDrivers/dragSolvers';
import {wordSearchDriver} from '../../test/gameDrivers/wordSearch';
import {dragAlong, readRect} from '../../test/touch';

/** Opens new puzzles until one hides a word in a row; a few have only downward words. */
async function findRightToLeftWord() {
  const hiddenRun = listHiddenRuns(wordSearchDriver.readBoard()).find(
    ({path: [start, end]}) => start.x > end.x,
  );
  if (hiddenRun) {
    return hiddenRun;
  }
  await pressButton('Home');
  await advanceTime(1000);
  await openGame('word-search');
  return findRightToLeftWord();
}

async function selectWordRightToLeft() {
  await renderGame('word-search');
  const hiddenRun = await findRightToLeftWord();
  await dragAlong(hiddenRun.path);
  return hiddenRun;
}

describe('11. Word search', () => {
  test('highlights the word', async () => {
    const {path} = await selectWordRightToLeft();

    const highlight = readRect(screen.getByTestId('found-word'));
    expect(path.filter(point => containsPoint(highlight, point))).toEqual(path);
  });

  test('ticks its hint picture and no other', async () => {
    const {hint} = await selectWordRightToLeft();

    const hintCard = screen.getByRole('button', {name: hint.label});
    expect(within(hintCard).getByTestId('check-badge')).toBeOnTheScreen();
    expect(screen.getAllByTestId('check-badge')).toHaveLength(1);
  });
});
