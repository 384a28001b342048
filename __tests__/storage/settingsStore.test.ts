import {loadSettings} from '../../storage/settingsStore';

const DEFAULT_SETTINGS = {
  sfxOn: true,
  musicOn: true,
  gateWrongCount: 0,
  gateLockedUntil: null,
};

function createStoreWith(storedValue) {
  return {getItem: async () => storedValue};
}

test.each([
  null,
  '',
  '{"sfxOn": fal',
  'null',
  '[]',
  '42',
  '{"sfxOn": "loud"}',
  '{"gateWrongCount": -1000}',
  '{"gateLockedUntil": "tomorrow"}',
  '{"gateLockedUntil": "2027-13-45T99:00:00Z"}',
])('loads the defaults when the stored value is %j', async storedValue => {
  const settings = await loadSettings(createStoreWith(storedValue));

  expect(settings).toEqual(DEFAULT_SETTINGS);
});

test('loads the defaults when the read rejects', async () => {
  const store = {getItem: () => Promise.reject(new Error('I/O error'))};

  expect(await loadSettings(store)).toEqual(DEFAULT_SETTINGS);
});

test('fills missing fields with their defaults', async () => {
  const settings = await loadSettings(createStoreWith('{"musicOn": false}'));

  expect(settings).toEqual({...DEFAULT_SETTINGS, musicOn: false});
});
