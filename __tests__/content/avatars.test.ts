import {range} from 'es-toolkit';
import {AVATAR_IDS, getAvatarWord} from '../../content/avatars';

test('the avatar ids are 1 to 12', () => {
  expect(AVATAR_IDS).toEqual(range(1, 13));
});

test('each avatar is a different word', () => {
  expect(new Set(AVATAR_IDS.map(getAvatarWord)).size).toBe(12);
});
