import seedrandom from 'seedrandom';
import {GAME_IDS} from '../../domain/types';
import {createRound} from '../progressFixtures';
import {renderApp} from '../renderApp';
import {saveRounds} from '../storageFixtures';
import {reduceFrameRate} from './animationFrames';
import {DESTINATIONS} from './destinations';
import {performRandomAction} from './randomActions';
import {Session} from './session';

const MAX_SERIES_LENGTH = 60;
const STACK_FRAME_COUNT = 4;
const REPORTED_INPUT_COUNT = 25;

/** Aisha's perfect rounds make every game hard. Zaan is new and has a limit. */
function renderFamily() {
  const rounds = GAME_IDS.flatMap(gameId =>
    Array(4).fill(createRound({gameId})),
  );
  return renderApp({
    children: [{name: 'Aisha'}, {name: 'Zaan', dailyLimitMin: 5}],
    prepare: ({database}) => saveRounds(database, 'child-1', rounds),
  });
}

function formatLastInputs({inputLog}) {
  return inputLog
    .slice(-REPORTED_INPUT_COUNT)
    .map(({screenName, description}) => `  ${screenName}: ${description}`)
    .join('\n');
}

/**
 * Runs actionCount random actions and returns the session.
 * Each series of actions starts at the next destination.
 */
export async function runRandomInput({seed, actionCount}) {
  if (!(actionCount >= DESTINATIONS.length)) {
    throw new Error(
      `actionCount must be at least ${DESTINATIONS.length}, received ${actionCount}`,
    );
  }
  seedrandom(seed, {global: true});
  reduceFrameRate();
  // React captures a stack for each element, and Jest's limit is 100 frames.
  Error.stackTraceLimit = STACK_FRAME_COUNT;
  const session = new Session(await renderFamily());
  const seriesLength = Math.min(
    MAX_SERIES_LENGTH,
    Math.floor(actionCount / DESTINATIONS.length),
  );

  for (let index = 0; index < actionCount; index += 1) {
    try {
      if (index % seriesLength === 0) {
        const seriesIndex = index / seriesLength;
        await DESTINATIONS[seriesIndex % DESTINATIONS.length](session);
        // The recorded arguments of mocks would keep every unmounted screen in memory.
        jest.clearAllMocks();
      }
      await performRandomAction(session);
    } catch (cause) {
      throw new Error(
        `Action ${index} with seed "${seed}" failed after:\n${formatLastInputs(session)}`,
        {cause},
      );
    }
  }
  return session;
}
