import type {Word} from '../../content/words';
import {containsPoint, type Point, type Rect, type Size} from '../geometry';
import type {MatchUpItem} from './matchUp';

const MAX_CONTENT_WIDTH = 980;

export interface MatchUpSlot {
  card: Rect;
  /** Center of the knob that holds a rope. */
  knob: Point;
  /** The card, its knob and half of the space to the next rows. */
  touchArea: Rect;
}

export interface MatchUpPair {
  word: Word;
  pictureSlot: MatchUpSlot;
  wordSlot: MatchUpSlot;
}

export interface MatchUpLayout {
  bounds: Rect;
  /** In the order of the pictures. */
  pairs: MatchUpPair[];
  knobSize: number;
}

export function layoutMatchUpBoard(
  {pictureColumn, wordColumn}: MatchUpItem,
  boardSize: Size,
  gap: number,
): MatchUpLayout {
  // The side margins keep drag starts away from Android's back gesture.
  const contentWidth = Math.min(boardSize.width - 2 * gap, MAX_CONTENT_WIDTH);
  const contentLeft = (boardSize.width - contentWidth) / 2;
  const rowHeight = (boardSize.height + gap) / pictureColumn.length;
  const pictureWidth = Math.min(contentWidth * 0.3, rowHeight * 1.4);
  const wordWidth = Math.min(contentWidth * 0.42, rowHeight * 2.3);
  const cardHeight = Math.min(rowHeight - gap, pictureWidth * 1.2);
  const knobSize = Math.round(12 + Math.min(cardHeight, pictureWidth) * 0.13);

  function createSlot(
    rowIndex: number,
    x: number,
    width: number,
    knobX: number,
  ): MatchUpSlot {
    const rowTop = rowIndex * rowHeight - gap / 2;
    const centerY = rowTop + rowHeight / 2;
    return {
      card: {x, y: centerY - cardHeight / 2, width, height: cardHeight},
      knob: {x: knobX, y: centerY},
      touchArea: {
        x: x - knobSize,
        y: rowTop,
        width: width + 2 * knobSize,
        height: rowHeight,
      },
    };
  }

  const wordLeft = contentLeft + contentWidth - wordWidth;
  const pairs = pictureColumn.map((word, rowIndex) => ({
    word,
    pictureSlot: createSlot(
      rowIndex,
      contentLeft,
      pictureWidth,
      contentLeft + pictureWidth,
    ),
    wordSlot: createSlot(
      wordColumn.indexOf(word),
      wordLeft,
      wordWidth,
      wordLeft,
    ),
  }));
  return {pairs, knobSize, bounds: {x: 0, y: 0, ...boardSize}};
}

interface MatchUpEndpoint {
  pair: MatchUpPair;
  slotName: 'pictureSlot' | 'wordSlot';
}

/** Returns the picture or word at point, or undefined for empty space. */
export function findEndpointAt(
  pairs: readonly MatchUpPair[],
  point: Point,
): MatchUpEndpoint | undefined {
  'worklet';
  for (const pair of pairs) {
    for (const slotName of ['pictureSlot', 'wordSlot'] as const) {
      if (containsPoint(pair[slotName].touchArea, point)) {
        return {pair, slotName};
      }
    }
  }
  return undefined;
}
