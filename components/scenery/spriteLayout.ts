import {sum} from 'es-toolkit';
import type {Rect, Size} from '../../domain/geometry';
import type {SceneDefinition, Sprite} from './types';

/** A lower ground strip holds no sprites. */
export const MIN_GROUND_HEIGHT = 48;

/** Sprites stop growing with a strip that is too narrow to hold them. */
const MIN_STRIP_ASPECT_RATIO = 4.6;

// Multiples of the height of the ground strip.
const MASCOT_MARGIN = 0.4;
const MIN_SPRITE_GAP = 0.14;

const OPEN_SKY_SCALE = 1.5;
const SKY_ASPECT_RATIO = 1.8;

// The two gaps in the top bar, as fractions of its width.
const SKY_GAP_WIDTH = 0.09;
const SKY_CENTERS = [0.165, 0.835];

interface PlacedImage extends Rect {
  imageId: string;
}

function getSpriteWidth(sprite: Sprite, stripHeight: number): number {
  return sprite.aspectRatio * sprite.scale * stripHeight;
}

function selectFittingSprites(
  sprites: readonly Sprite[],
  availableWidth: number,
  stripHeight: number,
): Sprite[] {
  const selected: Sprite[] = [];
  let remainingWidth = availableWidth;
  for (const sprite of sprites) {
    const slotWidth =
      getSpriteWidth(sprite, stripHeight) + MIN_SPRITE_GAP * stripHeight;
    if (slotWidth <= remainingWidth) {
      selected.push(sprite);
      remainingWidth -= slotWidth;
    }
  }
  return selected;
}

/** Spreads the sprites that fit over the ground strip, right of the mascot. */
export function layOutGroundSprites(
  sprites: readonly Sprite[],
  screen: Size,
  groundHeight: number,
): PlacedImage[] {
  if (groundHeight < MIN_GROUND_HEIGHT) {
    return [];
  }
  const stripHeight = Math.min(
    groundHeight,
    screen.width / MIN_STRIP_ASPECT_RATIO,
  );
  const availableWidth =
    screen.width - groundHeight - MASCOT_MARGIN * stripHeight;
  const selected = selectFittingSprites(sprites, availableWidth, stripHeight);
  const widths = selected.map(sprite => getSpriteWidth(sprite, stripHeight));
  const gap = (availableWidth - sum(widths)) / selected.length;
  return selected.map((sprite, index) => ({
    imageId: sprite.imageId,
    x: screen.width - sum(widths.slice(0, index + 1)) - (index + 0.5) * gap,
    y: screen.height - (sprite.elevation + sprite.scale) * stripHeight,
    width: widths[index],
    height: sprite.scale * stripHeight,
  }));
}

export function layOutSkyImages(
  {skyImageIds = [], hasOpenSky}: SceneDefinition,
  topBar: Rect,
  isTablet: boolean,
): PlacedImage[] {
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
