import {useMemo} from 'react';
import {
  useScreenMetrics,
  type ScreenMetrics,
} from '../../components/hooks/useScreenMetrics';
import type {Rect, Size} from '../../domain/geometry';

const MIN_SCREEN_HEIGHT_WITH_GROUND = 700;
const GROUND_HEIGHT_RATIO = 0.125;
const SLIM_PROGRESS_HEIGHT = 24;

interface GameMetrics {
  /** The row that holds the Home button, the progress dots and the replay button. */
  topBar: Rect;
  progressHeight: number;
  board: Rect;
  boardSize: Size;
  /** Height of the strip of scenery below the board. */
  groundHeight: number;
}

function getGameMetrics({
  width,
  height,
  insets,
  isTablet,
  isLandscape,
  targetSize,
  gap,
}: ScreenMetrics): GameMetrics {
  const topBar = {
    x: insets.left + gap,
    y: insets.top + gap,
    width: width - insets.left - insets.right - 2 * gap,
    height: targetSize,
  };
  const groundHeight =
    height >= MIN_SCREEN_HEIGHT_WITH_GROUND
      ? Math.round(height * GROUND_HEIGHT_RATIO)
      : Math.max(insets.bottom, gap);

  // A landscape phone is short of height, so its board lies between the two buttons.
  const isShort = isLandscape && !isTablet;
  const progressHeight = isShort ? SLIM_PROGRESS_HEIGHT : targetSize;
  const sideMargin = isShort ? targetSize + gap / 2 : 0;
  const boardTop = topBar.y + progressHeight + gap * 0.8;
  const board = {
    x: topBar.x + sideMargin,
    y: boardTop,
    width: topBar.width - 2 * sideMargin,
    height: height - groundHeight - boardTop,
  };
  const boardSize = {width: board.width, height: board.height};
  return {topBar, progressHeight, board, boardSize, groundHeight};
}

export function useGameMetrics(): GameMetrics {
  const screenMetrics = useScreenMetrics();
  return useMemo(() => getGameMetrics(screenMetrics), [screenMetrics]);
}
