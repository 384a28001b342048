import {LETTERS} from '../../content/letters';
import {getCompletedCount} from '../childActions';
import {pressButton} from '../device';

/** This game has no wrong answer. */
export const learnLettersDriver = {
  async answerCorrectly() {
    await pressButton(LETTERS[getCompletedCount()].nameLatin);
    await pressButton('Close');
  },
};
