import {Fragment, useState, type ReactElement} from 'react';
import {MultiTouchContext} from '../../components/TapTarget';
import {useChildren} from '../../contexts/ChildrenContext';
import {getStarsEarned} from '../../domain/roundReducer';
import {findNewSticker} from '../../domain/stickers';
import type {GameId} from '../../domain/types';
import {GAME_CATALOG} from './gameCatalog';
import {GameLayout} from './GameLayout';
import {RewardOverlay, type RewardActions} from './reward/RewardOverlay';
import {useGameMetrics} from './useGameMetrics';
import {useRound} from './useRound';

interface GameRoundProps extends RewardActions {
  gameId: GameId;
}

export function GameRound({gameId, ...actions}: GameRoundProps): ReactElement {
  const {state, roundProgress, item, boardCallbacks, replayPrompt} =
    useRound(gameId);
  const {boardSize} = useGameMetrics();
  const starCount = useChildren().activeChild?.stars ?? 0;
  const [initialStarCount] = useState(starCount);
  const isLocked = state.phase !== 'playing';
  const isFinished = state.phase === 'finished';

  return (
    <MultiTouchContext value>
      <GameLayout
        {...roundProgress}
        sceneId={GAME_CATALOG[gameId].game.sceneId}
        correctCount={state.correctCount}
        isLocked={isLocked}
        isCovered={isFinished}
        onHome={actions.onHome}
        onReplay={replayPrompt}>
        <Fragment key={state.itemIndex}>
          {item.renderBoard({
            ...boardCallbacks,
            size: boardSize,
            isLocked,
            isHintVisible: state.isHintVisible,
          })}
        </Fragment>
      </GameLayout>
      {isFinished && (
        <RewardOverlay
          starsEarned={getStarsEarned(state.wrongCount)}
          newSticker={findNewSticker(initialStarCount, starCount)}
          {...actions}
        />
      )}
    </MultiTouchContext>
  );
}
