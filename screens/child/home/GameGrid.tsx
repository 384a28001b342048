import {memo, type ReactElement} from 'react';
import type {Rect} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import {GAME_IDS, type GameId} from '../../../domain/types';
import {GameTile} from './GameTile';

interface GameGridProps extends Rect {
  gap: number;
  onOpenGame: (gameId: GameId) => void;
}

function GameGridView({
  gap,
  onOpenGame,
  ...bounds
}: GameGridProps): ReactElement[] {
  const rects = layoutGrid(GAME_IDS.length, bounds, {
    gap,
    columnCounts: [3, 4, 6],
    minAspectRatio: 0.72,
    maxAspectRatio: 1.42,
  });
  return GAME_IDS.map((gameId, index) => (
    <GameTile
      key={gameId}
      gameId={gameId}
      rect={rects[index]}
      onPress={() => onOpenGame(gameId)}
    />
  ));
}

/** All 12 tiles, sized so that a child never has to scroll. */
export const GameGrid = memo(GameGridView);
