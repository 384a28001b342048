import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useStableCallback} from './useStableCallback';

/** Replaces the Android back action with onBack while the caller is mounted. */
export function useBackHandler(onBack: () => void): void {
  const handleBack = useStableCallback(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBack,
    );
    return () => subscription.remove();
  }, [handleBack]);
}
