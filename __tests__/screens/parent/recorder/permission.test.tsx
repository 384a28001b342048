import {screen} from '@testing-library/react-native';
import {delay} from 'es-toolkit/promise';
import {advanceTime, pressButton, setAppState} from '../../../../test/device';
import {recordDraft, renderRecorder} from '../../../../test/recorderActions';

const DIALOG_DURATION_MS = 8000;

/** Presses Record; the system dialog grants the permission after DIALOG_DURATION_MS. */
async function renderPermissionDialog() {
  const services = await renderRecorder();
  services.microphonePermission.request = () =>
    delay(DIALOG_DURATION_MS).then(() => true);
  await pressButton('Record');
  return services;
}

test('does not request the permission before Record', async () => {
  const {microphonePermission} = await renderRecorder();

  await pressButton('Play');

  expect(microphonePermission.requestCount).toBe(0);
});

test('requests the permission only on the first Record', async () => {
  const {microphonePermission} = await renderRecorder();

  await recordDraft();
  await pressButton('Keep');
  await pressButton('Raa, default');
  await recordDraft();

  expect(microphonePermission.requestCount).toBe(1);
});

test.each(['background', 'inactive'])(
  'records after a permission dialog that sets AppState to %s',
  async appState => {
    const {audio} = await renderPermissionDialog();
    await setAppState(appState);
    await advanceTime(DIALOG_DURATION_MS);

    await setAppState('active');

    expect(audio.isRecording).toBe(true);
  },
);

test('does not record for an item that was deselected during the request', async () => {
  const {audio} = await renderPermissionDialog();
  const record = jest.spyOn(audio, 'record');

  await pressButton('Raa, default');
  await advanceTime(DIALOG_DURATION_MS);

  expect(record).not.toHaveBeenCalled();
});

test('a rejected request shows "Could not record"', async () => {
  const {microphonePermission} = await renderRecorder();
  jest
    .spyOn(microphonePermission, 'request')
    .mockRejectedValue(new Error('No activity'));

  await pressButton('Record');

  expect(screen.getByText('Could not record')).toBeOnTheScreen();
});

test('the recorder is still open on return from the system settings', async () => {
  const {microphonePermission} = await renderRecorder();
  microphonePermission.isGranted = false;
  await pressButton('Record');
  await advanceTime(3000);

  await pressButton('Open Settings');
  await setAppState('background');
  await setAppState('active');

  expect(screen.getByRole('button', {name: 'Record'})).toBeOnTheScreen();
});
