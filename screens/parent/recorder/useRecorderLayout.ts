import {useWindowDimensions} from 'react-native';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';

const SIDE_BY_SIDE_MIN_SIZE = {width: 700, height: 696};
/** At a font scale of 1. */
const TIPS_MIN_HEIGHT = 960;

interface RecorderLayout {
  /** When false, the recorder opens in a dialog over the list. */
  isSideBySide: boolean;
  isPromptBesideControls: boolean;
  areTipsVisible: boolean;
}

export function useRecorderLayout(): RecorderLayout {
  const {width, height, insets, isLandscape} = useScreenMetrics();
  const {fontScale} = useWindowDimensions();
  const safeHeight = height - insets.top - insets.bottom;
  const isSideBySide =
    width >= SIDE_BY_SIDE_MIN_SIZE.width &&
    safeHeight >= SIDE_BY_SIDE_MIN_SIZE.height;

  return {
    isSideBySide,
    isPromptBesideControls: isLandscape && !isSideBySide,
    areTipsVisible: safeHeight >= TIPS_MIN_HEIGHT * fontScale,
  };
}
