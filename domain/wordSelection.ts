import {PICTURE_CONFLICTS, type Word} from '../content/words';

/** Returns true when the words share a spelling or one picture could stand for both. */
export function areConfusable(first: Word, second: Word): boolean {
  return (
    first.thaana === second.thaana ||
    PICTURE_CONFLICTS.some(
      wordIds => wordIds.includes(first.id) && wordIds.includes(second.id),
    )
  );
}

/**
 * Returns the first candidates that can share a board, at most maxCount of
 * them. A small pool gives a shorter list.
 */
export function selectDistinctWords(
  candidates: readonly Word[],
  maxCount: number,
): Word[] {
  const selectedWords: Word[] = [];
  for (const candidate of candidates) {
    if (selectedWords.length === maxCount) {
      break;
    }
    if (!selectedWords.some(word => areConfusable(word, candidate))) {
      selectedWords.push(candidate);
    }
  }
  return selectedWords;
}
