import {act, screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {Path} from 'react-native-svg';
import {getCenter} from '../domain/geometry';
import {advanceTime} from './device';

// Touches on the board of a drag game. Points are in board coordinates.

/** Lets scheduleOnRN callbacks and animated props run. */
const UI_UPDATE_MS = 50;
const FINGER_ID = 0;
export const PALM_ID = 1;

function sendTouches(handlerName, points, id) {
  const {handlers} = getByGestureTestId('drag');
  for (const point of points) {
    handlers[handlerName]({changedTouches: [{id, ...point}]});
  }
}

async function dispatchTouches(handlerName, points, id) {
  await act(async () => sendTouches(handlerName, points, id));
  await advanceTime(UI_UPDATE_MS);
}

export function pressTouch(point, id = FINGER_ID) {
  return dispatchTouches('onTouchesDown', [point], id);
}

export function moveTouch(path, id = FINGER_ID) {
  return dispatchTouches('onTouchesMove', path, id);
}

export function liftTouch(point, id = FINGER_ID) {
  return dispatchTouches('onTouchesUp', [point], id);
}

export function cancelTouch(point, id = FINGER_ID) {
  return dispatchTouches('onTouchesCancelled', [point], id);
}

/** Drags along path and keeps the touch down. */
export async function startDrag(path, id = FINGER_ID) {
  await pressTouch(path[0], id);
  await moveTouch(path.slice(1), id);
}

/** Drags along each path in turn, with no render between them. */
export async function dragAlong(...paths) {
  await act(async () => {
    for (const path of paths) {
      sendTouches('onTouchesDown', path.slice(0, 1), FINGER_ID);
      sendTouches('onTouchesMove', path.slice(1), FINGER_ID);
      sendTouches('onTouchesUp', path.slice(-1), FINGER_ID);
    }
  });
  await advanceTime(UI_UPDATE_MS);
}

/** Returns the rectangle of element, or of its nearest ancestor that has a position. */
export function readRect(element) {
  const {left, top, width, height} =
    StyleSheet.flatten(element.props.style) ?? {};
  return left === undefined
    ? readRect(element.parent)
    : {x: left, y: top, width, height};
}

export function readTargets(testID) {
  return screen.getAllByTestId(testID).map(element => ({
    label:
      element.props['aria-label'] ??
      element.props.accessibilityLabel ??
      within(element).getByText(/./).props.children,
    isSelected: Boolean(
      element.props['aria-selected'] ??
      element.props.accessibilityState?.selected,
    ),
    center: getCenter(readRect(element)),
  }));
}

/**
 * Returns the path data that the UI thread has given to an animated Path. Of
 * several that share animatedProps, Jest updates only the last one mounted.
 */
export function readLivePathData(testID) {
  // Reanimated gives its test props to the Path component, not to the host element.
  const path = screen
    .UNSAFE_getAllByType(Path)
    .find(element => element.props.testID === testID);
  return path.props.jestAnimatedProps.value.d;
}
