import {getWordsInCategory} from '../../../content/words';
import {generateColoursRound} from '../../../domain/games/colours';
import {defineGame} from '../defineGame';
import {ColoursBoard} from './ColoursBoard';

export const coloursGame = defineGame({
  sceneId: 'sky',
  pool: getWordsInCategory('colour'),
  generateRound: generateColoursRound,
  getPrompt: item => [item.answer.contentId],
  Board: ColoursBoard,
});
