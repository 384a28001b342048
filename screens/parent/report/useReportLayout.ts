import {useWindowDimensions} from 'react-native';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';

// Both widths are at a font scale of 1.
const MIN_COLUMN_WIDTH = 350;
const WIDE_COLUMN_WIDTH = 560;

interface ReportLayout {
  hasTwoColumns: boolean;
  /** Includes the column's share of the page margins. */
  columnWidth: number;
  /** True when a panel has room for two text items side by side. */
  isColumnWide: boolean;
}

export function useReportLayout(): ReportLayout {
  const {width, insets} = useScreenMetrics();
  const textScale = Math.max(1, useWindowDimensions().fontScale);
  const pageWidth = width - insets.left - insets.right;
  const hasTwoColumns = pageWidth >= 2 * MIN_COLUMN_WIDTH * textScale;
  const columnWidth = hasTwoColumns ? pageWidth / 2 : pageWidth;
  return {
    hasTwoColumns,
    columnWidth,
    isColumnWide: columnWidth >= WIDE_COLUMN_WIDTH * textScale,
  };
}
