import {AVATAR_IDS} from '../../content/avatars';
import {
  childProfileSchema,
  createDefaultProfile,
  stepDailyLimit,
} from '../../domain/childProfile';

const PROFILE = {name: 'Aisha', avatarId: 3, dailyLimitMin: null};

describe('childProfileSchema', () => {
  test.each([
    {name: 'A'},
    {name: 'a'.repeat(20)},
    {name: ` ${'a'.repeat(20)} `},
    {name: '🐬'.repeat(20)},
    {avatarId: 12},
    {dailyLimitMin: 5},
    {dailyLimitMin: 120},
  ])('accepts %j', fields => {
    expect(childProfileSchema.isValidSync({...PROFILE, ...fields})).toBe(true);
  });

  test.each([
    {name: ''},
    {name: '   '},
    {name: '\u200f\u200b'},
    {name: 'a'.repeat(21)},
    {name: '🐬'.repeat(21)},
    {avatarId: 0},
    {avatarId: 13},
    {dailyLimitMin: 0},
    {dailyLimitMin: 7},
    {dailyLimitMin: 125},
  ])('rejects %j', fields => {
    expect(childProfileSchema.isValidSync({...PROFILE, ...fields})).toBe(false);
  });
});

describe('createDefaultProfile', () => {
  test.each([
    [[], 1],
    [[1, 2, 4], 3],
    [AVATAR_IDS, 1],
  ])('with avatars %j in use selects avatar %i', (avatarIds, expected) => {
    const siblings = avatarIds.map(avatarId => ({...PROFILE, avatarId}));

    expect(createDefaultProfile(siblings).avatarId).toBe(expected);
  });
});

describe('stepDailyLimit', () => {
  test.each([
    [null, 1, 5],
    [30, 1, 35],
    [120, 1, 120],
    [30, -1, 25],
    [5, -1, null],
    [null, -1, null],
  ])('steps %s in direction %i to %s', (limitMin, direction, expected) => {
    expect(stepDailyLimit(limitMin, direction)).toBe(expected);
  });
});
