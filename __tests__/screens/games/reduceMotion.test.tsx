import {renderAsync, screen} from '@testing-library/react-native';
import {
  getAnimatedStyle,
  makeMutable,
  ReducedMotionConfig,
  ReduceMotion,
  withTiming,
} from 'react-native-reanimated';
import {renderGame} from '../../../test/childActions';
import {advanceTime} from '../../../test/device';
import {getLowestBubbleY} from '../../../test/gameDrivers/letterBubbles';
import {traceLettersDriver} from '../../../test/gameDrivers/traceLetters';

function listGuideStyles() {
  return screen
    .getByTestId('trace-guide')
    .findAll(node => node.type === 'View' && node.props.jestAnimatedStyle)
    .map(getAnimatedStyle);
}

describe('under Reduce Motion', () => {
  beforeEach(async () => {
    // ReducedMotionConfig warns that it overrides the system setting.
    console.warn.mockImplementationOnce(() => {});
    await renderAsync(<ReducedMotionConfig mode={ReduceMotion.Always} />);
  });

  // Proves that the setting is in effect for the other tests.
  test('a default animation skips to its end value', async () => {
    const progress = makeMutable(0);

    progress.set(withTiming(1, {duration: 1000}));
    await advanceTime(50);

    expect(progress.get()).toBe(1);
  });

  test('the bubbles still rise', async () => {
    await renderGame('letter-bubbles');
    await advanceTime(100);
    const initialY = getLowestBubbleY();

    await advanceTime(1000);

    expect(getLowestBubbleY()).toBeLessThan(initialY - 20);
  });

  test('the tracing guide still moves', async () => {
    await renderGame('trace-letters');
    await traceLettersDriver.answerWrongly();
    await advanceTime(5000);
    const initialStyles = listGuideStyles();

    await advanceTime(300);

    expect(listGuideStyles()).not.toEqual(initialStyles);
  });
});
