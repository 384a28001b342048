import {getWordsInCategory} from '../../../content/words';
import {generateWordChoices} from '../../../domain/games/multipleChoice';
import {defineGame} from '../defineGame';
import {FindWordBoard} from './FindWordBoard';

export const findWordGame = defineGame({
  sceneId: 'jetty',
  pool: getWordsInCategory('object'),
  generateRound: candidates => generateWordChoices(candidates),
  getPrompt: item => [item.answer.contentId],
  Board: FindWordBoard,
});
