import '../../../test/nativeDoubles/installNativeDoubles';
import {Platform} from 'react-native';
import {openSettings, request} from 'react-native-permissions';
import {microphonePermission} from '../../../services/native/microphonePermission';

test('requests the microphone permission of the platform', async () => {
  await microphonePermission.request();

  expect(request).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'ios.permission.MICROPHONE',
      android: 'android.permission.RECORD_AUDIO',
    }),
  );
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('maps the status %s to %s', async (status, expected) => {
  request.mockResolvedValueOnce(status);

  expect(await microphonePermission.request()).toBe(expected);
});

test("opens the app's page in the system settings", async () => {
  await microphonePermission.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
