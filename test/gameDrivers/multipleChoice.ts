import {screen} from '@testing-library/react-native';
import {pressElement} from '../device';
import {CHOICE_SOLVERS, findWordByEnglish} from './choiceSolvers';

function getPromptLabel() {
  return screen.queryByTestId('prompt')?.props.accessibilityLabel;
}

export function getPromptWord(category = 'object') {
  return findWordByEnglish(category, getPromptLabel());
}

function createChoiceDriver(solveItem) {
  function getRightChoice() {
    const pictureCount = screen.queryAllByTestId('counted-picture').length;
    return screen.getByLabelText(
      solveItem({promptLabel: getPromptLabel(), pictureCount}),
    );
  }

  function getWrongChoices() {
    const rightChoice = getRightChoice();
    return screen
      .getAllByTestId('choice')
      .filter(choice => choice !== rightChoice);
  }

  return {
    getRightChoice,
    getWrongChoices,
    answerCorrectly: () => pressElement(getRightChoice()),
    answerWrongly: () => pressElement(getWrongChoices()[0]),
  };
}

export const findWordDriver = createChoiceDriver(CHOICE_SOLVERS.findWord);
export const firstLetterDriver = createChoiceDriver(CHOICE_SOLVERS.firstLetter);
export const countDriver = createChoiceDriver(CHOICE_SOLVERS.count);
export const coloursDriver = createChoiceDriver(CHOICE_SOLVERS.colours);
export const shapesDriver = createChoiceDriver(CHOICE_SOLVERS.shapes);
