import {getPhraseClipId} from '../../../content/clips';
import {
  generateWordSearchRound,
  WORD_SEARCH_POOL,
} from '../../../domain/games/wordSearchGenerator';
import {defineGame} from '../defineGame';
import {WordSearchBoard} from './WordSearchBoard';

export const wordSearchGame = defineGame({
  sceneId: 'deep-sea',
  pool: WORD_SEARCH_POOL,
  generateRound: generateWordSearchRound,
  getPrompt: () => [getPhraseClipId('word-search')],
  countSteps: item => item.hiddenWords.length,
  Board: WordSearchBoard,
});
