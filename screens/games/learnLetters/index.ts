import {getPhraseClipId} from '../../../content/clips';
import {LETTERS} from '../../../content/letters';
import {ITEMS_PER_ROUND} from '../../../domain/roundReducer';
import {defineGame} from '../defineGame';
import {LearnLettersBoard} from './LearnLettersBoard';

export const learnLettersGame = defineGame({
  sceneId: 'lagoon',
  isFreePlay: true,
  pool: LETTERS,
  generateRound: () => [{letterCount: ITEMS_PER_ROUND}],
  getPrompt: () => [getPhraseClipId('learn-letters')],
  countSteps: item => item.letterCount,
  Board: LearnLettersBoard,
});
