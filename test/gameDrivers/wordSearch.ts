import {dragAlong, readTargets} from '../touch';
import {findCorrectRun, findWrongRun} from './dragSolvers';

function readBoard() {
  return {
    cells: readTargets('word-search-cell'),
    hints: readTargets('word-search-hint'),
  };
}

const getCorrectPath = () => findCorrectRun(readBoard());
const getWrongPath = () => findWrongRun(readBoard());

export const wordSearchDriver = {
  readBoard,
  getCorrectPath,
  getWrongPath,
  answerCorrectly: () => dragAlong(getCorrectPath()),
  answerWrongly: () => dragAlong(getWrongPath()),
};
