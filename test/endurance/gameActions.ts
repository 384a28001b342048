import {screen} from '@testing-library/react-native';
import {sample} from 'es-toolkit/array';
import {LETTERS} from '../../content/letters';
import {GameRound} from '../../screens/games/GameRound';
import {GAME_DRIVERS} from '../gameDrivers';

const POLL_INTERVAL_MS = 700;
const MAX_INPUTS_PER_ROUND = 60;

/** The driver of this game assumes that the grid is visible and untouched. */
function advanceLearnLetters(session) {
  const exitLabel = ['Back to the letter', 'Close'].find(label =>
    session.hasControl(label),
  );
  return session.press(exitLabel ?? sample(LETTERS).nameLatin);
}

function getGameId() {
  return screen.UNSAFE_root.findByType(GameRound).props.gameId;
}

/** Gives one right answer, or waits if the board is locked. */
export function advanceRound(session, gameId = getGameId()) {
  if (session.screen.board.isLocked) {
    return session.wait(POLL_INTERVAL_MS);
  }
  if (gameId === 'learn-letters') {
    return advanceLearnLetters(session);
  }
  return session.sendInput(`answer ${gameId}`, () =>
    GAME_DRIVERS[gameId].answerCorrectly(),
  );
}

/** Plays on from any state of the board, to the reward or to Time to rest. */
export async function finishRound(session) {
  const gameId = getGameId();
  for (let inputCount = 0; session.screen.board; inputCount += 1) {
    if (inputCount === MAX_INPUTS_PER_ROUND) {
      throw new Error(`${gameId} has no reward after ${inputCount} inputs`);
    }
    await advanceRound(session, gameId);
  }
  if (session.screen.name === 'Reward') {
    session.finishedGameIds.push(gameId);
  }
}
