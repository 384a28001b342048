import {memoize} from 'es-toolkit/function';
import {resamplePath} from '../domain/games/fingerPath';

// Real touches, through the DevTools protocol. Points are in page coordinates.

const FINGER_ID = 0;
export const PALM_ID = 1;
const MIN_POINT_COUNT = 6;

const getSession = memoize(page => page.context().newCDPSession(page));

async function dispatchTouch(page, type, point, id) {
  const session = await getSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: [{id, ...point}],
  });
}

export function pressTouch(page, point, id = FINGER_ID) {
  return dispatchTouch(page, 'touchStart', point, id);
}

function liftTouch(page, point, id = FINGER_ID) {
  return dispatchTouch(page, 'touchEnd', point, id);
}

/** Moves a touch that is down at the first point of path. */
async function moveTouch(page, path, id = FINGER_ID) {
  const points = resamplePath(path, Math.max(path.length, MIN_POINT_COUNT));
  for (const point of points.slice(1)) {
    await dispatchTouch(page, 'touchMove', point, id);
  }
}

export async function dragAlong(page, path) {
  await pressTouch(page, path[0]);
  await moveTouch(page, path);
  await liftTouch(page, path.at(-1));
}

export function readTargets(page, testId) {
  return page.getByTestId(testId).evaluateAll(elements =>
    elements.map(element => {
      const {x, y, width, height} = element.getBoundingClientRect();
      return {
        label: element.ariaLabel ?? element.textContent,
        isSelected: element.ariaSelected === 'true',
        center: {x: x + width / 2, y: y + height / 2},
      };
    }),
  );
}
