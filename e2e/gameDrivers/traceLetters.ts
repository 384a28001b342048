import {
  getFailingStroke,
  parsePathData,
} from '../../test/gameDrivers/dragSolvers';
import {dragAlong} from '../touch';

async function getCorrectPath(page) {
  const board = await page.getByTestId('board').boundingBox();
  const pathData = await page.getByTestId('current-stroke').getAttribute('d');
  return parsePathData(pathData).map(({x, y}) => ({
    x: board.x + x,
    y: board.y + y,
  }));
}

export const traceLettersDriver = {
  getCorrectPath,
  /** Traces every remaining stroke of the letter. */
  async answerCorrectly(page) {
    const startDots = page.getByLabel(/^Start of stroke/);
    for (let dotCount = await startDots.count(); dotCount > 0; dotCount--) {
      await dragAlong(page, await getCorrectPath(page));
      await startDots.nth(dotCount - 1).waitFor({state: 'detached'});
    }
  },
  async answerWrongly(page) {
    const canvas = await page.getByTestId('trace-canvas').boundingBox();
    await dragAlong(page, getFailingStroke(canvas));
  },
};
