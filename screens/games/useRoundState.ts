import {useCallback} from 'react';
import {useLatestState} from '../../components/hooks/useLatestState';
import {
  acceptsAction,
  roundReducer,
  type RoundAction,
  type RoundState,
} from '../../domain/roundReducer';

/** Returns false when the current phase ignores the action. */
export type DispatchRoundAction = (action: RoundAction) => boolean;

/**
 * Unlike useReducer, this applies an action synchronously, so that the first of
 * two touches within one render locks out the second.
 */
export function useRoundState(
  createInitialState: () => RoundState,
): [RoundState, DispatchRoundAction] {
  const [state, setState, getState] = useLatestState(createInitialState);

  const dispatch = useCallback(
    (action: RoundAction) => {
      const isAccepted = acceptsAction(getState(), action);
      setState(roundReducer(getState(), action));
      return isAccepted;
    },
    [getState, setState],
  );

  return [state, dispatch];
}
