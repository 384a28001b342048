import {DEVICES} from '../../test/screenSizes';
import {getButton, tapButtons} from '../childActions';
import {openGate, passGate} from '../parentActions';
import {pauseClock} from './runTour';

/** Approximate heights of the iOS keyboard, by screen width. */
const KEYBOARD_HEIGHTS = {320: 216, 390: 291, 820: 337, 844: 171, 1180: 422};

/** The browser has no keyboard. The shortened landscape tablet gets the phone layout. */
const DEVICES_SHORTENED_BY_KEYBOARD = DEVICES.map(
  ({width, height, insets}) => ({
    width,
    height: height - KEYBOARD_HEIGHTS[width],
    insets: {...insets, bottom: 0},
  }),
);

async function openParentMenu(page, scenario) {
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await passGate(page);
}

async function recordWholeTopic(page) {
  const itemCount = await page
    .getByRole('button', {name: /, default$/})
    .count();
  for (let index = 1; index < itemCount; index += 1) {
    await tapButtons(page, 'Record', 'Stop', 'Keep', 'Next');
  }
  await tapButtons(page, 'Record', 'Stop', 'Keep');
}

export const PARENT_TOURS = {
  async gate(page, visitState) {
    await page.goto('/');
    await openGate(page);
    await visitState('gate');
    await tapButtons(page, '1', 'Enter');
    await visitState('gate-wrong');
    await tapButtons(page, '1', 'Enter', '1', 'Enter');
    await visitState('gate-locked');
  },

  async 'first child'(page, visitState) {
    await openParentMenu(page);
    await visitState('menu-empty');
    await tapButtons(page, 'Add child');
    await visitState('editor-new');
    await tapButtons(page, 'Save');
    await visitState('editor-error');
    await visitState('editor-error-emulated-keyboard', {
      devices: DEVICES_SHORTENED_BY_KEYBOARD,
    });
    await page.getByRole('textbox').fill('Aisha');
    await tapButtons(page, 'Back');
    await visitState('editor-discard-dialog');
    await tapButtons(page, 'Keep editing', 'Save');
    await getButton(page, 'Settings').waitFor();
    await visitState('menu-one-child');
  },

  async 'menu, report and editor'(page, visitState) {
    await openParentMenu(page, 'demo');
    await visitState('menu');
    await tapButtons(page, 'Progress report for Aisha');
    await visitState('report');
    await page.getByText('Earlier').scrollIntoViewIfNeeded();
    await visitState('report-history');
    await tapButtons(page, 'Back', 'Edit ޔޫސުފް');
    await visitState('editor');
    await tapButtons(page, 'Reset stars');
    await visitState('editor-reset-dialog');
    await tapButtons(page, 'Cancel', 'Delete child');
    await visitState('editor-delete-dialog');
  },

  async 'menu with a dozen children'(page, visitState) {
    await openParentMenu(page, 'crowd');
    await visitState('menu-dozen-children');
    await tapButtons(page, 'Progress report for Nuha');
    await visitState('report-empty');
  },

  async settings(page, visitState) {
    await openParentMenu(page);
    await tapButtons(page, 'Settings');
    await visitState('settings');
    await tapButtons(page, 'Delete all data');
    await visitState('settings-delete-dialog');
    await tapButtons(page, 'Cancel', 'About');
    await visitState('about');
    await tapButtons(page, 'Back');
    await page.evaluate('delete Storage.prototype.setItem');
    await page.getByRole('switch', {name: 'Music'}).first().click();
    await visitState('toast');
  },

  async 'add time'(page, visitState) {
    await page.goto('/?scenario=demo');
    await tapButtons(page, 'Zaan');
    await page.getByText('Time to rest').waitFor();
    await passGate(page);
    await visitState('add-time');
  },

  async recorder(page, visitState) {
    await openParentMenu(page);
    await tapButtons(page, 'Voice recordings');
    await page.getByRole('tab', {name: 'Sea life'}).click();
    await visitState('recorder-words');
    await page.getByRole('tab', {name: 'Letters'}).click();
    await visitState('recorder-letters');
    await tapButtons(page, 'Noonu, default', 'Record');
    await getButton(page, 'Open Settings').waitFor();
    await visitState('recorder-denied');
    await page.context().grantPermissions(['microphone']);
    await tapButtons(page, 'Record');
    await getButton(page, 'Stop').waitFor();
    await visitState('recorder-recording', {delayMs: 2000});
    await tapButtons(page, 'Stop', 'Back');
    await visitState('recorder-discard-dialog');
    await tapButtons(page, 'Not yet', 'Keep');
    await page.getByText('Saved', {exact: true}).waitFor();
    await visitState('recorder-saved');
    await tapButtons(page, 'Delete');
    await visitState('recorder-delete-dialog');
    await tapButtons(page, 'Cancel');
    await pauseClock(page);
    await tapButtons(page, 'Record');
    await getButton(page, 'Stop').press('Enter');
    await visitState('recorder-too-short');
  },

  async 'recorder at the end of a topic'(page, visitState) {
    await page.context().grantPermissions(['microphone']);
    await openParentMenu(page);
    await tapButtons(page, 'Voice recordings', 'Chaviyani, default');
    await tapButtons(page, 'Record', 'Stop', 'Keep', 'Next');
    await visitState('recorder-finish-partial');
    await page.getByRole('tab', {name: 'Shapes'}).click();
    await recordWholeTopic(page);
    await page.getByText(/are in your voice/).waitFor();
    await visitState('recorder-finish');
  },

  async 'start-up failure'(page, visitState) {
    await page.addInitScript('delete IDBObjectStore.prototype.put');
    await page.goto('/');
    await getButton(page, 'Retry').waitFor();
    await visitState('startup-failure');
  },
};
