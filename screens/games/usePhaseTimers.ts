import {useEffect} from 'react';
import {useForegroundTimeout} from '../../components/hooks/useForegroundTimeout';
import {useIsForeground} from '../../components/hooks/useIsForeground';
import {useSound} from '../../contexts/SoundContext';
import type {RoundPhase} from '../../domain/roundReducer';
import type {DispatchRoundAction} from './useRoundState';

const ENTER_LOCK_MS = 300;
const MIN_CELEBRATION_MS = 1000;
/** Longer than a blended word that ends with a parent's 5-second recording. */
const MAX_CELEBRATION_MS = 10_000;

/** Moves a round out of the two phases in which input is locked. */
export function usePhaseTimers(
  phase: RoundPhase,
  dispatch: DispatchRoundAction,
): void {
  const sound = useSound();
  const isForeground = useIsForeground();

  useForegroundTimeout(
    () => dispatch({type: 'unlockInput'}),
    phase === 'entering' ? ENTER_LOCK_MS : null,
  );
  useForegroundTimeout(
    () => dispatch({type: 'advanceItem'}),
    phase === 'celebrating' ? MAX_CELEBRATION_MS : null,
  );

  useEffect(() => {
    if (phase !== 'celebrating' || !isForeground) {
      return;
    }
    let isCancelled = false;
    const timeoutId = setTimeout(async () => {
      await sound.waitForSilence();
      if (!isCancelled) {
        dispatch({type: 'advanceItem'});
      }
    }, MIN_CELEBRATION_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [dispatch, isForeground, phase, sound]);
}
