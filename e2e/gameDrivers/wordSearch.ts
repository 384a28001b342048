import {findCorrectRun, findWrongRun} from '../../test/gameDrivers/dragSolvers';
import {dragAlong, readTargets} from '../touch';

async function readBoard(page) {
  return {
    cells: await readTargets(page, 'word-search-cell'),
    hints: await readTargets(page, 'word-search-hint'),
  };
}

async function getCorrectPath(page) {
  return findCorrectRun(await readBoard(page));
}

export const wordSearchDriver = {
  getCorrectPath,
  async answerCorrectly(page) {
    await dragAlong(page, await getCorrectPath(page));
  },
  async answerWrongly(page) {
    await dragAlong(page, findWrongRun(await readBoard(page)));
  },
};
