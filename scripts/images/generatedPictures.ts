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
  'M47 9C57 7 58 21 66 21C72 21 77 13 84 19C91 26 80 33 82 41C84 48 95 47 94 57C93 66 82 63 78 69C74 75 81 84 73 89C64 94 61 82 53 82C45 82 43 94 33 91C24 88 30 77 25 72C20 67 9 73 6 63C4 54 17 53 18 45C19 38 9 34 14 26C19 18 28 26 34 23C40 20 39 11 47 9Z';

function drawDot(x: number, y: number, radius: number): string {
  return `<g transform="translate(${x} ${y}) scale(${radius / 10})">
    <circle r="10" fill="${TONES.pink.edge}"/>
    <circle cx="-.5" cy="-.8" r="9" fill="${TONES.pink.base}"/>
    <ellipse cy="-5.8" rx="2.8" ry="1.5" transform="rotate(-38)" fill="${TONES.pink.tint}"/>
  </g>`;
}

function drawDots(rows: readonly number[]): string {
  const pitch = 96 / Math.max(2, ...rows);
  const getCentre = (index: number, count: number): number =>
    50 + (index - (count - 1) / 2) * pitch;
  return rows
    .flatMap((dotCount, rowIndex) =>
      range(dotCount).map(dotIndex =>
        drawDot(
          getCentre(dotIndex, dotCount),
          getCentre(rowIndex, rows.length),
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
    <path d="M29 44Q31 34 41 31" fill="none" stroke="#fff" stroke-opacity=".55" stroke-width="4.5" stroke-linecap="round"/>
  </g>`;
}

// All shapes share one tone, so that colour is no clue to the shape.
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
