import {getAreaBelowHeader} from '../../../components/Header';
import type {ScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {STICKERS, type Sticker} from '../../../content/stickers';
import {centerRect, getSquareAround, type Rect} from '../../../domain/geometry';
import {
  LANDSCAPE_STAGE,
  PORTRAIT_STAGE,
  type IslandStage,
} from './islandStages';

/** The corners of a picture are transparent, so its target can be smaller. */
const TARGET_TO_PICTURE_RATIO = 0.8;

export interface StickerSlot {
  sticker: Sticker;
  /** The tap target, which has the same center as the picture. */
  target: Rect;
  pictureSize: number;
}

export interface IslandLayout {
  stage: IslandStage;
  /** Points per stage unit. */
  scale: number;
  /** The stage in screen coordinates. */
  bounds: Rect;
  slots: StickerSlot[];
}

export function getIslandLayout(metrics: ScreenMetrics): IslandLayout {
  const area = getAreaBelowHeader(metrics);
  const stage = metrics.isLandscape ? LANDSCAPE_STAGE : PORTRAIT_STAGE;
  const scale = Math.min(area.width / stage.width, area.height / stage.height);
  const bounds = centerRect(
    {width: stage.width * scale, height: stage.height * scale},
    area,
  );

  const slots = STICKERS.map(sticker => {
    const {x, y, size} = stage.stickers[sticker.id];
    const pictureSize = size * scale;
    const side = Math.max(
      metrics.targetSize,
      stage.minTargetSize * scale,
      pictureSize * TARGET_TO_PICTURE_RATIO,
    );
    const center = {x: bounds.x + x * scale, y: bounds.y + y * scale};
    return {sticker, target: getSquareAround(center, side), pictureSize};
  });
  return {stage, scale, bounds, slots};
}
