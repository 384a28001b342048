import {LETTERS} from '../../content/letters';
import {getButton, tapButtons} from '../childActions';

/** This game has no wrong answer. */
export const learnLettersDriver = {
  async answerCorrectly(page) {
    const openedCount = await page
      .getByRole('progressbar')
      .getAttribute('aria-valuenow');
    await getButton(page, LETTERS[Number(openedCount)].nameLatin).tap();
    await tapButtons(page, 'Close');
  },
};
