import {expect, test} from '@playwright/test';
import {findLayoutFaults} from './findLayoutFaults';
import {CHILD_TOURS} from './tours/childTours';
import {GAME_TOURS} from './tours/gameTours';
import {PARENT_TOURS} from './tours/parentTours';
import {runTour} from './tours/runTour';

// Springs and shakes move controls out of their layout position.
test.use({contextOptions: {reducedMotion: 'reduce'}});

function testTours(tours, {tabletTargetSize, phoneTargetSize}) {
  for (const [name, tour] of Object.entries(tours)) {
    test(`controls are labelled, on screen, apart and large enough: ${name}`, ({
      page,
    }) =>
      runTour(page, tour, async (stateName, device) => {
        const isTablet = Math.min(device.width, device.height) >= 600;
        const minTargetSize = isTablet ? tabletTargetSize : phoneTargetSize;

        await expect
          .configure({soft: true})
          .poll(
            () => page.evaluate(findLayoutFaults, {...device, minTargetSize}),
            {
              message: `${stateName} at ${device.width} x ${device.height}`,
              timeout: 3000,
            },
          )
          .toEqual([]);
      }));
  }
}

testTours(
  {...CHILD_TOURS, ...GAME_TOURS},
  {tabletTargetSize: 64, phoneTargetSize: 48},
);
testTours(PARENT_TOURS, {tabletTargetSize: 44, phoneTargetSize: 44});
