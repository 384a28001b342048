import {useMemo} from 'react';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {splitRows} from '../../../domain/boardLayout';
import type {Rect, Size} from '../../../domain/geometry';

/** Divides the board between a page's content and its row of controls. */
export function usePageAreas(size: Size): [content: Rect, controls: Rect] {
  const {gap, targetSize} = useScreenMetrics();
  const rowHeight = targetSize * 1.35;
  return useMemo(
    () => splitRows({x: 0, y: 0, ...size}, 1 - rowHeight / size.height, gap),
    [gap, rowHeight, size],
  );
}
