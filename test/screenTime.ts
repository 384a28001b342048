import {act, screen} from '@testing-library/react-native';
import {renderHome} from './childActions';
import {saveUsageToday} from './storageFixtures';

/** Picks Aisha, who has a 5-minute limit and has played for usedSec today. */
export function renderWithUsage(usedSec) {
  return renderHome({
    child: {dailyLimitMin: 5},
    prepare: ({database}) => saveUsageToday(database, {usedSec}),
  });
}

/** Like advanceTime, but renders once a second, so that minutes pass quickly. */
export async function advanceSeconds(durationSec) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

export function getSavedUsedSec(database) {
  return database.query('SELECT total(used_sec) AS usedSec FROM daily_usage')[0]
    .usedSec;
}

export function queryTimeToRest() {
  return screen.queryByText('Time to rest');
}
