import {rangeRight} from 'es-toolkit/math';
import moment from 'moment';

/** Returns the device's calendar date at timeMs, as YYYY-MM-DD. */
export function getLocalDate(timeMs: number = Date.now()): string {
  return moment(timeMs).format('YYYY-MM-DD');
}

/** Returns dayCount local dates, oldest first, ending with that of timeMs. */
export function listRecentDates(dayCount: number, timeMs: number): string[] {
  return rangeRight(dayCount).map(dayOffset =>
    getLocalDate(moment(timeMs).subtract(dayOffset, 'days').valueOf()),
  );
}
