import {expect, test} from '@playwright/test';
import {tapButtons, openGame} from './childActions';
import {addChild, passGate} from './parentActions';

/** Jumps by the longest delta that a tick counts, skipping the frames between. */
async function advanceSeconds(page, durationSec) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 5) {
    await page.clock.fastForward(5000);
  }
}

test.beforeEach(async ({page}) => {
  await page.clock.install({time: new Date(2027, 2, 10, 18)});
  await page.goto('/');
  await addChild(page, 'Aisha', {dailyLimitMin: 5});
  await tapButtons(page, 'Aisha');
  await openGame(page, 'find-word');
  await advanceSeconds(page, 300);
  await expect(page.getByText('Time to rest')).toBeVisible();
});

test('adding 10 minutes through the gate resumes play', async ({page}) => {
  await passGate(page);
  await tapButtons(page, 'Add 10 minutes');

  await expect(page.getByRole('timer')).toHaveAccessibleName('10 minutes left');
});

test('a reload gives no new time', async ({page}) => {
  await page.reload();
  await tapButtons(page, 'Aisha');

  await expect(page.getByText('Time to rest')).toBeVisible();
});

test('midnight restores the full limit', async ({page}) => {
  await page.clock.setSystemTime(new Date(2027, 2, 11, 0, 1));

  await expect(page.getByRole('timer')).toHaveAccessibleName('5 minutes left');
});
