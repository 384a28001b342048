/** Formats a count with a regular English noun: "1 star", "3 stars". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
