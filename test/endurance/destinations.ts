import {sample} from 'es-toolkit/array';
import {PHRASES} from '../../content/phrases';
import {GAME_IDS} from '../../domain/types';
import {PHONE_SIZE, resizeWindow} from '../device';
import {advanceSeconds} from '../screenTime';
import {GATE_QUESTION_PATTERN, solveGateQuestion} from '../solveGateQuestion';
import {finishRound} from './gameActions';
import {EXIT_LABELS} from './invariants';

// These functions start on any screen and use only its controls, so they throw
// if random input has led to a screen with no exit.

const MAX_EXIT_COUNT = 8;
const LOCKOUT_SEC = 30;
const SHORTEST_LIMIT_SEC = 300;

function waitSeconds(session, durationSec) {
  return session.sendInput(`wait ${durationSec} s`, () =>
    advanceSeconds(durationSec),
  );
}

async function pressLabels(session, labels) {
  for (const label of labels) {
    await session.press(label);
  }
}

async function passGate(session) {
  await session.press('Grown-ups');
  if (!session.hasControl('Enter')) {
    await waitSeconds(session, LOCKOUT_SEC);
  }
  const question = session.screen.texts.find(text =>
    GATE_QUESTION_PATTERN.test(text),
  );
  for (const digit of String(solveGateQuestion(question))) {
    await session.press(digit);
  }
  await session.press('Enter');
}

async function leaveScreen(session) {
  if (session.screen.name === 'Time to rest') {
    await passGate(session);
    await session.press('Switch child');
  } else {
    await session.press(EXIT_LABELS.find(label => session.hasControl(label)));
  }
}

async function returnToScreen(session, ...screenNames) {
  for (let count = 0; !screenNames.includes(session.screen.name); count += 1) {
    if (count === MAX_EXIT_COUNT) {
      throw new Error(`${screenNames[0]} not reached after ${count} exits`);
    }
    await leaveScreen(session);
  }
}

async function openParentScreen(session, ...labels) {
  await returnToScreen(session, 'Grown-ups', 'Picker');
  if (session.screen.name !== 'Grown-ups') {
    await passGate(session);
    // An unsaved draft opens the editor.
    await returnToScreen(session, 'Grown-ups');
  }
  await pressLabels(session, labels);
}

/** Adds a child with a 5-minute limit, and returns the child's unique name. */
async function addChild(session) {
  const name = `Child ${session.inputLog.length}`;
  await openParentScreen(session, 'Add child');
  await session.typeText(name);
  await session.press('5 minutes more');
  await session.press('Save');
  return name;
}

async function pickChildName(session) {
  return sample(session.state.storage.children)?.name ?? addChild(session);
}

async function openHome(session, name) {
  await returnToScreen(session, 'Picker');
  await session.press(name);
  if (session.screen.name === 'Time to rest') {
    await passGate(session);
    await session.press('Add 10 minutes');
  }
}

async function openFromHome(session, label) {
  await returnToScreen(session, 'Home', 'Picker');
  if (session.screen.name !== 'Home') {
    await openHome(session, await pickChildName(session));
  }
  await session.press(label);
}

async function openPlaylistReward(session) {
  await openFromHome(session, 'Play');
  await finishRound(session);
}

/** The time runs out during a game. */
async function openTimeToRest(session) {
  await openHome(session, await addChild(session));
  await waitSeconds(session, SHORTEST_LIMIT_SEC - 1);
  await session.press(PHRASES[sample(GAME_IDS)].english);
  await waitSeconds(session, 1);
}

async function openAddTime(session) {
  // Midnight during the wait restores the allowance.
  while (session.screen.name !== 'Time to rest') {
    await openTimeToRest(session);
  }
  await passGate(session);
}

async function openEditor(session, ...labels) {
  const name = await pickChildName(session);
  await openParentScreen(session, `Edit ${name}`, ...labels);
}

async function openReport(session) {
  const name = await pickChildName(session);
  await openParentScreen(session, `Progress report for ${name}`);
}

async function openRecorderWithDraft(session, ...labels) {
  await openParentScreen(session, 'Voice recordings');
  await session.sendInput('resize to a phone', () => resizeWindow(PHONE_SIZE));
  await session.press(/, (default|custom)$/);
  await session.wait(400);
  await session.press('Record');
  await session.wait(400);
  await pressLabels(session, ['Stop', ...labels]);
}

/** One function for each state from which a series of random actions starts. */
export const DESTINATIONS = [
  ...GAME_IDS.map(
    gameId => session => openFromHome(session, PHRASES[gameId].english),
  ),
  openPlaylistReward,
  session => openFromHome(session, /^Stickers, /),
  openReport,
  session => openEditor(session, 'Reset stars'),
  session => openEditor(session, 'Delete child'),
  session => openParentScreen(session, 'Add child', '5 minutes more', 'Back'),
  session => openRecorderWithDraft(session, 'Close'),
  session => openRecorderWithDraft(session, 'Keep', 'Delete'),
  session => openParentScreen(session, 'Settings', 'About'),
  openAddTime,
  session => openParentScreen(session, 'Settings', 'Delete all data'),
];
