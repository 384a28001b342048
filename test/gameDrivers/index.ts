import {buildWordDriver} from './buildWord';
import {learnLettersDriver} from './learnLetters';
import {letterBubblesDriver} from './letterBubbles';
import {matchUpDriver} from './matchUp';
import {memoryMatchDriver} from './memoryMatch';
import {
  coloursDriver,
  countDriver,
  findWordDriver,
  firstLetterDriver,
  shapesDriver,
} from './multipleChoice';
import {traceLettersDriver} from './traceLetters';
import {wordSearchDriver} from './wordSearch';

export const GAME_DRIVERS = {
  'learn-letters': learnLettersDriver,
  'find-word': findWordDriver,
  'first-letter': firstLetterDriver,
  count: countDriver,
  'memory-match': memoryMatchDriver,
  'build-word': buildWordDriver,
  'letter-bubbles': letterBubblesDriver,
  colours: coloursDriver,
  'trace-letters': traceLettersDriver,
  'match-up': matchUpDriver,
  'word-search': wordSearchDriver,
  shapes: shapesDriver,
};
