import {LETTERS} from '../../content/letters';
import {getButton, getCompletedCount, tapButtons} from '../childActions';

/** This game has no wrong answer. */
export const learnLettersDriver = {
  async answerCorrectly(page) {
    const openedCount = await getCompletedCount(page);
    await getButton(page, LETTERS[openedCount].nameLatin).tap();
    await tapButtons(page, 'Close');
  },
};
