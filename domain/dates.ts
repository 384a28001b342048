import moment from 'moment';

/** Returns the device's calendar date at timeMs, as YYYY-MM-DD. */
export function getLocalDate(timeMs: number = Date.now()): string {
  return moment(timeMs).format('YYYY-MM-DD');
}
