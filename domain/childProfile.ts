import {range} from 'es-toolkit/math';
import {number, object, string, type ObjectSchema} from 'yup';
import {AVATAR_IDS} from '../content/avatars';
import type {ChildProfile} from './types';

export const MAX_NAME_LENGTH = 20;
export const MAX_DAILY_LIMIT_MIN = 120;
export const DAILY_LIMIT_STEP_MIN = 5;

const DAILY_LIMITS_MIN = range(
  DAILY_LIMIT_STEP_MIN,
  MAX_DAILY_LIMIT_MIN + 1,
  DAILY_LIMIT_STEP_MIN,
);

// Excludes white space, control characters, and zero-width and direction marks.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

/** Counts code points; String.length and yup's max count UTF-16 units. */
export function getNameLength(name: string): number {
  return [...name.trim()].length;
}

export const childProfileSchema: ObjectSchema<ChildProfile> = object({
  name: string()
    .trim()
    .defined()
    .matches(VISIBLE_CHARACTER, 'Enter a name or nickname.')
    .test(
      'maxCodePoints',
      `Use ${MAX_NAME_LENGTH} characters or fewer.`,
      name => getNameLength(name) <= MAX_NAME_LENGTH,
    ),
  avatarId: number().oneOf(AVATAR_IDS).required(),
  dailyLimitMin: number().oneOf(DAILY_LIMITS_MIN).nullable().defined(),
});

/** Children find their tile by its animal, so a new profile takes an unused avatar. */
export function createDefaultProfile(
  siblings: readonly ChildProfile[],
): ChildProfile {
  const unusedAvatarId = AVATAR_IDS.find(avatarId =>
    siblings.every(sibling => sibling.avatarId !== avatarId),
  );
  return {
    name: '',
    avatarId: unusedAvatarId ?? AVATAR_IDS[0],
    dailyLimitMin: null,
  };
}

/** Moves one step along null (no limit), 5, 10, ... 120, and stops at both ends. */
export function stepDailyLimit(
  dailyLimitMin: number | null,
  direction: 1 | -1,
): number | null {
  const steppedMin = (dailyLimitMin ?? 0) + direction * DAILY_LIMIT_STEP_MIN;
  return steppedMin > 0 ? Math.min(steppedMin, MAX_DAILY_LIMIT_MIN) : null;
}
