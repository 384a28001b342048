import {getButton, tapButtons, openHome} from '../childActions';
import {addChild} from '../parentActions';

export const CHILD_TOURS = {
  async launch(page, visitState) {
    // The first database write never completes, so the app stays on this screen.
    await page.addInitScript(
      "Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {set() {}})",
    );
    await page.goto('/');
    await page.getByRole('heading').waitFor();
    await visitState('launch');
  },

  async 'fresh install'(page, visitState) {
    await page.goto('/');
    await getButton(page, 'Add a child').waitFor();
    await visitState('picker-empty');
    await addChild(page, 'Aisha');
    await visitState('picker-one-child');
    await tapButtons(page, 'Aisha');
    await visitState('home-first-visit');
    await tapButtons(page, /^Stickers/);
    await visitState('stickers-empty');
    await tapButtons(page, 'Back', "Let's count");
    await visitState('count-first-visit');
  },

  async 'three children'(page, visitState) {
    await openHome(page, 'demo', 'ޔޫސުފް');
    await visitState('home');
    await tapButtons(page, 'Back');
    await visitState('picker');
    await tapButtons(page, 'Zaan');
    await page.getByText('Time to rest').waitFor();
    await visitState('time-to-rest');
  },

  async 'a dozen children'(page, visitState) {
    await openHome(page, 'crowd', 'Mohamed Abdul Waahid');
    await visitState('home-long-name');
    await getButton(page, 'Colours').hover();
    await page.mouse.down();
    await visitState('home-pressed');
    await page.mouse.move(0, 0);
    await page.mouse.up();
    await tapButtons(page, 'Back');
    await visitState('picker-dozen-children');
    await tapButtons(page, 'Aisha');
    await tapButtons(page, /^Stickers/);
    await tapButtons(page, 'turtle');
    await visitState('stickers');
  },

  async 'last minute'(page, visitState) {
    await openHome(page, 'crowd', 'Maryam');
    await visitState('last-minute');
  },

  async 'render error'(page, visitState) {
    await openHome(page);
    // A round reads its start time while it renders.
    await page.evaluate('delete Date.prototype.toISOString');
    await tapButtons(page, 'Shapes');
    await visitState('render-error');
  },
};
