import {renderAsync} from '@testing-library/react-native';
import {Profiler} from 'react';
import {DragSurface} from '../../../../screens/games/drag/DragSurface';
import {useDrag} from '../../../../screens/games/drag/useDrag';
import {
  cancelTouch,
  dragAlong,
  liftTouch,
  moveTouch,
  PALM_ID,
  startDrag,
} from '../../../../test/touch';

const FINGER_PATH = [
  {x: 10, y: 10},
  {x: 60, y: 10},
  {x: 200, y: 10},
];
const PALM_PATH_ON_START_POINT = [
  {x: 50, y: 300},
  {x: 50, y: 400},
];
const PALM_PATH_ELSEWHERE = [
  {x: 500, y: 300},
  {x: 500, y: 400},
];

function isStartPoint(point) {
  'worklet';
  return point.x < 100;
}

function TestBoard(options) {
  return <DragSurface drag={useDrag({...options, isStartPoint})} />;
}

async function renderBoard({isLocked = false} = {}) {
  const endedPaths = [];
  const onRender = jest.fn();
  await renderAsync(
    <Profiler id="board" onRender={onRender}>
      <TestBoard isLocked={isLocked} onEnd={path => endedPaths.push(path)} />
    </Profiler>,
  );
  return {endedPaths, onRender};
}

test('reports the path when the finger lifts', async () => {
  const {endedPaths} = await renderBoard();

  await dragAlong(FINGER_PATH);

  expect(endedPaths).toEqual([FINGER_PATH]);
});

test('renders nothing during a drag', async () => {
  const {onRender} = await renderBoard();
  onRender.mockClear();

  await startDrag(FINGER_PATH);

  expect(onRender).not.toHaveBeenCalled();
});

test('ignores a touch that starts while the board is locked', async () => {
  const {endedPaths} = await renderBoard({isLocked: true});

  await dragAlong(FINGER_PATH);

  expect(endedPaths).toEqual([]);
});

test('reports the next drag but not a cancelled one', async () => {
  const {endedPaths} = await renderBoard();
  await startDrag(PALM_PATH_ON_START_POINT, PALM_ID);
  await cancelTouch(PALM_PATH_ON_START_POINT[1], PALM_ID);

  await dragAlong(FINGER_PATH);

  expect(endedPaths).toEqual([FINGER_PATH]);
});

test.each([
  ['slides away from any start point', PALM_PATH_ELSEWHERE],
  ['rests on a start point', PALM_PATH_ON_START_POINT.slice(0, 1)],
])('a finger replaces a palm that %s', async (_, palmPath) => {
  const {endedPaths} = await renderBoard();
  await startDrag(palmPath, PALM_ID);

  await dragAlong(FINGER_PATH);
  await liftTouch(palmPath.at(-1), PALM_ID);

  expect(endedPaths).toEqual([FINGER_PATH]);
});

test.each([
  ['on a start point', PALM_PATH_ON_START_POINT],
  ['elsewhere', PALM_PATH_ELSEWHERE],
])(
  'a moving finger keeps the drag when a palm lands %s, slides and lifts',
  async (_, palmPath) => {
    const {endedPaths} = await renderBoard();
    await startDrag(FINGER_PATH.slice(0, 2));

    await startDrag(palmPath, PALM_ID);
    await liftTouch(palmPath.at(-1), PALM_ID);
    await moveTouch(FINGER_PATH.slice(2));
    await liftTouch(FINGER_PATH.at(-1));

    expect(endedPaths).toEqual([FINGER_PATH]);
  },
);
