import {getPhraseClipId} from '../../../content/clips';
import {generateCountRound, NUMBER_WORDS} from '../../../domain/games/count';
import {defineGame} from '../defineGame';
import {CountBoard} from './CountBoard';

export const countGame = defineGame({
  sceneId: 'beach',
  pool: NUMBER_WORDS,
  generateRound: generateCountRound,
  getPrompt: item => [getPhraseClipId('count'), item.picturedWord.contentId],
  Board: CountBoard,
});
