import {useEffect, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  Gesture,
  type PanGesture,
  type TouchData,
} from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useIsForeground} from '../../../components/hooks/useIsForeground';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import {extendPath, isStationary} from '../../../domain/games/fingerPath';
import type {Point} from '../../../domain/geometry';

const FADE_OUT_MS = 220;

interface Touch {
  id: number;
  origin: Point;
  isOnStartPoint: boolean;
}

interface DragOptions {
  isLocked: boolean;
  /** A memoized worklet that tells whether a useful drag can begin at point. */
  isStartPoint: (point: Point) => boolean;
  onStart?: (origin: Point) => void;
  /** Called when the tracked finger lifts, but not when it is cancelled or replaced. */
  onEnd: (path: readonly Point[]) => void;
}

export interface Drag {
  gesture: PanGesture;
  /** The tracked finger's path in board coordinates; empty between drags. */
  path: SharedValue<readonly Point[]>;
  /** 1 during a drag. It fades to 0 before path is emptied. */
  opacity: SharedValue<number>;
}

/**
 * Follows one finger on the UI thread. It reads raw touches, because Android's
 * Pan follows the last pointer, which can be a palm.
 *
 * A touch on a start point takes over from one that is not. Among equals, the
 * first touch is tracked, unless it rests while the latest one moves.
 */
export function useDrag({
  isLocked,
  isStartPoint,
  onStart,
  onEnd,
}: DragOptions): Drag {
  const path = useSharedValue<readonly Point[]>([]);
  const opacity = useSharedValue(0);
  const trackedTouch = useSharedValue<Touch | null>(null);
  const pendingTouch = useSharedValue<Touch | null>(null);
  const handleStart = useStableCallback((origin: Point) => onStart?.(origin));
  const handleEnd = useStableCallback(onEnd);

  // A drag that spans a rotation or a switch of apps is discarded.
  const {width, height} = useWindowDimensions();
  const isForeground = useIsForeground();
  useEffect(
    () => () => {
      trackedTouch.set(null);
      path.set([]);
    },
    [height, isForeground, path, trackedTouch, width],
  );

  const gesture = useMemo(() => {
    function startTracking(touch: Touch): void {
      'worklet';
      trackedTouch.set(touch);
      pendingTouch.set(null);
      opacity.set(1);
      path.set([touch.origin]);
      scheduleOnRN(handleStart, touch.origin);
    }

    function stopTracking(): void {
      'worklet';
      trackedTouch.set(null);
      opacity.set(
        withTiming(0, {duration: FADE_OUT_MS}, () => {
          if (trackedTouch.get() === null) {
            path.set([]);
          }
        }),
      );
    }

    function handleTouchDown({id, x, y}: TouchData): void {
      'worklet';
      if (isLocked) {
        return;
      }
      const touch = {id, origin: {x, y}, isOnStartPoint: isStartPoint({x, y})};
      const tracked = trackedTouch.get();
      if (
        tracked === null ||
        (touch.isOnStartPoint && !tracked.isOnStartPoint)
      ) {
        startTracking(touch);
      } else if (touch.isOnStartPoint === tracked.isOnStartPoint) {
        pendingTouch.set(touch);
      }
    }

    function handleTouchMove({id, x, y}: TouchData): void {
      'worklet';
      const pending = pendingTouch.get();
      if (
        pending?.id === id &&
        trackedTouch.get() !== null &&
        isStationary(path.get()) &&
        !isStationary([pending.origin, {x, y}])
      ) {
        startTracking(pending);
      }
      if (trackedTouch.get()?.id === id) {
        path.set(extendPath(path.get(), {x, y}));
      }
    }

    function releaseTouch({id}: TouchData): void {
      'worklet';
      if (trackedTouch.get()?.id === id) {
        stopTracking();
      } else if (pendingTouch.get()?.id === id) {
        pendingTouch.set(null);
      }
    }

    function handleTouchUp(touch: TouchData): void {
      'worklet';
      handleTouchMove(touch);
      if (trackedTouch.get()?.id === touch.id) {
        scheduleOnRN(handleEnd, path.get());
      }
      releaseTouch(touch);
    }

    return Gesture.Pan()
      .withTestId('drag')
      .minDistance(0)
      .onTouchesDown(event => event.changedTouches.forEach(handleTouchDown))
      .onTouchesMove(event => event.changedTouches.forEach(handleTouchMove))
      .onTouchesUp(event => event.changedTouches.forEach(handleTouchUp))
      .onTouchesCancelled(event => event.changedTouches.forEach(releaseTouch));
  }, [
    handleEnd,
    handleStart,
    isLocked,
    isStartPoint,
    opacity,
    path,
    pendingTouch,
    trackedTouch,
  ]);

  return {gesture, path, opacity};
}
