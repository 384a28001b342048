import {expect} from '@playwright/test';
import {
  GATE_QUESTION_PATTERN,
  solveGateQuestion,
} from '../test/solveGateQuestion';
import {getButton, tapButtons} from './childActions';

/** Starts on the picker or Time to rest. */
export async function openGate(page) {
  await tapButtons(page, 'Grown-ups');
}

/** Opens the gate from the picker or Time to rest, and answers correctly. */
export async function passGate(page) {
  await openGate(page);
  const question = page.getByText(GATE_QUESTION_PATTERN);
  for (const digit of String(solveGateQuestion(await question.textContent()))) {
    await getButton(page, digit).click();
  }
  await tapButtons(page, 'Enter');
  await expect(question).toBeHidden();
}

/** Starts and ends on the picker. */
export async function addChild(page, name, {dailyLimitMin = 0} = {}) {
  await passGate(page);
  await tapButtons(page, 'Add child');
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  for (let limitMin = 0; limitMin < dailyLimitMin; limitMin += 5) {
    await getButton(page, '5 minutes more').click();
  }
  await tapButtons(page, 'Save');
  await expect(getButton(page, 'Voice recordings')).toBeVisible();
  await tapButtons(page, 'Back');
}
