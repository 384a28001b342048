import {
  createRoundState,
  getStarsEarned,
  roundReducer,
} from '../../domain/roundReducer';

const RIGHT = {
  type: 'submitAnswer',
  answer: {contentId: 'word-fish', isCorrect: true},
};

function createMiss(choiceId) {
  return {
    type: 'submitAnswer',
    answer: {contentId: 'word-fish', isCorrect: false, choiceId},
  };
}

function applyActions(...actions) {
  return actions.reduce(
    roundReducer,
    createRoundState({itemCount: 2, isHintVisible: false}),
  );
}

test.each([
  [0, 3],
  [1, 2],
  [2, 2],
  [3, 1],
  [40, 1],
])('%i wrong answers earn %i stars', (wrongCount, expectedStars) => {
  expect(getStarsEarned(wrongCount)).toBe(expectedStars);
});

test.each([
  ['the same choice twice', [createMiss('a'), createMiss('a')], 1],
  ['two different choices', [createMiss('a'), createMiss('b')], 2],
  ['two misses without a choiceId', [createMiss(), createMiss()], 2],
  [
    'the same choice around a right answer',
    [createMiss('a'), RIGHT, createMiss('a')],
    2,
  ],
  [
    'a miss after the item is complete',
    [{type: 'completeItem'}, createMiss('a')],
    0,
  ],
])('computes wrongCount for %s', (_name, actions, expectedWrongCount) => {
  expect(applyActions(...actions).wrongCount).toBe(expectedWrongCount);
});

test('keeps only the first answer for a content id', () => {
  expect(applyActions(createMiss('a'), RIGHT).firstAnswers).toEqual([
    {contentId: 'word-fish', isCorrect: false, isAssisted: false},
  ]);
});

test('marks an answer under a hint as assisted', () => {
  expect(
    applyActions({type: 'showHint'}, RIGHT).firstAnswers[0].isAssisted,
  ).toBe(true);
});

test('marks a right first answer as assisted after later trial and error', () => {
  const guess = {...RIGHT, answer: {...RIGHT.answer, isAssisted: true}};

  expect(applyActions(RIGHT, guess).firstAnswers[0].isAssisted).toBe(true);
});

test('finishes after the last item', () => {
  const itemActions = [
    {type: 'completeItem'},
    {type: 'advanceItem'},
    {type: 'unlockInput'},
  ];

  expect(applyActions(...itemActions, ...itemActions).phase).toBe('finished');
});
