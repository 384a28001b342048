import {readFileSync} from 'node:fs';
import {DEVICES} from '../../test/screenSizes';

const DEFAULT_DELAY_MS = 900;
/** The safe-area provider reads new insets at the end of a 50 ms CSS transition. */
const INSET_TRANSITION_MS = 150;
const TWO_FRAMES_MS = 34;
const SEED_RANDOM_SCRIPT = `${readFileSync(require.resolve('seedrandom/seedrandom'))}; Math.seedrandom('tour');`;

/**
 * Runs a tour. At each of its states the page clock stops, and inspectState is
 * called once for each device size.
 */
export async function runTour(page, tour, inspectState) {
  const session = await page.context().newCDPSession(page);
  await page.addInitScript(SEED_RANDOM_SCRIPT);
  await page.clock.install({time: new Date(2027, 0, 9, 16)});

  await tour(page, async (stateName, options = {}) => {
    const {delayMs = DEFAULT_DELAY_MS, devices = DEVICES} = options;
    await pauseClock(page);
    await page.clock.runFor(delayMs);
    for (const {width, height, insets} of devices) {
      await page.setViewportSize({width, height});
      await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
      await page.waitForTimeout(INSET_TRANSITION_MS);
      await page.clock.runFor(TWO_FRAMES_MS);
      await inspectState(stateName, {width, height, insets});
    }
    await page.clock.resume();
  });
}

/** pauseAt rejects a time that has passed, so the date is fixed around the call. */
export async function pauseClock(page) {
  const timeMs = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(timeMs);
  await page.clock.pauseAt(timeMs);
  await page.clock.setSystemTime(timeMs);
}
