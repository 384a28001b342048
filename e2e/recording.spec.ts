import {expect, test} from '@playwright/test';
import {TABLETS} from '../test/screenSizes';
import {getButton, tapButtons, openGame} from './childActions';
import {addChild, passGate} from './parentActions';

/** Runs in the page. Logs each audio element that plays to its end. */
function installPlaybackLog() {
  window.endedPlaybacks = [];
  const {play} = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    const logPlayback = () =>
      window.endedPlaybacks.push({
        url: this.src,
        durationSec: this.currentTime,
      });
    this.addEventListener('ended', logPlayback, {capture: true});
    return play.call(this);
  };
}

async function waitForPlayback(page, urlPart) {
  const playback = await page.waitForFunction(
    part => window.endedPlaybacks.find(({url}) => url.includes(part)),
    urlPart,
  );
  return playback.jsonValue();
}

async function openRecorder(page) {
  await passGate(page);
  await tapButtons(page, 'Voice recordings');
}

/** Records the selected item until the 5 s limit, and keeps it. */
async function recordAndKeep(page) {
  await tapButtons(page, 'Record');
  await tapButtons(page, 'Keep');
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
}

test.beforeEach(async ({page}) => {
  await page.addInitScript(installPlaybackLog);
  await page.goto('/');
});

test.describe('with the microphone permission', () => {
  test.use({permissions: ['microphone']});

  test('a kept recording plays in Learn the letters after a reload', async ({
    page,
  }) => {
    await addChild(page, 'Aisha');
    await openRecorder(page);
    await recordAndKeep(page);

    await page.reload();
    await tapButtons(page, 'Aisha');
    await openGame(page, 'learn-letters');
    await tapButtons(page, 'haa');

    const playback = await waitForPlayback(page, 'blob:');
    expect(playback.durationSec).toBeGreaterThan(4);
  });

  test('the bundled clip plays after Delete', async ({page}) => {
    await openRecorder(page);
    await recordAndKeep(page);

    await tapButtons(page, 'Delete');
    await getButton(page.getByRole('dialog'), 'Delete').tap();
    await getButton(page, 'Haa, default').waitFor();
    await tapButtons(page, 'Play');

    const playback = await waitForPlayback(page, 'letter-haa');
    expect(playback.durationSec).toBeGreaterThan(0.2);
  });
});

test('Record without the permission offers the system settings', async ({
  page,
}) => {
  await openRecorder(page);

  await tapButtons(page, 'Record');

  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('all 24 letters are in view on a landscape tablet', async ({page}) => {
  const session = await page.context().newCDPSession(page);
  const {insets} = TABLETS[0];
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});

  await openRecorder(page);

  await expect(getButton(page, 'Chaviyani, default')).toBeInViewport({
    ratio: 0.99,
  });
});

for (const viewport of [
  {width: 320, height: 568},
  {width: 568, height: 320},
]) {
  test(`the controls are in view at ${viewport.width} x ${viewport.height}`, async ({
    page,
  }) => {
    await openRecorder(page);
    await page.setViewportSize(viewport);

    await tapButtons(page, 'Chaviyani, default');

    for (const name of ['Close', 'Play', 'Record', 'Delete', 'Keep', 'Next']) {
      await expect(getButton(page, name)).toBeInViewport({ratio: 0.99});
    }
  });
}
