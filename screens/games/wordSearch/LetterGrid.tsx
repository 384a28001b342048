import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getRectStyle} from '../../../components/getRectStyle';
import {THAANA_LINE_HEIGHT_EM} from '../../../components/thaanaMetrics';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS} from '../../../config/theme';
import {
  ALL_CELLS,
  GRID_SIZE,
  type Grid,
} from '../../../domain/games/wordSearch';
import {getCellRect} from '../../../domain/games/wordSearchLayout';
import type {Rect} from '../../../domain/geometry';

interface LetterGridProps {
  grid: Grid;
  gridRect: Rect;
}

function LetterGridView({grid, gridRect}: LetterGridProps): ReactElement {
  const fontSize = gridRect.height / GRID_SIZE / THAANA_LINE_HEIGHT_EM;
  return (
    <>
      {ALL_CELLS.map((cell, index) => (
        <View
          key={index}
          testID="word-search-cell"
          style={[styles.cell, getRectStyle(getCellRect(gridRect, cell))]}>
          <ThaanaText size={fontSize} color={COLORS.textOnTone}>
            {grid[cell.row][cell.column]}
          </ThaanaText>
        </View>
      ))}
    </>
  );
}

export const LetterGrid = memo(LetterGridView);

const styles = StyleSheet.create({
  cell: {justifyContent: 'center'},
});
