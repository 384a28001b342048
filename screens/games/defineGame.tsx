import {memo, type ReactElement} from 'react';
import type {SceneId} from '../../components/scenery/Scene';
import type {Letter} from '../../content/letters';
import type {Word} from '../../content/words';
import type {Size} from '../../domain/geometry';
import type {ChildProgress} from '../../domain/progress';
import type {Answer} from '../../domain/roundReducer';
import {prioritizeCandidates} from '../../domain/scheduler';
import type {Difficulty} from '../../domain/types';

/** Each callback keeps its identity for the whole round. */
export interface BoardCallbacks {
  /**
   * Scores an answer and plays its feedback clip. Returns false when input is
   * locked, which can happen before the isLocked prop updates.
   */
  onAnswer: (answer: Answer) => boolean;
  /** Locks input at once. The next item follows when speech has ended. */
  onItemComplete: () => void;
  /** Speaks clipIds and makes them what the replay button repeats. */
  onPromptChange: (clipIds: string[]) => void;
  /** Restarts the idle timeouts after input that is not an answer. */
  onActivity: () => void;
}

interface CommonBoardProps extends BoardCallbacks {
  /** The area that the board fills. It changes when the device rotates. */
  size: Size;
  isLocked: boolean;
  isHintVisible: boolean;
}

/** A board is mounted anew for each item. */
export interface BoardProps<Item> extends CommonBoardProps {
  item: Item;
}

interface GameOptions {
  sceneId: SceneId;
  /** True for a game without questions: it plays no feedback and stores no answers. */
  isFreePlay?: boolean;
}

interface GameDefinition<Candidate, Item> extends GameOptions {
  /** The letters or words that the scheduler orders for generateRound. */
  pool: readonly Candidate[];
  generateRound: (
    candidates: Candidate[],
    difficulty: Difficulty,
    progress: ChildProgress,
  ) => Item[];
  /** Returns the clip ids that are spoken when the item appears. */
  getPrompt: (item: Item) => string[];
  /** For a round of one item: the number of right answers that complete it. */
  countSteps?: (item: Item) => number;
  Board: (props: BoardProps<Item>) => ReactElement;
}

export interface RoundItem {
  promptClipIds: string[];
  stepCount: number | undefined;
  renderBoard: (props: CommonBoardProps) => ReactElement;
}

export interface Game extends GameOptions {
  createRound: (progress: ChildProgress, difficulty: Difficulty) => RoundItem[];
}

/** Binds a generator to its board, so that GameRound needs no item type. */
export function defineGame<Candidate extends Letter | Word, Item>({
  pool,
  generateRound,
  getPrompt,
  countSteps,
  Board,
  ...options
}: GameDefinition<Candidate, Item>): Game {
  const MemoizedBoard = memo(Board);

  function createRound(
    progress: ChildProgress,
    difficulty: Difficulty,
  ): RoundItem[] {
    const candidates = prioritizeCandidates(pool, progress);
    return generateRound(candidates, difficulty, progress).map(item => ({
      promptClipIds: getPrompt(item),
      stepCount: countSteps?.(item),
      renderBoard: props => <MemoizedBoard {...props} item={item} />,
    }));
  }

  return {...options, createRound};
}
