import {dragAlong, readTargets} from '../touch';
import {findCorrectLine, findWrongLine} from './dragSolvers';

function readBoard() {
  return {
    pictures: readTargets('match-picture'),
    words: readTargets('match-word'),
  };
}

const getCorrectPath = () => findCorrectLine(readBoard());
const getWrongPath = () => findWrongLine(readBoard());

export const matchUpDriver = {
  readBoard,
  getCorrectPath,
  getWrongPath,
  answerCorrectly: () => dragAlong(getCorrectPath()),
  answerWrongly: () => dragAlong(getWrongPath()),
};
