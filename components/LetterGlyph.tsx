import {memo, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../config/theme';
import {LETTERS, STROKE_BOX_SIZE, type Letter} from '../content/letters';
import {formatPathData} from '../domain/geometry';

const STROKE_WIDTH = 9;
/** Empty border of the stroke box, cropped so that the glyph fills its size. */
const MARGIN = 8;
const VIEW_BOX_SIZE = STROKE_BOX_SIZE - 2 * MARGIN;

const PATH_DATA_BY_LETTER_INDEX = LETTERS.map(letter =>
  letter.strokes.map(formatPathData).join(''),
);

interface LetterGlyphProps {
  letter: Letter;
  size: number;
  color?: string;
}

function LetterGlyphView({
  letter,
  size,
  color = COLORS.text,
}: LetterGlyphProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${MARGIN} ${MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <Path
        d={PATH_DATA_BY_LETTER_INDEX[letter.index]}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** A lone letter drawn from its strokes; the font draws it small and off center. */
export const LetterGlyph = memo(LetterGlyphView);
