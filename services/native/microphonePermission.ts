import {Platform} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type {MicrophonePermission} from '../types';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const microphonePermission: MicrophonePermission = {
  request: async () => (await request(PERMISSION)) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
