import {STICKER_ZONES, STICKERS, type Sticker} from '../content/stickers';
import type {Rect} from './geometry';
import {layoutGrid} from './gridLayout';

/** Spreads the stickers of a zone over its cells in the order of unlocking. */
const CELL_INDEXES = [1, 6, 3, 4, 0, 7, 2, 5];
const STICKER_GAP = 4;

export function isUnlocked(sticker: Sticker, starCount: number): boolean {
  return starCount >= sticker.requiredStars;
}

export function findNextSticker(starCount: number): Sticker | undefined {
  return STICKERS.find(sticker => !isUnlocked(sticker, starCount));
}

/** Returns the sticker that the rise from previousStarCount to starCount unlocked. */
export function findNewSticker(
  previousStarCount: number,
  starCount: number,
): Sticker | undefined {
  const sticker = findNextSticker(previousStarCount);
  return sticker && isUnlocked(sticker, starCount) ? sticker : undefined;
}

/** Gives each zone an equal band of bounds, and staggers its stickers vertically. */
export function layoutStickers(bounds: Rect): {sticker: Sticker; rect: Rect}[] {
  const zoneHeight = bounds.height / STICKER_ZONES.length;
  const columnCount =
    CELL_INDEXES.length / (bounds.width > bounds.height ? 1 : 2);

  return STICKER_ZONES.flatMap((zone, zoneIndex) => {
    const cells = layoutGrid(
      CELL_INDEXES.length,
      {
        ...bounds,
        y: bounds.y + zoneIndex * zoneHeight,
        height: zoneHeight - STICKER_GAP,
      },
      {
        gap: STICKER_GAP,
        columnCounts: [columnCount],
        minAspectRatio: 0.7,
        maxAspectRatio: 2,
      },
    );
    return STICKERS.filter(sticker => sticker.zone === zone).map(
      (sticker, index) => {
        const cellIndex = CELL_INDEXES[index];
        const cell = cells[cellIndex];
        const side = Math.min(cell.width, cell.height);
        const x = cell.x + (cell.width - side) / 2;
        const y = cell.y + (cellIndex % 2) * (cell.height - side);
        return {sticker, rect: {x, y, width: side, height: side}};
      },
    );
  });
}
