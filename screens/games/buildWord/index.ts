import {getWordsInCategory} from '../../../content/words';
import {generateBuildWordRound} from '../../../domain/games/buildWord';
import {defineGame} from '../defineGame';
import {BuildWordBoard} from './BuildWordBoard';

export const buildWordGame = defineGame({
  sceneId: 'harbour',
  pool: getWordsInCategory('object'),
  generateRound: generateBuildWordRound,
  getPrompt: item => [item.word.contentId],
  Board: BuildWordBoard,
});
