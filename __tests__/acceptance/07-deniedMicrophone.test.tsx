import {screen} from '@testing-library/react-native';
import {pressButton} from '../../test/device';
import {renderRecorder} from '../../test/recorderActions';

describe('7. Denied microphone', () => {
  let audio;
  let microphonePermission;

  beforeEach(async () => {
    ({audio, microphonePermission} = await renderRecorder());
    microphonePermission.isGranted = false;
    await pressButton('Record');
  });

  test('shows the explanation', () => {
    expect(screen.getByText(/Allow it in Settings/)).toBeOnTheScreen();
  });

  test('shows a button that opens the system settings', async () => {
    await pressButton('Open Settings');

    expect(microphonePermission.openSettingsCount).toBe(1);
  });

  test('does not start the recorder', () => {
    expect(audio.isRecording).toBe(false);
  });

  test('still plays the default audio', async () => {
    await pressButton('Play');

    expect(audio.getPlayedClipIds()).toEqual(['letter-haa']);
  });

  test('records once the permission is granted', async () => {
    microphonePermission.isGranted = true;

    await pressButton('Record');

    expect(audio.isRecording).toBe(true);
  });
});
