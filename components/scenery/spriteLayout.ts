import type {Rect, Size} from '../../domain/geometry';
import type {Cluster, SceneDefinition} from './types';

/** A ground strip below this height has no sprites. */
export const MIN_GROUND_HEIGHT = 48;

/** Sprites stop growing with a strip that is too narrow to hold them. */
const MIN_STRIP_ASPECT_RATIO = 4.6;

// Multiples of the height of the ground strip.
const MASCOT_MARGIN = 0.4;
const MIN_CLUSTER_GAP = 0.2;

/** Fraction of the horizon sprite that is above the horizon. */
const HORIZON_SPRITE_RISE = 0.86;

const OPEN_SKY_SCALE = 1.5;
const SKY_ASPECT_RATIO = 1.8;

// The two gaps in the top bar, as fractions of its width.
const SKY_GAP_WIDTH = 0.09;
const SKY_CENTERS = [0.165, 0.835];

interface PositionedImage extends Rect {
  imageId: string;
}

function getClusterWidth({sprites}: Cluster, stripHeight: number): number {
  const rightEdges = sprites.map(
    sprite => sprite.offset + sprite.aspectRatio * sprite.scale,
  );
  return Math.max(...rightEdges) * stripHeight;
}

/**
 * Positions the clusters that fit in the ground strip, right of the mascot. A
 * cluster that is wider than the strip continues past the right screen edge.
 */
export function layoutGroundSprites(
  clusters: readonly Cluster[],
  screen: Size,
  groundHeight: number,
): PositionedImage[] {
  if (groundHeight < MIN_GROUND_HEIGHT) {
    return [];
  }
  const stripHeight = Math.min(
    groundHeight,
    screen.width / MIN_STRIP_ASPECT_RATIO,
  );
  const startX = groundHeight + MASCOT_MARGIN * stripHeight;
  const images: PositionedImage[] = [];
  let maxRightX = Infinity;
  for (const cluster of clusters) {
    const width = getClusterWidth(cluster, stripHeight);
    const freeWidth = Math.max(0, screen.width - startX - width);
    const x = startX + cluster.position * freeWidth;
    if (x + width > maxRightX) {
      break;
    }
    images.push(
      ...cluster.sprites.map(sprite => ({
        imageId: sprite.imageId,
        x: x + sprite.offset * stripHeight,
        y: screen.height - (sprite.elevation + sprite.scale) * stripHeight,
        width: sprite.aspectRatio * sprite.scale * stripHeight,
        height: sprite.scale * stripHeight,
      })),
    );
    maxRightX = x - MIN_CLUSTER_GAP * stripHeight;
  }
  return images;
}

export function layoutHorizonSprites(
  {horizonSprite}: SceneDefinition,
  screen: Size,
  groundHeight: number,
): PositionedImage[] {
  if (!horizonSprite) {
    return [];
  }
  const width = Math.min(screen.width * 0.42, groundHeight * 0.9);
  const height = width / horizonSprite.aspectRatio;
  const y = screen.height - groundHeight - height * HORIZON_SPRITE_RISE;
  return [
    {imageId: horizonSprite.imageId, x: screen.width - width, y, width, height},
  ];
}

export function layoutSkyImages(
  {skyImageIds = [], hasOpenSky}: SceneDefinition,
  topBar: Rect,
  isTablet: boolean,
): PositionedImage[] {
  // On a phone, the controls or the board fill the top bar.
  if (!hasOpenSky && !isTablet) {
    return [];
  }
  const height = hasOpenSky
    ? topBar.height * OPEN_SKY_SCALE
    : Math.min(
        topBar.height,
        (topBar.width * SKY_GAP_WIDTH) / SKY_ASPECT_RATIO,
      );
  const width = height * SKY_ASPECT_RATIO;
  return skyImageIds.map((imageId, index) => ({
    imageId,
    x: topBar.x + SKY_CENTERS[index] * topBar.width - width / 2,
    y: topBar.y,
    width,
    height,
  }));
}
