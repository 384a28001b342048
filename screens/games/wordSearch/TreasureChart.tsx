import {memo, type ReactElement} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {getRectStyle} from '../../../components/getRectStyle';
import {TONES} from '../../../config/theme';
import {ALL_CELLS, GRID_SIZE} from '../../../domain/games/wordSearch';
import type {WordSearchLayout} from '../../../domain/games/wordSearchLayout';

const CHART_PALETTE = {edge: '#C99A55', parchment: '#F6DDA4'};

/** A sheet with worn edges and a few tears, in a square of 100 units. */
const PARCHMENT_PATH =
  'M4 1Q14 0 24 1.2L26 3.4L27.5 1Q50 0 70 1.4Q84 0 96 1Q99 1 99 4' +
  'Q99.8 18 98.8 32L96.6 33.6L99 35.2Q99.8 60 98.6 78Q99.8 88 99 96Q99 99 96 99' +
  'Q84 99.8 72 98.8L70.4 96.6L68.6 99Q46 99.8 28 98.6Q14 99.8 4 99Q1 99 1 96' +
  'Q0.2 82 1.2 66L3.4 64.4L1 62.6Q0.2 42 1.4 24Q0.2 12 1 4Q1 1 4 1Z';

/** Every second cell of the grid, one unit a cell. */
const CHECKER_PATH = ALL_CELLS.filter(
  ({row, column}) => (row + column) % 2 === 0,
)
  .map(({row, column}) => `M${column} ${row}h1v1h-1Z`)
  .join('');
const FRAME_PATH = `M0 0H${GRID_SIZE}V${GRID_SIZE}H0Z`;

function TreasureChartView({
  layout: {chart, gridRect},
}: {
  layout: WordSearchLayout;
}): ReactElement {
  const gridOffset = ((gridRect.x - chart.x) / chart.width) * 100;
  const cellSize = (100 - 2 * gridOffset) / GRID_SIZE;
  return (
    <Svg
      width={chart.width}
      height={chart.height}
      viewBox="0 0 100 100"
      style={getRectStyle(chart)}>
      <Path
        d={PARCHMENT_PATH}
        fill={CHART_PALETTE.parchment}
        stroke={CHART_PALETTE.edge}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
      <G
        transform={`translate(${gridOffset} ${gridOffset}) scale(${cellSize})`}>
        <Path d={FRAME_PATH} fill={TONES.sand.base} />
        <Path d={CHECKER_PATH} fill={TONES.sand.tint} />
        <Path
          d={FRAME_PATH}
          fill="none"
          stroke={CHART_PALETTE.edge}
          strokeWidth={0.04}
          strokeDasharray={[0.12, 0.13]}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}

export const TreasureChart = memo(TreasureChartView);
