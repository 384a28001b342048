import {LETTERS} from '../../../content/letters';
import {generateTraceRound} from '../../../domain/games/traceLetters';
import {defineGame} from '../defineGame';
import {TraceLettersBoard} from './TraceLettersBoard';

export const traceLettersGame = defineGame({
  sceneId: 'sand',
  pool: LETTERS,
  generateRound: (candidates, _difficulty, progress) =>
    generateTraceRound(candidates, progress.tracedLetterIndexes),
  getPrompt: letter => [letter.contentId],
  Board: TraceLettersBoard,
});
