import {DOUBLE_TAP_MS} from '../components/doubleTapFilter';
import {PHRASES} from '../content/phrases';

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

/** Pauses after each tap, so that the next one is not half of a double tap. */
export async function tapButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).tap();
    await page.waitForTimeout(DOUBLE_TAP_MS);
  }
}

export async function openHome(page, scenario = 'demo', childName = 'Aisha') {
  await page.goto(`/?scenario=${scenario}`);
  await tapButtons(page, childName);
  await getButton(page, 'Play').waitFor();
}

export async function openGame(page, gameId) {
  await tapButtons(page, PHRASES[gameId].english);
  await page.getByTestId('board').waitFor();
}

export async function getCompletedCount(page) {
  return Number(
    await page.getByRole('progressbar').getAttribute('aria-valuenow'),
  );
}

export function getReward(page) {
  return page.getByRole('dialog', {name: 'Reward'});
}

/** Waits until the board accepts input or the reward covers it. */
export async function waitForUnlock(page) {
  const unlockedBoard = page.locator(
    '[data-testid=board]:not([aria-busy=true])',
  );
  await unlockedBoard.or(getReward(page)).first().waitFor();
}

export async function playToReward(page, driver) {
  await waitForUnlock(page);
  while (!(await getReward(page).isVisible())) {
    await driver.answerCorrectly(page);
    // Two frames let React render the input lock that the answer may have set.
    await page.evaluate(
      'new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
    );
    await waitForUnlock(page);
  }
}
