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
/** No new letters are introduced while this many seen ones are untraced. */
const MAX_UNTRACED_COUNT = 5;

/** Picks one of the two games that the child has played least. */
function pickGame(gameIds: readonly GameId[], progress: ChildProgress): GameId {
  const games = shuffle(gameIds).map(gameId =>
    getGameProgress(progress, gameId),
  );
  games.sort((first, second) => first.roundCount - second.roundCount);
  return sample(games.slice(0, 2)).gameId;
}

/** Returns 3 or 4 games: meet letters, trace them, then use them. */
export function createPlaylist(progress: ChildProgress): GameId[] {
  const seenCount = progress.seenLetterIndexes.size;
  const tracedCount = progress.tracedLetterIndexes.size;
  const hasNewLetters =
    seenCount < LETTERS.length && seenCount - tracedCount < MAX_UNTRACED_COUNT;
  const wordGameIds =
    seenCount >= READING_LETTER_COUNT
      ? [...WORD_GAME_IDS, ...READING_GAME_IDS]
      : WORD_GAME_IDS;

  const playlist: GameId[] = [];
  if (hasNewLetters) {
    playlist.push('learn-letters');
  }
  if (tracedCount < LETTERS.length) {
    playlist.push('trace-letters');
  }
  playlist.push(pickGame(LETTER_GAME_IDS, progress));
  playlist.push(pickGame(wordGameIds, progress));
  if (!hasNewLetters) {
    playlist.push(pickGame(CONCEPT_GAME_IDS, progress));
  }
  return playlist;
}
