import type {ScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import type {Rect} from '../../../domain/geometry';

interface PickerLayout {
  /** Holds the logo and the question. */
  titleArea: Rect;
  /** True on a landscape phone, where the question stands beside the logo. */
  isTitleRow: boolean;
  logoHeight: number;
  questionSize: number;
  contentArea: Rect;
  groundHeight: number;
}

export function getPickerLayout(
  {width, height, insets, isTablet, isLandscape, gap}: ScreenMetrics,
  hasQuestion: boolean,
): PickerLayout {
  const isTitleRow = isLandscape && !isTablet;
  const logoHeight = Math.min(
    width * 0.225,
    height * (isTitleRow ? 0.2 : 0.18),
  );
  const questionSize = isTablet ? 42 : 30;
  const questionHeight = hasQuestion && !isTitleRow ? questionSize * 2.1 : 0;
  const groundHeight = isTitleRow
    ? 0
    : Math.round(height * (isTablet ? 0.18 : 0.14));

  const titleArea = {
    x: insets.left,
    y: insets.top + gap * (isLandscape ? 1 : 2),
    width: width - insets.left - insets.right,
    height: logoHeight + questionHeight,
  };
  const contentTop = titleArea.y + titleArea.height + gap / 2;
  const contentArea = {
    ...titleArea,
    y: contentTop,
    height: height - contentTop - Math.max(groundHeight, insets.bottom),
  };
  return {
    titleArea,
    isTitleRow,
    logoHeight,
    questionSize,
    contentArea,
    groundHeight,
  };
}
