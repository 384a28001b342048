import {screen} from '@testing-library/react-native';
import {advanceTime, pressElement} from '../device';

export const MISMATCH_DELAY_MS = 1000;

/** cardId is picture-<word id> or text-<word id>. */
export function getCard(cardId) {
  return screen.getByTestId(`memory-${cardId}`);
}

export async function flipCards(...cardIds) {
  for (const cardId of cardIds) {
    await pressElement(getCard(cardId));
  }
}

export function countFaceDownCards() {
  return screen.queryAllByLabelText(/^Card \d$/).length;
}

export function listUnmatchedWordIds() {
  return screen
    .getAllByTestId(/^memory-text-/)
    .filter(card => !card.props.accessibilityState.selected)
    .map(card => card.props.testID.replace('memory-text-', ''));
}

async function waitForCardsToClose() {
  if (countFaceDownCards() < 2 * listUnmatchedWordIds().length) {
    await advanceTime(MISMATCH_DELAY_MS);
  }
}

export const memoryMatchDriver = {
  async answerCorrectly() {
    await waitForCardsToClose();
    const wordId = listUnmatchedWordIds().at(-1);
    await flipCards(`picture-${wordId}`, `text-${wordId}`);
  },
  /** The first mismatch is a guess. It reveals the partner that makes the second one wrong. */
  async answerWrongly() {
    await waitForCardsToClose();
    const [firstId, secondId] = listUnmatchedWordIds();
    await flipCards(`picture-${firstId}`, `picture-${secondId}`);
    await waitForCardsToClose();
    await flipCards(`text-${secondId}`, `picture-${firstId}`);
  },
};
