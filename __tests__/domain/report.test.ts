import {sumBy} from 'es-toolkit/math';
import {WORDS} from '../../content/words';
import {EMPTY_PROGRESS} from '../../domain/progress';
import {createReport} from '../../domain/report';
import {
  createAnsweredRound,
  createMasteringRounds,
  createProgress,
  createRound,
} from '../../test/progressFixtures';

const NOW_MS = new Date(2026, 2, 10, 12).getTime();
const HAA_SEEN = {...EMPTY_PROGRESS, seenLetterIndexes: new Set([0])};

function createReportFrom(records) {
  return createReport(
    {progress: EMPTY_PROGRESS, usage: [], recentResults: [], ...records},
    NOW_MS,
  );
}

function createMissedRound(...contentIds) {
  return createAnsweredRound(contentIds, {isCorrect: false});
}

function listPracticeIds(rounds) {
  return createReportFrom({progress: createProgress(rounds)}).practiceItems.map(
    item => item.contentId,
  );
}

test.each([
  ['no records', true, {}],
  ['a seen letter', false, {progress: HAA_SEEN}],
  ['a round', false, {progress: createProgress([createRound()])}],
  ['a minute of play', false, {usage: [{date: '2026-03-10', usedSec: 60}]}],
])('with %s, isEmpty is %p', (_name, expected, records) => {
  expect(createReportFrom(records).isEmpty).toBe(expected);
});

test.each([
  ['never shown', 'new', EMPTY_PROGRESS],
  ['opened', 'seen', HAA_SEEN],
  [
    'answered in a game',
    'seen',
    createProgress([createMissedRound('letter-haa')]),
  ],
  [
    'opened and traced',
    'traced',
    {...HAA_SEEN, tracedLetterIndexes: new Set([0])},
  ],
  [
    'recalled three times',
    'mastered',
    createProgress(createMasteringRounds(['letter-haa'])),
  ],
])('marks a letter that was %s as %s', (_name, expectedStatus, progress) => {
  expect(createReportFrom({progress}).letterStatuses[0]).toBe(expectedStatus);
});

test('counts only mastered words as learned in their topic', () => {
  const progress = createProgress([
    ...createMasteringRounds(['word-fish', 'word-cat']),
    createAnsweredRound(['word-crab']),
  ]);

  const {topics} = createReportFrom({progress});

  expect(topics.find(({topic}) => topic.id === 'sea-life')).toMatchObject({
    learnedCount: 1,
    startedCount: 2,
  });
});

test('counts every word in one topic', () => {
  expect(sumBy(createReportFrom({}).topics, topic => topic.wordCount)).toBe(
    WORDS.length,
  );
});

describe('practice items', () => {
  test('are ordered by box, then by misses', () => {
    expect(
      listPracticeIds([
        createMissedRound('word-fish', 'word-cat', 'letter-haa'),
        createMissedRound('word-fish', 'word-cat'),
        createAnsweredRound(['word-fish', 'word-sun']),
      ]),
    ).toEqual(['word-cat', 'letter-haa', 'word-fish']);
  });

  test('omit an item that was mastered after a miss', () => {
    expect(
      listPracticeIds([
        createMissedRound('word-cat'),
        ...createMasteringRounds(['word-cat']),
      ]),
    ).toEqual([]);
  });

  test('omit a word that is no longer in the content', () => {
    expect(listPracticeIds([createMissedRound('word-removed')])).toEqual([]);
  });

  test('are limited to 6', () => {
    expect(
      listPracticeIds([
        createMissedRound(...WORDS.map(word => word.contentId)),
      ]),
    ).toHaveLength(6);
  });
});

test('lists whole minutes for 7 days, with 0 for a day without usage', () => {
  const usage = [
    {date: '2026-03-04', usedSec: 600},
    {date: '2026-03-10', usedSec: 179},
  ];

  expect(createReportFrom({usage}).days.map(day => day.minutes)).toEqual([
    10, 0, 0, 0, 0, 0, 2,
  ]);
});

test.each([
  ['2026-03-10T00:00', 'Today'],
  ['2026-03-09T23:59', 'Yesterday'],
  ['2026-03-09T00:00', 'Yesterday'],
  ['2026-03-08T23:59', 'Earlier'],
])('groups a round at local time %s under %s', (localTime, title) => {
  const results = [createRound({startedAt: new Date(localTime).toISOString()})];

  expect(createReportFrom({recentResults: results}).resultGroups).toEqual([
    {title, results},
  ]);
});
