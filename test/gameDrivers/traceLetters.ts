import {screen} from '@testing-library/react-native';
import {dragAlong, readRect} from '../touch';
import {getFailingStroke, parsePathData} from './dragSolvers';

function getCorrectPath() {
  return parsePathData(screen.getByTestId('current-stroke').props.d);
}

function getWrongPath() {
  return getFailingStroke(readRect(screen.getByTestId('trace-canvas')));
}

export const traceLettersDriver = {
  getCorrectPath,
  getWrongPath,
  /** Traces every remaining stroke of the letter. */
  async answerCorrectly() {
    const strokeCount = screen.getAllByLabelText(/^Start of stroke/).length;
    for (let index = 0; index < strokeCount; index++) {
      await dragAlong(getCorrectPath());
    }
  },
  answerWrongly: () => dragAlong(getWrongPath()),
};
