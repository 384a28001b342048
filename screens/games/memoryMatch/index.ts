import {getPhraseClipId} from '../../../content/clips';
import {getWordsInCategory} from '../../../content/words';
import {
  countPairs,
  generateMemoryRound,
} from '../../../domain/games/memoryMatch';
import {defineGame} from '../defineGame';
import {MemoryMatchBoard} from './MemoryMatchBoard';

export const memoryMatchGame = defineGame({
  sceneId: 'seabed',
  pool: getWordsInCategory('object'),
  generateRound: generateMemoryRound,
  getPrompt: () => [getPhraseClipId('memory-match')],
  countSteps: countPairs,
  Board: MemoryMatchBoard,
});
