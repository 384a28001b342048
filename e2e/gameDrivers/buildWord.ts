import {getWord} from '../../content/words';

const TILE = '[data-testid=syllable-tile]';
const UNPLACED_TILE = `${TILE}:not([aria-selected=true])`;

async function listRemainingSyllables(page) {
  const testId = await page.getByTestId(/^sail-/).getAttribute('data-testid');
  const placedCount = await page.locator(`${TILE}[aria-selected=true]`).count();
  return getWord(testId.replace('sail-', '')).syllables.slice(placedCount);
}

export const buildWordDriver = {
  async answerCorrectly(page) {
    for (const syllable of await listRemainingSyllables(page)) {
      await page
        .locator(`${UNPLACED_TILE}[aria-label="${syllable}"]`)
        .first()
        .tap();
    }
  },
  async answerWrongly(page) {
    const [syllable] = await listRemainingSyllables(page);
    await page
      .locator(`${UNPLACED_TILE}:not([aria-label="${syllable}"])`)
      .first()
      .tap();
  },
};
