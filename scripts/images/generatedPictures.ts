import {range} from 'es-toolkit';
import {TONES} from '../../config/theme';
import {COLOUR_VALUES} from '../../content/colours';
import {SHAPE_PATHS} from '../../content/shapes';
import {wrapInSvg} from './svg';

/** Dot count of each row, from top to bottom, keyed by word id. */
const DOT_ROWS: Readonly<Record<string, readonly number[]>> = {
  one: [1],
  two: [2],
  three: [1, 2],
  four: [2, 2],
  five: [2, 3],
  six: [3, 3],
  seven: [2, 3, 2],
  eight: [3, 2, 3],
  nine: [3, 3, 3],
  ten: [3, 4, 3],
};

const PAINT_BLOB_PATH =
  'M42 6C53 3 53 21 61 22C68 23 73 11 82 17C91 24 76 32 79 39C82 45 96 42 96 53C96 64 81 58 78 65C76 71 88 78 81 86C73 93 68 78 60 80C53 82 56 94 45 94C34 94 39 80 32 77C26 75 17 86 10 77C4 68 21 64 20 57C19 50 4 53 5 41C6 29 20 37 27 31C35 24 30 9 42 6ZM13 18A5 5 0 1 1 23 18A5 5 0 1 1 13 18ZM87 71A3.5 3.5 0 1 1 94 71A3.5 3.5 0 1 1 87 71ZM22 90A3.5 3.5 0 1 1 29 90A3.5 3.5 0 1 1 22 90Z';

function drawDot(x: number, y: number, radius: number): string {
  return `<g transform="translate(${x} ${y}) scale(${radius / 10})">
    <circle r="10" fill="${TONES.pink.edge}"/>
    <circle cx="-.5" cy="-.8" r="9" fill="${TONES.pink.base}"/>
    <ellipse cy="-5.8" rx="2.8" ry="1.5" transform="rotate(-38)" fill="${TONES.pink.tint}"/>
  </g>`;
}

function drawDots(rows: readonly number[]): string {
  const pitch = 96 / Math.max(2, ...rows);
  const getCenter = (index: number, count: number): number =>
    50 + (index - (count - 1) / 2) * pitch;
  return rows
    .flatMap((dotCount, rowIndex) =>
      range(dotCount).map(dotIndex =>
        drawDot(
          getCenter(dotIndex, dotCount),
          getCenter(rowIndex, rows.length),
          pitch * 0.43,
        ),
      ),
    )
    .join('');
}

// The translucent outline keeps white paint visible on a white card.
function drawPaintBlob(colour: string): string {
  return `<g fill="${colour}" stroke-width="2.4">
    <path d="${PAINT_BLOB_PATH}" stroke="${colour}"/>
    <path d="${PAINT_BLOB_PATH}" stroke="#000" stroke-opacity=".22"/>
    <path d="M31 47Q33 37 43 33" fill="none" stroke="#fff" stroke-opacity=".55" stroke-width="4.5" stroke-linecap="round"/>
  </g>`;
}

// All shapes share one tone, so that colour does not identify the shape.
function drawShape(path: string): string {
  return `<path d="${path}" fill="${TONES.teal.base}" stroke="${TONES.teal.edge}" stroke-width="4" stroke-linejoin="round"/>`;
}

/** Draws the picture of a number, colour or shape word. */
export function generatePictureSvg(wordId: string): string {
  if (wordId in DOT_ROWS) {
    return wrapInSvg(drawDots(DOT_ROWS[wordId]));
  }
  if (wordId in COLOUR_VALUES) {
    return wrapInSvg(drawPaintBlob(COLOUR_VALUES[wordId]));
  }
  if (wordId in SHAPE_PATHS) {
    return wrapInSvg(drawShape(SHAPE_PATHS[wordId]));
  }
  throw new Error(
    `wordId must be in DOT_ROWS, COLOUR_VALUES or SHAPE_PATHS, received "${wordId}"`,
  );
}
