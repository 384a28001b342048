import {useCallback, useRef, useState} from 'react';

/**
 * useState with a getter that sees an update at once, for handlers of events
 * that can arrive before the next render.
 */
export function useLatestState<State>(
  initialState: State | (() => State),
): [state: State, setState: (state: State) => void, getState: () => State] {
  const [state, setRenderedState] = useState(initialState);
  const stateRef = useRef(state);

  const setState = useCallback((nextState: State) => {
    stateRef.current = nextState;
    setRenderedState(nextState);
  }, []);
  const getState = useCallback(() => stateRef.current, []);

  return [state, setState, getState];
}
