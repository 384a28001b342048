import {test} from '@playwright/test';
import {CHILD_TOURS} from './tours/childTours';
import {GAME_TOURS} from './tours/gameTours';
import {PARENT_TOURS} from './tours/parentTours';
import {runTour} from './tours/runTour';

// Run by `npm run screenshots` only; layout.spec.ts checks the same states.
for (const [name, tour] of Object.entries({
  ...CHILD_TOURS,
  ...GAME_TOURS,
  ...PARENT_TOURS,
})) {
  test(name, ({page}) =>
    runTour(page, tour, (stateName, {width, height}) =>
      page.screenshot({
        path: `output/screenshots/${stateName}.${width}x${height}.png`,
      }),
    ),
  );
}
