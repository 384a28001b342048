import {range} from 'es-toolkit/math';
import fc from 'fast-check';
import {createPlaylist} from '../../domain/playlist';
import {createProgress, createRound} from '../../test/progressFixtures';

function createLetterProgress(seenCount, tracedCount, rounds = []) {
  return {
    ...createProgress(rounds),
    seenLetterIndexes: new Set(range(seenCount)),
    tracedLetterIndexes: new Set(range(tracedCount)),
  };
}

function createPlaylists(progress) {
  return range(50).map(() => createPlaylist(progress));
}

test('gives a new child 3 letter games and then a word game', () => {
  expect(createPlaylist(createLetterProgress(0, 0))).toEqual([
    'learn-letters',
    'trace-letters',
    expect.stringMatching(/letter-bubbles|first-letter/),
    expect.stringMatching(/find-word|memory-match|count|colours|shapes/),
  ]);
});

test('holds 3 or 4 different games for any child', () => {
  fc.assert(
    fc.property(fc.nat(24), fc.nat(24), (seenCount, tracedCount) => {
      const playlist = createPlaylist(
        createLetterProgress(seenCount, tracedCount),
      );

      expect([3, 4]).toContain(playlist.length);
      expect(new Set(playlist).size).toBe(playlist.length);
    }),
  );
});

test('ends with tracing while 5 seen letters are untraced', () => {
  expect(createPlaylist(createLetterProgress(10, 5)).at(-1)).toBe(
    'trace-letters',
  );
});

test.each(['learn-letters', 'trace-letters'])(
  'omits %s once the alphabet is complete',
  gameId => {
    expect(createPlaylist(createLetterProgress(24, 24))).not.toContain(gameId);
  },
);

test.each([
  [9, false],
  [10, true],
])('with %i seen letters, offers Word search: %p', (letterCount, expected) => {
  const gameIds = createPlaylists(
    createLetterProgress(letterCount, letterCount),
  ).flat();

  expect(gameIds.includes('word-search')).toBe(expected);
});

test('prefers the games that the child has played least', () => {
  const progress = createLetterProgress(24, 24, [
    createRound({gameId: 'colours'}),
  ]);

  expect(createPlaylists(progress).flat()).not.toContain('colours');
});

test('varies from run to run', () => {
  const playlists = createPlaylists(createLetterProgress(0, 0));

  expect(new Set(playlists.map(String)).size).toBe(10);
});
