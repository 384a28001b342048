import {getWordsInCategory} from '../../../content/words';
import {generateWordChoices} from '../../../domain/games/multipleChoice';
import {defineGame} from '../defineGame';
import {ShapesBoard} from './ShapesBoard';

export const shapesGame = defineGame({
  sceneId: 'village',
  pool: getWordsInCategory('shape'),
  generateRound: candidates => generateWordChoices(candidates),
  getPrompt: item => [item.answer.contentId],
  Board: ShapesBoard,
});
