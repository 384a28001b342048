const CARD = '[data-testid^=memory-]';
const UNMATCHED = ':not([aria-selected=true])';

function waitForCardsToClose(page) {
  return page
    .locator(`${CARD}${UNMATCHED}:not([aria-label^=Card])`)
    .first()
    .waitFor({state: 'detached'});
}

async function listUnmatchedWordIds(page) {
  await waitForCardsToClose(page);
  return page
    .locator(`[data-testid^=memory-text-]${UNMATCHED}`)
    .evaluateAll(cards =>
      cards.map(card => card.dataset.testid.replace('memory-text-', '')),
    );
}

async function flipCards(page, ...cardIds) {
  for (const cardId of cardIds) {
    await page.getByTestId(`memory-${cardId}`).tap();
  }
}

export const memoryMatchDriver = {
  async answerCorrectly(page) {
    const wordId = (await listUnmatchedWordIds(page)).at(-1);
    await flipCards(page, `picture-${wordId}`, `text-${wordId}`);
  },
  /** The first mismatch is a guess. It reveals the partner that makes the second one wrong. */
  async answerWrongly(page) {
    const [firstId, secondId] = await listUnmatchedWordIds(page);
    await flipCards(page, `picture-${firstId}`, `picture-${secondId}`);
    await waitForCardsToClose(page);
    await flipCards(page, `text-${secondId}`, `picture-${firstId}`);
  },
};
