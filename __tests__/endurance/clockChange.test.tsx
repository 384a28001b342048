import {getLocalDate} from '../../domain/dates';
import {listUsageOnDate, saveUsage} from '../../storage/usageRepository';
import {renderHome} from '../../test/childActions';
import {advanceTime, pressButton} from '../../test/device';

const DAY_MS = 86_400_000;

test('keeps the saved usage of a date to which the clock has just returned', async () => {
  const yesterdayMs = Date.now() - DAY_MS;
  const usage = {
    childId: 'child-1',
    date: getLocalDate(yesterdayMs),
    usedSec: 600,
    bonusMin: 10,
  };
  const {database} = await renderHome({
    prepare: services => saveUsage(services.database, usage),
  });

  jest.setSystemTime(yesterdayMs);
  await advanceTime(500);
  await pressButton('Back');

  expect(await listUsageOnDate(database, usage.date)).toEqual([usage]);
});
