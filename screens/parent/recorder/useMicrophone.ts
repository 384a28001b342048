import {noop} from 'es-toolkit/function';
import {useRef} from 'react';
import {AppState} from 'react-native';
import {useParentAccess} from '../../../contexts/ParentAccessContext';
import {useServices} from '../../../contexts/ServicesContext';
import {useSound} from '../../../contexts/SoundContext';
import {
  startRecordingSession,
  type RecordingSession,
} from '../../../services/sound/recordingSession';

interface Microphone {
  /** Requests the permission until it is granted. Sessions never overlap. */
  startSession(onStart: () => void): RecordingSession;
  openSettings(): void;
}

function waitForForeground(): Promise<void> {
  if (AppState.currentState === 'active') {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export function useMicrophone(): Microphone {
  const {audio, microphonePermission} = useServices();
  const {keepUnlockedDuring} = useParentAccess();
  const sound = useSound();
  const isGrantedRef = useRef(false);
  const latestSessionRef = useRef<RecordingSession | null>(null);

  async function requestPermission(): Promise<boolean> {
    if (!isGrantedRef.current) {
      isGrantedRef.current = await keepUnlockedDuring(() =>
        microphonePermission.request(),
      );
      // The dialog's result can arrive before AppState returns to 'active'.
      await waitForForeground();
    }
    return isGrantedRef.current;
  }

  return {
    startSession(onStart) {
      const previousSession = latestSessionRef.current;
      latestSessionRef.current = startRecordingSession({
        audio,
        sound,
        onStart,
        async acquireMicrophone() {
          await previousSession?.result;
          return requestPermission();
        },
      });
      return latestSessionRef.current;
    },
    openSettings() {
      keepUnlockedDuring(() => microphonePermission.openSettings()).catch(noop);
    },
  };
}
