import {
  generateFirstLetterRound,
  INITIAL_LETTERS,
} from '../../../domain/games/firstLetter';
import {defineGame} from '../defineGame';
import {FirstLetterBoard} from './FirstLetterBoard';

export const firstLetterGame = defineGame({
  sceneId: 'grove',
  pool: INITIAL_LETTERS,
  generateRound: generateFirstLetterRound,
  getPrompt: item => [item.word.contentId],
  Board: FirstLetterBoard,
});
