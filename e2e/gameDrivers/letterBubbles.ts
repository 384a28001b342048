/** A bubble always moves, so this taps its current position instead of a locator. */
async function tapBubble(page, isTarget) {
  const cardLabel = await page
    .getByTestId('target-letter')
    .getAttribute('aria-label');
  const targetFilter = `[aria-label="${cardLabel.replace('Hear', 'Bubble')}"]`;
  const selector = `[aria-label^="Bubble "]${isTarget ? targetFilter : `:not(${targetFilter})`}`;
  const centerHandle = await page.waitForFunction(bubbleSelector => {
    const fullSizeBubble = [...document.querySelectorAll(bubbleSelector)].find(
      bubble => bubble.getBoundingClientRect().width > bubble.offsetWidth - 1,
    );
    const rect = fullSizeBubble?.getBoundingClientRect();
    return rect && {x: rect.x + rect.width / 2, y: rect.y + rect.height / 2};
  }, selector);
  const {x, y} = await centerHandle.jsonValue();
  await page.touchscreen.tap(x, y);
}

export const letterBubblesDriver = {
  answerCorrectly: page => tapBubble(page, true),
  /** Taps another letter, which this game does not count as wrong. */
  answerWrongly: page => tapBubble(page, false),
};
