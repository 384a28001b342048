const FRAME_DURATION_MS = 100;

/**
 * Runs all animation callbacks on one timer, every FRAME_DURATION_MS. At 60
 * frames a second, animations take most of the time of a long test.
 */
export function reduceFrameRate() {
  const callbackById = new Map();
  let latestId = 0;
  let isFrameScheduled = false;

  function runFrame() {
    const callbacks = [...callbackById.values()];
    callbackById.clear();
    isFrameScheduled = false;
    callbacks.forEach(callback => callback(performance.now()));
  }

  global.requestAnimationFrame = callback => {
    if (!isFrameScheduled) {
      isFrameScheduled = true;
      setTimeout(runFrame, FRAME_DURATION_MS);
    }
    latestId += 1;
    callbackById.set(latestId, callback);
    return latestId;
  };
  global.cancelAnimationFrame = id => callbackById.delete(id);
}
