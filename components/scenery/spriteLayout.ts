import {sum} from 'es-toolkit';
import type {Rect, Size} from '../../domain/geometry';
import type {Sprite} from './types';

/** A lower ground strip holds no sprites. */
export const MIN_GROUND_HEIGHT = 48;

// Multiples of the height of the ground strip.
const MASCOT_CLEARANCE = 1.4;
const MIN_SPRITE_GAP = 0.14;

/** On a narrower screen the controls fill the top bar. */
const MIN_SKY_WIDTH = 700;
const SKY_ASPECT_RATIO = 1.8;
/** Centers of the two gaps in the top bar, as fractions of its width. */
const SKY_CENTERS = [0.185, 0.815];

export interface PlacedImage extends Rect {
  imageId: string;
}

function getSpriteWidth(sprite: Sprite, groundHeight: number): number {
  return sprite.aspectRatio * sprite.scale * groundHeight;
}

function selectFittingSprites(
  sprites: readonly Sprite[],
  availableWidth: number,
  groundHeight: number,
): Sprite[] {
  const selected: Sprite[] = [];
  let remainingWidth = availableWidth;
  for (const sprite of sprites) {
    const slotWidth =
      getSpriteWidth(sprite, groundHeight) + MIN_SPRITE_GAP * groundHeight;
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
  const availableWidth = screen.width - MASCOT_CLEARANCE * groundHeight;
  const selected = selectFittingSprites(sprites, availableWidth, groundHeight);
  const widths = selected.map(sprite => getSpriteWidth(sprite, groundHeight));
  const gap = (availableWidth - sum(widths)) / selected.length;
  return selected.map((sprite, index) => ({
    imageId: sprite.imageId,
    x: screen.width - sum(widths.slice(0, index + 1)) - (index + 0.5) * gap,
    y: screen.height - (sprite.elevation + sprite.scale) * groundHeight,
    width: widths[index],
    height: sprite.scale * groundHeight,
  }));
}

export function layOutSkyImages(
  imageIds: readonly string[],
  topBar: Rect,
): PlacedImage[] {
  if (topBar.width < MIN_SKY_WIDTH) {
    return [];
  }
  const width = topBar.height * SKY_ASPECT_RATIO;
  return imageIds.map((imageId, index) => ({
    imageId,
    x: topBar.x + SKY_CENTERS[index] * topBar.width - width / 2,
    y: topBar.y,
    width,
    height: topBar.height,
  }));
}
