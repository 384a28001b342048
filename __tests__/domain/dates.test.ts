import {getLocalDate, listRecentDates} from '../../domain/dates';

test('changes the date at local midnight', () => {
  const midnightMs = new Date(2026, 2, 1).getTime();

  expect(getLocalDate(midnightMs - 1)).toBe('2026-02-28');
  expect(getLocalDate(midnightMs)).toBe('2026-03-01');
});

test('lists recent dates across a year boundary, oldest first', () => {
  expect(listRecentDates(3, new Date(2026, 0, 2, 0, 30).getTime())).toEqual([
    '2025-12-31',
    '2026-01-01',
    '2026-01-02',
  ]);
});
