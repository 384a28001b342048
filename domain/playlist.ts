import {sample, shuffle} from 'es-toolkit/array';
import {LETTERS} from '../content/letters';
import {getGameProgress, type ChildProgress} from './progress';
import type {GameId} from './types';

const LETTER_GAME_IDS: GameId[] = ['letter-bubbles', 'first-letter'];
const WORD_GAME_IDS: GameId[] = ['find-word', 'memory-match'];
const READING_GAME_IDS: GameId[] = ['build-word', 'match-up', 'word-search'];
const CONCEPT_GAME_IDS: GameId[] = ['count', 'colours', 'shapes'];

/** Reading games join the playlist once this many letters have been seen. */
const READING_LETTER_COUNT = 10;
/** With this many seen letters untraced, tracing comes last, where it blocks no other game. */
const MAX_UNTRACED_COUNT = 5;

/** Selects one of the two games that the child has played least. */
function selectGame(
  gameIds: readonly GameId[],
  progress: ChildProgress,
): GameId {
  const games = shuffle(gameIds).map(gameId =>
    getGameProgress(progress, gameId),
  );
  games.sort((first, second) => first.roundCount - second.roundCount);
  return sample(games.slice(0, 2)).gameId;
}

/** Returns 3 or 4 games: new letters, tracing, then practice. */
export function createPlaylist(progress: ChildProgress): GameId[] {
  const seenCount = progress.seenLetterIndexes.size;
  const tracedCount = progress.tracedLetterIndexes.size;
  const wordGameIds =
    seenCount >= READING_LETTER_COUNT
      ? [...WORD_GAME_IDS, ...READING_GAME_IDS]
      : WORD_GAME_IDS;

  const letterGameId = selectGame(LETTER_GAME_IDS, progress);
  const playlist: GameId[] =
    seenCount < LETTERS.length
      ? [
          'learn-letters',
          letterGameId,
          selectGame([...wordGameIds, ...CONCEPT_GAME_IDS], progress),
        ]
      : [
          letterGameId,
          selectGame(wordGameIds, progress),
          selectGame(CONCEPT_GAME_IDS, progress),
        ];
  if (tracedCount < LETTERS.length) {
    const isTracingOverdue = seenCount - tracedCount >= MAX_UNTRACED_COUNT;
    const tracingIndex = isTracingOverdue
      ? playlist.length
      : playlist.indexOf(letterGameId);
    playlist.splice(tracingIndex, 0, 'trace-letters');
  }
  return playlist;
}
