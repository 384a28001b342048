import {CHOICE_SOLVERS} from '../../test/gameDrivers/choiceSolvers';

function createChoiceDriver(solveItem) {
  async function getAnswerLabel(page) {
    const [prompt] = await page.getByTestId('prompt').all();
    return solveItem({
      promptLabel: await prompt?.getAttribute('aria-label'),
      pictureCount: await page.getByTestId('counted-picture').count(),
    });
  }

  // Balloons never stop moving, so the tap skips Playwright's stability check.
  function tapChoice(page, selector) {
    return page
      .locator(`[data-testid=choice]${selector}`)
      .first()
      .tap({force: true});
  }

  return {
    answerCorrectly: async page =>
      tapChoice(page, `[aria-label="${await getAnswerLabel(page)}"]`),
    answerWrongly: async page =>
      tapChoice(page, `:not([aria-label="${await getAnswerLabel(page)}"])`),
  };
}

export const findWordDriver = createChoiceDriver(CHOICE_SOLVERS.findWord);
export const firstLetterDriver = createChoiceDriver(CHOICE_SOLVERS.firstLetter);
export const countDriver = createChoiceDriver(CHOICE_SOLVERS.count);
export const coloursDriver = createChoiceDriver(CHOICE_SOLVERS.colours);
export const shapesDriver = createChoiceDriver(CHOICE_SOLVERS.shapes);
