import {screen} from '@testing-library/react-native';
import {LETTERS} from '../../content/letters';
import {getWordsInCategory} from '../../content/words';
import {pressElement} from '../device';

export function getPromptWord(category = 'object') {
  const {accessibilityLabel} = screen.getByTestId('prompt').props;
  return getWordsInCategory(category).find(
    word => word.english === accessibilityLabel,
  );
}

function getNumberWord() {
  const pictureCount = screen.getAllByTestId('counted-picture').length;
  return getWordsInCategory('number')[pictureCount - 1];
}

function createChoiceDriver(getAnswerLabel) {
  const getRightChoice = () => screen.getByLabelText(getAnswerLabel());
  const getWrongChoices = () =>
    screen
      .getAllByTestId('choice')
      .filter(choice => choice !== getRightChoice());
  return {
    getRightChoice,
    getWrongChoices,
    answerCorrectly: () => pressElement(getRightChoice()),
    answerWrongly: () => pressElement(getWrongChoices()[0]),
  };
}

export const findWordDriver = createChoiceDriver(() => getPromptWord().thaana);
export const firstLetterDriver = createChoiceDriver(
  () => LETTERS[getPromptWord().firstLetterIndex].nameLatin,
);
export const countDriver = createChoiceDriver(() => getNumberWord().thaana);
export const coloursDriver = createChoiceDriver(
  () => getPromptWord('colour').thaana,
);
export const shapesDriver = createChoiceDriver(
  () => getPromptWord('shape').thaana,
);
