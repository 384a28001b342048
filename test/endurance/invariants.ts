import {sumBy} from 'es-toolkit/math';
import {formatCount} from '../../components/formatCount';
import {CHILD_SCREEN_NAMES, PARENT_SCREEN_NAMES} from './readScreen';

// Each invariant receives the session's state before and after one input.

/** Each screen has one of these. The first that is present leads towards the picker. */
export const EXIT_LABELS = [
  'Back',
  'Home',
  'Close',
  'Cancel',
  'Discard',
  'Grown-ups',
];

/** Returns [before, after] for each child that exists in both states. */
function pairChildren(before, after) {
  return after.storage.children.flatMap(child => {
    const previous = before.storage.children.find(({id}) => id === child.id);
    return previous ? [[previous, child]] : [];
  });
}

function expectNoCrash({after}) {
  expect(console.error.mock.calls).toEqual([]);
  expect([...CHILD_SCREEN_NAMES, ...PARENT_SCREEN_NAMES]).toContain(
    after.screen.name,
  );
}

function expectExitControl({after}) {
  const exitControls = after.screen.controls.filter(({label}) =>
    EXIT_LABELS.includes(label),
  );
  expect(exitControls).not.toEqual([]);
}

function expectGateBeforeParentScreen({after}) {
  if (!after.isGateSolved) {
    expect(PARENT_SCREEN_NAMES).not.toContain(after.screen.name);
  }
}

function expectGateBeforeParentDataChange({before, after}) {
  if (!before.isGateSolved) {
    expect(after.storage.parentData).toEqual(before.storage.parentData);
  }
}

function expectNoLostUsage({before, after}) {
  for (const [previous, child] of pairChildren(before, after)) {
    expect(child.usedSec).toBeGreaterThanOrEqual(previous.usedSec);
  }
}

function expectStarsToFollowResults({before, after}) {
  for (const [previous, child] of pairChildren(before, after)) {
    const isReset = before.screen.name === 'Reset stars?' && child.stars === 0;
    if (!isReset) {
      expect(child.stars - previous.stars).toBe(
        child.resultStars - previous.resultStars,
      );
    }
  }
}

function expectOneResultPerRound({before, after}) {
  const newResultCount = sumBy(
    pairChildren(before, after),
    ([previous, child]) => child.resultCount - previous.resultCount,
  );
  const wasRoundOpen = before.screen.board?.isRoundComplete === false;
  if (!wasRoundOpen) {
    expect(newResultCount).toBe(0);
  } else if (after.screen.board) {
    expect(newResultCount).toBe(after.screen.board.isRoundComplete ? 1 : 0);
  }
}

function expectPickerToShowSavedStars({after}) {
  if (after.screen.name === 'Picker') {
    expect(after.screen.labels.filter(label => / stars?$/.test(label))).toEqual(
      after.storage.children.map(child => formatCount(child.stars, 'star')),
    );
  }
}

export const INVARIANTS = [
  expectNoCrash,
  expectExitControl,
  expectGateBeforeParentScreen,
  expectGateBeforeParentDataChange,
  expectNoLostUsage,
  expectStarsToFollowResults,
  expectOneResultPerRound,
  expectPickerToShowSavedStars,
];
