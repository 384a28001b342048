import {Platform} from 'react-native';
import {
  CHILD_SCREEN_NAMES,
  PARENT_SCREEN_NAMES,
} from '../../test/endurance/readScreen';
import {runRandomInput} from '../../test/endurance/runRandomInput';
import {writeCoverageReport} from '../../test/endurance/writeCoverageReport';

const seed = process.env.ENDURANCE_SEED ?? '1';
const actionCount = Number(process.env.ENDURANCE_ACTION_COUNT ?? 140);
const TIMEOUT_MS = 120_000 + actionCount * 1000;

test(
  `${actionCount} random actions with seed ${seed} reach every screen and break no invariant`,
  async () => {
    const session = await runRandomInput({seed, actionCount});
    writeCoverageReport(`${Platform.OS}-${seed}-${actionCount}`, session);

    expect(new Set(session.inputLog.map(input => input.screenName))).toEqual(
      new Set([...CHILD_SCREEN_NAMES, ...PARENT_SCREEN_NAMES]),
    );
  },
  TIMEOUT_MS,
);
