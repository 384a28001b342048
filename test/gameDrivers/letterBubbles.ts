import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {advanceTime} from '../device';

const TARGET_TIMEOUT_MS = 1500;
const POLL_INTERVAL_MS = 100;

export function getTargetName() {
  return screen
    .getByTestId('target-letter')
    .props.accessibilityLabel.replace('Hear ', '');
}

/** Returns the buttons of the bubbles that are on screen. */
export function listBubbles({isTarget}) {
  const targetLabel = `Bubble ${getTargetName()}`;
  return screen
    .getAllByTestId('bubble')
    .filter(bubble => getAnimatedStyle(bubble).opacity === 1)
    .map(bubble => within(bubble).getByLabelText(/^Bubble /))
    .filter(
      button => (button.props.accessibilityLabel === targetLabel) === isTarget,
    );
}

export function listBubbleStyles() {
  return screen.getAllByTestId('bubble').map(getAnimatedStyle);
}

export function getLowestBubbleY() {
  return listBubbleStyles()[8].transform[1].translateY;
}

/** Sends a touch-down to each bubble, with no render in between. */
export async function touchBubbles(...bubbles) {
  await act(async () =>
    bubbles.forEach(bubble => fireEvent(bubble, 'pressIn')),
  );
  await advanceTime(0);
}

async function findTargetBubble() {
  for (
    let elapsedMs = 0;
    elapsedMs < TARGET_TIMEOUT_MS;
    elapsedMs += POLL_INTERVAL_MS
  ) {
    await advanceTime(POLL_INTERVAL_MS);
    const [bubble] = listBubbles({isTarget: true});
    if (bubble) {
      return bubble;
    }
  }
  throw new Error(`No target bubble entered within ${TARGET_TIMEOUT_MS} ms`);
}

export const letterBubblesDriver = {
  answerCorrectly: async () => touchBubbles(await findTargetBubble()),
  /** Taps another letter, which this game does not count as wrong. */
  answerWrongly: () => touchBubbles(listBubbles({isTarget: false})[0]),
};
