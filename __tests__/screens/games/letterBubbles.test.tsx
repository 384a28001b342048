import {screen} from '@testing-library/react-native';
import {getCompletedCount, renderGame} from '../../../test/childActions';
import {advanceTime, setAppState} from '../../../test/device';
import {CLIP_DURATION_MS} from '../../../test/fakeAudio';
import {
  getLowestBubbleY,
  getTargetName,
  letterBubblesDriver as driver,
  listBubbles,
  listBubbleStyles,
  touchBubbles,
} from '../../../test/gameDrivers/letterBubbles';
import {listAnswerCounts} from '../../../test/storageFixtures';

let services;

async function popTargets(count) {
  for (let index = 0; index < count; index += 1) {
    await driver.answerCorrectly();
  }
}

function listAnswerHistory() {
  return services.database.query('SELECT content_id FROM answer_history');
}

beforeEach(async () => {
  services = await renderGame('letter-bubbles');
});

test('speaks the title and then the target letter', async () => {
  await advanceTime(CLIP_DURATION_MS);

  expect(services.audio.getPlayedClipIds()).toEqual([
    'phrase-letter-bubbles',
    `letter-${getTargetName()}`,
  ]);
});

describe('the bubbles', () => {
  test('rise', async () => {
    const initialY = getLowestBubbleY();

    await advanceTime(1000);

    expect(getLowestBubbleY()).toBeLessThan(initialY - 20);
  });

  test('rise without a React render', async () => {
    // A render gives the host element a new props object.
    const initialProps = screen.getAllByTestId('bubble')[0].props;

    await advanceTime(5000);

    expect(screen.getAllByTestId('bubble')[0].props).toBe(initialProps);
  });

  test('pause in the background', async () => {
    await setAppState('background');
    const initialStyles = listBubbleStyles();

    await advanceTime(1000);

    expect(listBubbleStyles()).toEqual(initialStyles);
  });

  test('rise again when the app returns', async () => {
    await setAppState('background');
    const initialY = getLowestBubbleY();

    await setAppState('active');
    await advanceTime(1000);

    expect(getLowestBubbleY()).toBeLessThan(initialY - 20);
  });
});

describe('a target', () => {
  test('pops on touch-down', async () => {
    services.audio.clearPlayed();

    await driver.answerCorrectly();

    expect(services.audio.getPlayedClipIds()).toEqual(['wow', 'pop']);
  });

  test('disappears when it is popped', async () => {
    const [bubble] = listBubbles({isTarget: true});

    await touchBubbles(bubble);
    await advanceTime(50);

    expect(listBubbles({isTarget: true}).includes(bubble)).toBe(false);
  });

  test('counts once when it is touched twice in one frame', async () => {
    const [bubble] = listBubbles({isTarget: true});

    await touchBubbles(bubble, bubble);

    expect(getCompletedCount()).toBe(1);
  });

  test('enters after all those on screen are popped', async () => {
    await touchBubbles(...listBubbles({isTarget: true}));

    await advanceTime(1000);

    expect(listBubbles({isTarget: true})).not.toHaveLength(0);
  });

  test('is not counted after the eighth, also in the same frame', async () => {
    await popTargets(7);
    do {
      await advanceTime(500);
    } while (listBubbles({isTarget: true}).length < 2);

    await touchBubbles(...listBubbles({isTarget: true}));

    expect(services.audio.getPlayedClipIds('effect')).toHaveLength(8);
  });

  test('counts towards mastery when it is the first bubble touched', async () => {
    await popTargets(8);

    expect(listAnswerHistory()).toEqual([
      {content_id: `letter-${getTargetName()}`},
    ]);
  });
});

describe('another letter', () => {
  test('makes no sound', async () => {
    services.audio.clearPlayed();

    await driver.answerWrongly();

    expect(services.audio.getPlayedClipIds()).toEqual([]);
  });

  test('is not a wrong answer', async () => {
    await driver.answerWrongly();

    await popTargets(8);

    expect(listAnswerCounts(services.database)).toEqual([
      {correct: 8, wrong: 0},
    ]);
  });

  test('excludes later targets from the answer history', async () => {
    await driver.answerWrongly();

    await popTargets(8);

    expect(listAnswerHistory()).toEqual([]);
  });
});
