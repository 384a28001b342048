import type {MicrophonePermission} from '../services/types';

export const browserMicrophonePermission: MicrophonePermission = {
  async request() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({audio: true});
      stream.getTracks().forEach(track => track.stop());
      return true;
    } catch {
      return false;
    }
  },
  async openSettings() {
    console.info(
      'A page cannot open the browser settings. Allow the microphone in the site settings, from the icon at the start of the address bar.',
    );
  },
};
