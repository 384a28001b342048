import type {ScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import type {Rect} from '../../../domain/geometry';

/** With more children, a phone needs the ground strip for their tiles. */
const MAX_CHILD_COUNT_WITH_GROUND = 4;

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
  childCount: number,
): PickerLayout {
  const isTitleRow = isLandscape && !isTablet;
  const logoHeight = Math.min(
    width * (isTablet ? 0.19 : 0.215),
    height * (isTitleRow ? 0.2 : 0.16),
  );
  const questionSize = isTablet ? 42 : 30;
  const questionHeight = childCount > 0 && !isTitleRow ? questionSize * 2.5 : 0;
  const hasGround =
    isTablet || (!isLandscape && childCount <= MAX_CHILD_COUNT_WITH_GROUND);
  const groundHeight = hasGround
    ? Math.round(height * (isTablet ? 0.17 : 0.12))
    : 0;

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
