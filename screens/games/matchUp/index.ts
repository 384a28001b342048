import {getPhraseClipId} from '../../../content/clips';
import {getWordsInCategory} from '../../../content/words';
import {generateMatchUpRound} from '../../../domain/games/matchUp';
import {defineGame} from '../defineGame';
import {MatchUpBoard} from './MatchUpBoard';

export const matchUpGame = defineGame({
  sceneId: 'sunset',
  pool: getWordsInCategory('object'),
  generateRound: generateMatchUpRound,
  getPrompt: () => [getPhraseClipId('match-up')],
  Board: MatchUpBoard,
});
