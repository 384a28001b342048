import {partition, uniq, uniqBy} from 'es-toolkit/array';
import type {Word} from '../../content/words';
import {ITEMS_PER_ROUND} from '../roundReducer';
import type {Difficulty} from '../types';
import {shuffleToDifferentOrder} from './shuffleToDifferentOrder';

const MAX_TILE_COUNT = 4;
const PREFERRED_TILE_COUNTS: Record<Difficulty, readonly number[]> = {
  easy: [2, 3],
  hard: [3, 4],
};

export interface BuildWordItem {
  word: Word;
  /** The word's syllables, never in the solved order. */
  tiles: readonly string[];
}

/** The index of the tile in each filled slot, in reading order. */
export type FilledSlots = readonly number[];

function isBuildable({syllables}: Word): boolean {
  return syllables.length <= MAX_TILE_COUNT && uniq(syllables).length > 1;
}

export function generateBuildWordRound(
  candidates: readonly Word[],
  difficulty: Difficulty,
): BuildWordItem[] {
  const [preferredWords, otherWords] = partition(
    candidates.filter(isBuildable),
    word => PREFERRED_TILE_COUNTS[difficulty].includes(word.syllables.length),
  );
  return uniqBy([...preferredWords, ...otherWords], word => word.thaana)
    .slice(0, ITEMS_PER_ROUND)
    .map(word => ({word, tiles: shuffleToDifferentOrder(word.syllables)}));
}

/** Compares text, so that equal tiles are interchangeable. */
export function fitsNextSlot(
  {word, tiles}: BuildWordItem,
  filledSlots: FilledSlots,
  tileIndex: number,
): boolean {
  return (
    !filledSlots.includes(tileIndex) &&
    tiles[tileIndex] === word.syllables[filledSlots.length]
  );
}

/** Returns -1 when the word is complete. */
export function findNextTileIndex(
  item: BuildWordItem,
  filledSlots: FilledSlots,
): number {
  return item.tiles.findIndex((_, tileIndex) =>
    fitsNextSlot(item, filledSlots, tileIndex),
  );
}

export function isWordComplete(
  item: BuildWordItem,
  filledSlots: FilledSlots,
): boolean {
  return filledSlots.length === item.tiles.length;
}
