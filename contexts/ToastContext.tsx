import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useForegroundTimeout} from '../components/hooks/useForegroundTimeout';
import {Toast} from '../components/Toast';
import {useRequiredContext} from './useRequiredContext';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<{message: string} | null>(null);
  useForegroundTimeout(() => setToast(null), toast && TOAST_DURATION_MS, toast);

  const showToast = useCallback((message: string) => {
    setToast({message});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
