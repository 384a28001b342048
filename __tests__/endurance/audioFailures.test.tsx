import {GAME_IDS} from '../../domain/types';
import {renderGame} from '../../test/childActions';
import {reduceFrameRate} from '../../test/endurance/animationFrames';
import {readScreen} from '../../test/endurance/readScreen';
import {GAME_DRIVERS} from '../../test/gameDrivers';
import {advanceSeconds} from '../../test/screenTime';

/** A round of these games has one item, so the reward follows the first item. */
const SINGLE_ITEM_GAME_IDS = [
  'learn-letters',
  'memory-match',
  'letter-bubbles',
  'word-search',
];

async function completeFirstItem(gameId) {
  while (!readScreen().board.isLocked) {
    await GAME_DRIVERS[gameId].answerCorrectly();
  }
}

beforeEach(reduceFrameRate);

describe.each([
  {description: 'rejects', failure: {failPlayback: true}, timeoutSec: 2},
  {description: 'never ends', failure: {hangPlayback: true}, timeoutSec: 11},
])('when playback $description', ({failure, timeoutSec}) => {
  test.each(GAME_IDS)(
    `%s continues within ${timeoutSec} s of a completed item`,
    async gameId => {
      await renderGame(gameId, {
        prepare: ({audio}) => Object.assign(audio, failure),
      });
      const expectedScreen = SINGLE_ITEM_GAME_IDS.includes(gameId)
        ? {name: 'Reward'}
        : {name: 'Game', board: {isLocked: false}};

      await completeFirstItem(gameId);
      await advanceSeconds(timeoutSec);

      expect(readScreen()).toMatchObject(expectedScreen);
    },
  );
});
