import {range} from 'es-toolkit/math';
import type {Rect, Size} from '../geometry';
import {layoutGrid} from '../gridLayout';

/** The dhoni drawing and its landmarks, in the units of its view box. */
export const DHONI_VIEW_BOX: Size = {width: 1000, height: 900};
const SAIL_PICTURE: Rect = {x: 345, y: 112, width: 326, height: 326};
const CARGO_AREA: Rect = {x: 180, y: 520, width: 710, height: 190};
const SLOT_GAP = 10;

const MAX_TILE_SIZE = 170;
/** Height of the jetty's posts, as a fraction of the board's height. */
const POST_HEIGHT_RATIO = 0.06;
const PORTRAIT_DHONI_HEIGHT_RATIO = 0.64;

interface Spacing {
  gap: number;
  /** Side of a listen button. */
  targetSize: number;
}

interface TileLayout {
  tile: Rect;
  listenButton: Rect;
}

interface Arrangement {
  dhoni: Rect;
  /** The jetty's planks. Its posts reach from there to the bottom of the board. */
  deck: Rect;
  tiles: TileLayout[];
}

export interface BuildWordLayout extends Arrangement {
  picture: Rect;
  /** In reading order: right to left. */
  slots: Rect[];
}

/** Returns the largest dhoni that fits bounds, centered on their bottom edge. */
function fitDhoni(bounds: Size): Rect {
  const aspectRatio = DHONI_VIEW_BOX.width / DHONI_VIEW_BOX.height;
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    x: (bounds.width - width) / 2,
    y: bounds.height - height,
    width,
    height,
  };
}

/** The tiles form a stack on a jetty to the right of the dhoni. */
function arrangeLandscape(
  tileCount: number,
  board: Size,
  {gap, targetSize}: Spacing,
): Arrangement {
  const deckHeight = board.height * POST_HEIGHT_RATIO;
  const deckY = board.height - 2 * deckHeight;
  const tileGap = gap / 4;
  const tileSize = Math.min(
    MAX_TILE_SIZE,
    board.width * 0.17,
    deckY / tileCount - tileGap,
  );
  const deckWidth = tileSize + targetSize + 2.5 * gap;
  const deckX = board.width - deckWidth;

  const tiles = range(tileCount).map(index => {
    const x = deckX + 1.5 * gap;
    const y = deckY + tileGap - (tileCount - index) * (tileSize + tileGap);
    return {
      tile: {x, y, width: tileSize, height: tileSize},
      listenButton: {
        x: x + tileSize + gap,
        y: y + (tileSize - targetSize) / 2,
        width: targetSize,
        height: targetSize,
      },
    };
  });
  return {
    dhoni: fitDhoni({width: deckX, height: board.height}),
    deck: {x: deckX, y: deckY, width: deckWidth, height: deckHeight},
    tiles,
  };
}

/** The tiles form a row on a jetty in front of the dhoni. */
function arrangePortrait(
  tileCount: number,
  board: Size,
  {gap, targetSize}: Spacing,
): Arrangement {
  const tileSize = Math.min(
    MAX_TILE_SIZE,
    board.height * 0.2,
    (board.width + gap) / tileCount - gap,
  );
  const deckBottom = board.height * (1 - POST_HEIGHT_RATIO / 2);
  const buttonY = deckBottom - 1.5 * gap - targetSize;
  const tileY = buttonY - gap / 2 - tileSize;
  const deckY = tileY + tileSize / 2;
  const row = {x: 0, y: tileY, width: board.width, height: tileSize};

  const tiles = layoutGrid(tileCount, row, {
    gap,
    columnCounts: [tileCount],
  }).map(tile => ({
    tile,
    listenButton: {
      x: tile.x + (tileSize - targetSize) / 2,
      y: buttonY,
      width: targetSize,
      height: targetSize,
    },
  }));
  return {
    dhoni: fitDhoni({
      width: board.width,
      height: Math.min(tileY - gap, board.height * PORTRAIT_DHONI_HEIGHT_RATIO),
    }),
    deck: {x: 0, y: deckY, width: board.width, height: deckBottom - deckY},
    tiles,
  };
}

export function layoutBuildWord(
  tileCount: number,
  board: Size,
  spacing: Spacing,
): BuildWordLayout {
  const arrange =
    board.width > board.height ? arrangeLandscape : arrangePortrait;
  const arrangement = arrange(tileCount, board, spacing);
  const {dhoni} = arrangement;
  const scale = dhoni.width / DHONI_VIEW_BOX.width;

  function mapToBoard(rect: Rect): Rect {
    return {
      x: dhoni.x + rect.x * scale,
      y: dhoni.y + rect.y * scale,
      width: rect.width * scale,
      height: rect.height * scale,
    };
  }

  const cargoBottom = CARGO_AREA.y + CARGO_AREA.height;
  const slots = layoutGrid(tileCount, CARGO_AREA, {
    gap: SLOT_GAP,
    columnCounts: [tileCount],
  });
  return {
    ...arrangement,
    picture: mapToBoard(SAIL_PICTURE),
    slots: slots.map(slot =>
      mapToBoard({...slot, y: cargoBottom - slot.height}),
    ),
  };
}
