import moment from 'moment';
import {getLocalDate} from './dates';
import type {DailyUsage} from './types';

export type UsageTotals = Pick<DailyUsage, 'usedSec' | 'bonusMin'>;

/** Rounds up, so 0 means that the time is up. Returns null when there is no limit. */
export function getMinutesLeft(
  dailyLimitMin: number | null,
  usage: UsageTotals,
): number | null {
  if (dailyLimitMin === null) {
    return null;
  }
  return Math.max(0, dailyLimitMin + usage.bonusMin - getMinutesUsed(usage));
}

/** Rounds down, so that minutes used and minutes left sum to the allowance. */
export function getMinutesUsed(usage: UsageTotals): number {
  return Math.floor(usage.usedSec / 60);
}

/**
 * Returns the new bonusMin after a parent adds extraMin. It first covers the
 * deficit of a dailyLimitMin that was lowered below the time used.
 */
export function getIncreasedBonusMin(
  dailyLimitMin: number,
  usage: UsageTotals,
  extraMin: number,
): number {
  const minutesOverLimit = getMinutesUsed(usage) - dailyLimitMin;
  return Math.max(usage.bonusMin, minutesOverLimit) + extraMin;
}

/** Splits an interval of under a day that ends at endTimeMs between its local dates. */
export function splitAtMidnight(
  endTimeMs: number,
  durationMs: number,
): {date: string; durationMs: number}[] {
  const midnightMs = moment(endTimeMs).startOf('day').valueOf();
  const afterMidnightMs = Math.min(durationMs, endTimeMs - midnightMs);
  return [
    {
      date: getLocalDate(midnightMs - 1),
      durationMs: durationMs - afterMidnightMs,
    },
    {date: getLocalDate(endTimeMs), durationMs: afterMidnightMs},
  ].filter(interval => interval.durationMs > 0);
}
