import {shuffle} from 'es-toolkit/array';
import {isEqual} from 'es-toolkit/predicate';

/** Returns values in a random order that differs from the given one, unless all are equal. */
export function shuffleToDifferentOrder<Value>(
  values: readonly Value[],
): Value[] {
  const shuffledValues = shuffle(values);
  // A rotation by one changes every order whose values are not all equal.
  return isEqual(shuffledValues, values)
    ? [...values.slice(1), values[0]]
    : shuffledValues;
}
