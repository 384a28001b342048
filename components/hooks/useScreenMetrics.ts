import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const TABLET_MIN_SIDE = 600;

export interface ScreenMetrics {
  width: number;
  height: number;
  insets: EdgeInsets;
  isTablet: boolean;
  isLandscape: boolean;
  /** Minimum side of a control for a child. */
  targetSize: number;
  /** Space between controls, and between a control and the safe area. */
  gap: number;
}

export function useScreenMetrics(): ScreenMetrics {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return useMemo(() => {
    const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
    return {
      width,
      height,
      insets,
      isTablet,
      isLandscape: width > height,
      targetSize: isTablet ? 68 : 48,
      gap: isTablet ? 20 : 10,
    };
  }, [width, height, insets]);
}
