import {
  findCorrectLine,
  findWrongLine,
} from '../../test/gameDrivers/dragSolvers';
import {dragAlong, readTargets} from '../touch';

async function readBoard(page) {
  return {
    pictures: await readTargets(page, 'match-picture'),
    words: await readTargets(page, 'match-word'),
  };
}

async function getCorrectPath(page) {
  return findCorrectLine(await readBoard(page));
}

export const matchUpDriver = {
  getCorrectPath,
  async answerCorrectly(page) {
    await dragAlong(page, await getCorrectPath(page));
  },
  async answerWrongly(page) {
    await dragAlong(page, findWrongLine(await readBoard(page)));
  },
};
