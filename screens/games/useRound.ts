import {useEffect, useState} from 'react';
import {useStableCallback} from '../../components/hooks/useStableCallback';
import {getPhraseClipId} from '../../content/clips';
import {useProgress} from '../../contexts/ProgressContext';
import {useSound} from '../../contexts/SoundContext';
import {hasOpenedGame} from '../../domain/progress';
import {
  createRoundState,
  getRoundProgress,
  getStarsEarned,
  type Answer,
  type RoundProgress,
  type RoundState,
} from '../../domain/roundReducer';
import {getDifficulty} from '../../domain/scheduler';
import type {GameId} from '../../domain/types';
import type {BoardCallbacks, RoundItem} from './defineGame';
import {GAME_CATALOG} from './gameCatalog';
import {usePhaseTimers} from './usePhaseTimers';
import {usePrompt} from './usePrompt';
import {useRoundState} from './useRoundState';

interface Round {
  state: RoundState;
  roundProgress: RoundProgress;
  item: RoundItem;
  boardCallbacks: BoardCallbacks;
  replayPrompt: () => void;
}

/** Runs one round of a game: generation, scoring, feedback sounds and saving. */
export function useRound(gameId: GameId): Round {
  const {game} = GAME_CATALOG[gameId];
  const sound = useSound();
  const {getProgress, markGameOpened, saveRound} = useProgress();
  const [progress] = useState(getProgress);
  const [startedAt] = useState(() => new Date().toISOString());
  const [items] = useState(() =>
    game.createRound(progress, getDifficulty(progress, gameId)),
  );
  const [state, dispatch] = useRoundState(() =>
    createRoundState({
      itemCount: items.length,
      isHintVisible: !hasOpenedGame(progress, gameId),
    }),
  );
  const item = items[state.itemIndex];
  const roundProgress = getRoundProgress(state, item.stepCount);
  const isRoundComplete =
    roundProgress.completedCount === roundProgress.totalCount;

  usePhaseTimers(state.phase, dispatch);
  const {changePrompt, replayPrompt, reportActivity} = usePrompt({
    itemClipIds: item.promptClipIds,
    introClipId: state.itemIndex === 0 ? getPhraseClipId(gameId) : null,
    isPlaying: state.phase === 'playing',
    onHintTimeout: () => dispatch({type: 'showHint'}),
  });

  useEffect(() => {
    markGameOpened(gameId);
    return sound.stopAll;
  }, [gameId, markGameOpened, sound]);

  const saveResult = useStableCallback(() =>
    saveRound({
      gameId,
      startedAt,
      correct: state.correctCount,
      wrong: state.wrongCount,
      starsEarned: getStarsEarned(state.wrongCount),
      firstAnswers: game.isFreePlay ? [] : state.firstAnswers,
    }),
  );
  // The last answer saves the round, so leaving before the reward loses nothing.
  useEffect(() => {
    if (isRoundComplete) {
      saveResult();
    }
  }, [isRoundComplete, saveResult]);

  const onAnswer = useStableCallback((answer: Answer) => {
    if (!dispatch({type: 'submitAnswer', answer})) {
      return false;
    }
    // A child who repeats one wrong choice must still reach the hint timeout.
    if (answer.isCorrect) {
      reportActivity();
    }
    if (!game.isFreePlay) {
      sound.playFeedback(answer.isCorrect ? 'wow' : 'try-again');
    }
    return true;
  });
  const onItemComplete = useStableCallback(() => {
    dispatch({type: 'completeItem'});
  });

  return {
    state,
    roundProgress,
    item,
    boardCallbacks: {
      onAnswer,
      onItemComplete,
      onPromptChange: changePrompt,
      onActivity: reportActivity,
    },
    replayPrompt,
  };
}
