import {act} from '@testing-library/react-native';
import {sample} from 'es-toolkit/array';
import {random, randomInt, range, sumBy} from 'es-toolkit/math';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {pressAndroidBack, resizeWindow, setAppState} from '../device';
import {restartApp} from '../renderApp';
import {DEVICES} from '../screenSizes';
import {cancelTouch, dragAlong, liftTouch, PALM_ID, pressTouch} from '../touch';
import {advanceRound, finishRound} from './gameActions';
import {EXIT_LABELS} from './invariants';

const HOUR_MS = 3_600_000;
const WAIT_DURATIONS_MS = [100, 300, 300, 400, 400, 1000, 1000, 1500, 5000];
/** Past the idle timeouts of a game. */
const IDLE_DURATION_MS = 16_000;
/** A background this soon after Record counts as the microphone dialog. */
const MICROPHONE_EXEMPTION_MS = 1600;
const TYPED_NAMES = ['', ' ', 'Ali', ' ޢާއިޝާ ', "O'Neil", '🐬', 'x'.repeat(21)];
const DRAG_TEST_IDS = ['trace-canvas', 'match-picture', 'word-search-cell'];

function sampleByWeight(items, getWeight) {
  let remainingWeight = random(sumBy(items, getWeight));
  return items.find(item => {
    remainingWeight -= getWeight(item);
    return remainingWeight < 0;
  });
}

/** Exits and deletions are rare, so that screens get input and saved data grows. */
function getControlWeight({label}) {
  if (label === 'Delete everything') {
    return 1;
  }
  return [...EXIT_LABELS, 'Delete'].includes(label) ? 20 : 50;
}

function pickControl({controls}) {
  return sampleByWeight(controls, getControlWeight);
}

/** The point can be a little outside the board. */
function pickPoint({board}) {
  return {
    x: random(-0.05, 1.05) * board.size.width,
    y: random(-0.05, 1.05) * board.size.height,
  };
}

function hasDragSurface({testIds}) {
  return DRAG_TEST_IDS.some(testId => testIds.includes(testId));
}

function tapOnce(session) {
  return session.pressControls(pickControl(session.screen));
}

async function tapTwice(session) {
  const control = pickControl(session.screen);
  await session.pressControls(control);
  if (session.hasControl(control.label)) {
    await session.press(control.label);
  }
}

function tapTwiceInOneFrame(session) {
  const control = pickControl(session.screen);
  return session.pressControls(control, control);
}

function tapWithTwoFingers(session) {
  const {screen} = session;
  return session.pressControls(pickControl(screen), pickControl(screen));
}

function dragFinger(session) {
  const path = range(randomInt(1, 6)).map(() => pickPoint(session.screen));
  return session.sendInput('drag', () => dragAlong(path));
}

async function dragWithRestingPalm(session) {
  const point = pickPoint(session.screen);
  await session.sendInput('rest palm', () => pressTouch(point, PALM_ID));
  if (hasDragSurface(session.screen)) {
    await sample([dragFinger, advanceRound])(session);
  }
  if (hasDragSurface(session.screen)) {
    const endTouch = sample([liftTouch, cancelTouch]);
    await session.sendInput('remove palm', () => endTouch(point, PALM_ID));
  }
}

function swipeLetter(session) {
  const translationX = randomInt(-200, 200);
  const {handlers} = getByGestureTestId('letter-swipe');
  return session.sendInput(`swipe ${translationX} pt`, () =>
    act(async () => {
      handlers.onEnd({translationX}, true);
      await jest.advanceTimersByTimeAsync(0);
    }),
  );
}

function typeName(session) {
  return session.typeText(sample(TYPED_NAMES));
}

function pressBack(session) {
  return session.sendInput('Android back', pressAndroidBack);
}

function waitRandomDuration(session) {
  return session.wait(sample(WAIT_DURATIONS_MS));
}

function waitUntilIdle(session) {
  return session.wait(IDLE_DURATION_MS);
}

function resizeToRandomDevice(session) {
  const {width, height} = sample(DEVICES);
  return session.sendInput(`resize to ${width} x ${height}`, () =>
    resizeWindow({width, height}),
  );
}

function changeClock(session) {
  const offsetHours = sample([-24, -5, -1, 1, 5, 24]);
  return session.sendInput(`move the clock by ${offsetHours} h`, () =>
    jest.setSystemTime(Date.now() + offsetHours * HOUR_MS),
  );
}

async function interruptApp(session) {
  await session.sendInput('inactive', () => setAppState('inactive'));
  await waitRandomDuration(session);
  await session.sendInput('active', () => setAppState('active'));
}

async function switchApps(session) {
  if (session.state.isGateSolved) {
    await session.wait(MICROPHONE_EXEMPTION_MS);
  }
  await session.sendInput('background', () => setAppState('background'), {
    mayBeUnlocked: false,
  });
  await sample([waitRandomDuration, changeClock])(session);
  await session.sendInput('active', () => setAppState('active'));
}

function restartProcess(session) {
  return session.sendInput('restart', () => restartApp(session.services), {
    mayBeUnlocked: false,
  });
}

const ACTIONS = [
  {weight: 80, perform: tapOnce},
  {weight: 12, perform: tapTwice},
  {weight: 12, perform: tapTwiceInOneFrame},
  {weight: 24, perform: tapWithTwoFingers},
  {weight: 24, perform: waitRandomDuration},
  {weight: 1, perform: waitUntilIdle},
  {weight: 4, perform: pressBack},
  {weight: 3, perform: resizeToRandomDevice},
  {weight: 3, perform: changeClock},
  {weight: 2, perform: interruptApp},
  {weight: 3, perform: switchApps},
  {weight: 1, perform: restartProcess},
  {weight: 60, perform: dragFinger, isAvailable: hasDragSurface},
  {weight: 30, perform: dragWithRestingPalm, isAvailable: hasDragSurface},
  {weight: 16, perform: advanceRound, isAvailable: ({board}) => board},
  {weight: 3, perform: finishRound, isAvailable: ({board}) => board},
  {weight: 24, perform: typeName, isAvailable: ({changeText}) => changeText},
  {
    weight: 24,
    perform: swipeLetter,
    isAvailable: ({labels}) => labels.includes('Next letter'),
  },
];

export function performRandomAction(session) {
  const availableActions = ACTIONS.filter(
    ({isAvailable}) => !isAvailable || isAvailable(session.screen),
  );
  return sampleByWeight(availableActions, action => action.weight).perform(
    session,
  );
}
