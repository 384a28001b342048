import {useWindowDimensions} from 'react-native';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';

const SIDE_BY_SIDE_MIN_SIZE = {width: 700, height: 696};
/** Safe-area heights at which the large prompt leaves the controls in view. */
const LARGE_PROMPT_MIN_HEIGHT = {sideBySide: 820, dialog: 640};

interface RecorderLayout {
  /** When false, the recorder opens in a dialog over the list. */
  isSideBySide: boolean;
  isPromptCompact: boolean;
  isPromptBesideControls: boolean;
}

export function useRecorderLayout(): RecorderLayout {
  const {width, height, insets, isLandscape} = useScreenMetrics();
  const {fontScale} = useWindowDimensions();
  const safeHeight = height - insets.top - insets.bottom;
  const isSideBySide =
    width >= SIDE_BY_SIDE_MIN_SIZE.width &&
    safeHeight >= SIDE_BY_SIDE_MIN_SIZE.height;
  const largePromptMinHeight =
    LARGE_PROMPT_MIN_HEIGHT[isSideBySide ? 'sideBySide' : 'dialog'];

  return {
    isSideBySide,
    isPromptCompact: safeHeight < largePromptMinHeight * Math.max(1, fontScale),
    isPromptBesideControls: isLandscape && !isSideBySide,
  };
}
