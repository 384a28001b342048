import {LETTERS} from '../../../content/letters';
import {
  generateBubblesRound,
  TARGET_POP_COUNT,
} from '../../../domain/games/letterBubbles';
import {defineGame} from '../defineGame';
import {LetterBubblesBoard} from './LetterBubblesBoard';

export const letterBubblesGame = defineGame({
  sceneId: 'reef',
  pool: LETTERS,
  generateRound: generateBubblesRound,
  getPrompt: item => [item.target.contentId],
  countSteps: () => TARGET_POP_COUNT,
  Board: LetterBubblesBoard,
});
