import type {FirstAnswer} from './types';

export const ITEMS_PER_ROUND = 5;
export const MAX_STARS_PER_ROUND = 3;
const MISS_COUNT_BEFORE_HINT = 2;

export interface Answer {
  /** The letter or word that the child was asked for. */
  contentId: string;
  isCorrect: boolean;
  /** Wrong answers with the same choiceId count once until the next right answer. */
  choiceId?: string;
  /** True when the answer says nothing about what the child knows. */
  isAssisted?: boolean;
}

/** Input is accepted only in the 'playing' phase. */
export type RoundPhase = 'entering' | 'playing' | 'celebrating' | 'finished';

export interface RoundState {
  phase: RoundPhase;
  itemCount: number;
  itemIndex: number;
  correctCount: number;
  wrongCount: number;
  /** The wrong answers since the last right answer. */
  recentMisses: readonly Answer[];
  isHintVisible: boolean;
  firstAnswers: readonly FirstAnswer[];
}

export type RoundAction =
  | {type: 'unlockInput'}
  | {type: 'submitAnswer'; answer: Answer}
  | {type: 'showHint'}
  | {type: 'completeItem'}
  | {type: 'advanceItem'};

export function createRoundState(
  options: Pick<RoundState, 'itemCount' | 'isHintVisible'>,
): RoundState {
  return {
    ...options,
    phase: 'playing',
    itemIndex: 0,
    correctCount: 0,
    wrongCount: 0,
    recentMisses: [],
    firstAnswers: [],
  };
}

export function getStarsEarned(wrongCount: number): number {
  if (wrongCount === 0) {
    return MAX_STARS_PER_ROUND;
  }
  return wrongCount <= 2 ? 2 : 1;
}

export interface RoundProgress {
  completedCount: number;
  totalCount: number;
}

/** Counts items, or right answers when the round is one item of stepCount steps. */
export function getRoundProgress(
  state: RoundState,
  stepCount?: number,
): RoundProgress {
  if (stepCount !== undefined) {
    return {
      completedCount: Math.min(state.correctCount, stepCount),
      totalCount: stepCount,
    };
  }
  const isItemComplete =
    state.phase === 'celebrating' || state.phase === 'finished';
  return {
    completedCount: state.itemIndex + (isItemComplete ? 1 : 0),
    totalCount: state.itemCount,
  };
}

function addFirstAnswer(
  state: RoundState,
  answer: Answer,
): readonly FirstAnswer[] {
  const {contentId, isCorrect} = answer;
  if (state.firstAnswers.some(first => first.contentId === contentId)) {
    // Later trial and error shows that a right first answer was a guess.
    return state.firstAnswers.map(first =>
      first.contentId === contentId && first.isCorrect && answer.isAssisted
        ? {...first, isAssisted: true}
        : first,
    );
  }
  const isAssisted = state.isHintVisible || Boolean(answer.isAssisted);
  return [...state.firstAnswers, {contentId, isCorrect, isAssisted}];
}

function applyAnswer(state: RoundState, answer: Answer): RoundState {
  const firstAnswers = addFirstAnswer(state, answer);
  if (answer.isCorrect) {
    return {
      ...state,
      firstAnswers,
      correctCount: state.correctCount + 1,
      recentMisses: [],
      isHintVisible: false,
    };
  }

  const isRepeatedChoice =
    answer.choiceId !== undefined &&
    state.recentMisses.some(miss => miss.choiceId === answer.choiceId);
  if (isRepeatedChoice) {
    return state;
  }
  const recentMisses = [...state.recentMisses, answer];
  return {
    ...state,
    firstAnswers,
    wrongCount: state.wrongCount + 1,
    recentMisses,
    isHintVisible:
      state.isHintVisible || recentMisses.length >= MISS_COUNT_BEFORE_HINT,
  };
}

/** The only phase in which each action is accepted. */
const PHASE_BY_ACTION_TYPE: Record<RoundAction['type'], RoundPhase> = {
  unlockInput: 'entering',
  submitAnswer: 'playing',
  showHint: 'playing',
  completeItem: 'playing',
  advanceItem: 'celebrating',
};

export function acceptsAction(state: RoundState, action: RoundAction): boolean {
  return state.phase === PHASE_BY_ACTION_TYPE[action.type];
}

export function roundReducer(
  state: RoundState,
  action: RoundAction,
): RoundState {
  if (!acceptsAction(state, action)) {
    return state;
  }
  switch (action.type) {
    case 'unlockInput':
      return {...state, phase: 'playing'};
    case 'submitAnswer':
      return applyAnswer(state, action.answer);
    case 'showHint':
      return {...state, isHintVisible: true};
    case 'completeItem':
      return {...state, phase: 'celebrating', isHintVisible: false};
    case 'advanceItem':
      return state.itemIndex === state.itemCount - 1
        ? {...state, phase: 'finished'}
        : {...state, phase: 'entering', itemIndex: state.itemIndex + 1};
  }
}
