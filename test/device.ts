import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, BackHandler, Dimensions} from 'react-native';
import {acceptTap} from '../components/doubleTapFilter';

export const TABLET_SIZE = {width: 1180, height: 820};
export const PHONE_SIZE = {width: 390, height: 844};

/** React renders between steps, so that a timer can start the next one. */
const TIME_STEP_MS = 100;

const FRAME_DURATION_MS = 16;

const appStateListeners = new Set();
const backListeners = new Set();

function addListener(listeners, listener) {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
}

export function setWindowSize(size) {
  const metrics = {scale: 2, fontScale: 1, ...size};
  Dimensions.set({window: metrics, screen: metrics});
}

/** Simulates a tablet with the app in the foreground. */
export function installDevice() {
  // The worklets mock would run an animation frame every millisecond.
  global.requestAnimationFrame = callback =>
    setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) =>
    addListener(appStateListeners, listener);
  BackHandler.addEventListener = (_type, listener) =>
    addListener(backListeners, listener);
  setWindowSize(TABLET_SIZE);
}

export async function advanceTime(durationMs) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(TIME_STEP_MS, remainingMs);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

export async function pressElement(element, event) {
  await act(async () => {
    fireEvent.press(element, event);
  });
  await advanceTime(0);
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', {name}));
}

/** Presses each element in order, with no render between the presses. */
export async function pressInOneFrame(elements) {
  await act(async () => elements.forEach(element => fireEvent.press(element)));
  await advanceTime(0);
}

export function pressButtonTwiceInOneFrame(name) {
  const button = screen.getByRole('button', {name});
  return pressInOneFrame([button, button]);
}

/** Taps one position twice. The first tap brings the second button under it. */
export async function doubleTap(firstName, secondName, intervalMs = 200) {
  const event = {nativeEvent: {pageX: 100, pageY: 100}};
  // The filter's last tap persists between tests, so a distant tap overwrites it.
  acceptTap('distant control', {x: 1000, y: 1000});
  await pressElement(screen.getByRole('button', {name: firstName}), event);
  await advanceTime(intervalMs);
  await pressElement(screen.getByRole('button', {name: secondName}), event);
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    [...appStateListeners].forEach(listener => listener(state)),
  );
  await advanceTime(0);
}

export async function pressAndroidBack() {
  await act(async () => {
    [...backListeners].reverse().some(listener => listener());
  });
  await advanceTime(0);
}

export async function resizeWindow(size) {
  await act(async () => setWindowSize(size));
}
