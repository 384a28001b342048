import type {StickerId} from '../../../content/stickers';
import type {Point, Rect, Size} from '../../../domain/geometry';

/** A composition in its own units, scaled uniformly to fit the screen. */
export interface IslandStage extends Size {
  horizonY: number;
  /** Where the surface of the lagoon ends and the underwater view starts. */
  waterlineY: number;
  seabedY: number;
  /** Side of the square that is free around the center of every sticker. */
  minTargetSize: number;
  /** From back to front. Sprites beyond the stage fill wider and taller screens. */
  sprites: readonly (Rect & {imageId: string})[];
  /** The center and the side of each sticker's picture. */
  stickers: Record<StickerId, Point & {size: number}>;
}

// Prettier would split each sprite row over seven lines.
// prettier-ignore
export const LANDSCAPE_STAGE: IslandStage = {
  width: 1000,
  height: 500,
  horizonY: 185,
  waterlineY: 358,
  seabedY: 490,
  minTargetSize: 83,
  sprites: [
    {imageId: 'art-cloud', x: -190, y: 30, width: 144, height: 80},
    {imageId: 'art-cloud', x: 425, y: -4, width: 108, height: 60},
    {imageId: 'art-cloud', x: 690, y: 6, width: 153, height: 85},
    {imageId: 'art-cloud', x: 88, y: 52, width: 72, height: 40},
    {imageId: 'art-cloud', x: 1040, y: 60, width: 126, height: 70},
    {imageId: 'art-gulls', x: 785, y: 100, width: 81, height: 45},
    {imageId: 'art-island', x: -215, y: 153, width: 190, height: 38},
    {imageId: 'art-island', x: 835, y: 158, width: 160, height: 32},
    {imageId: 'art-sticker-island-wide', x: 120, y: 70, width: 780, height: 286},
    {imageId: 'art-fish-school', x: 20, y: 372, width: 90, height: 45},
    {imageId: 'art-fish-school', x: 410, y: 372, width: 80, height: 40},
    {imageId: 'art-reef', x: -170, y: 380, width: 285, height: 152},
    {imageId: 'art-reef', x: 785, y: 388, width: 270, height: 144},
    {imageId: 'art-coral-garden', x: 195, y: 445, width: 114, height: 76},
    {imageId: 'art-seagrass', x: 425, y: 455, width: 60, height: 60},
    {imageId: 'art-seagrass', x: 680, y: 445, width: 72, height: 72},
    {imageId: 'art-coral-garden', x: 1070, y: 440, width: 120, height: 80},
  ],
  stickers: {
    moon: {x: 50, y: 44, size: 66},
    rain: {x: 205, y: 46, size: 98},
    kite: {x: 345, y: 52, size: 80},
    aeroplane: {x: 605, y: 44, size: 86},
    sun: {x: 925, y: 60, size: 128},
    rainbow: {x: 84, y: 152, size: 160},
    butterfly: {x: 722, y: 122, size: 42},
    'coconut-palm': {x: 245, y: 172, size: 156},
    house: {x: 365, y: 194, size: 102},
    mosque: {x: 490, y: 158, size: 152},
    flag: {x: 598, y: 190, size: 72},
    swing: {x: 685, y: 211, size: 76},
    crow: {x: 830, y: 236, size: 44},
    turtle: {x: 275, y: 286, size: 62},
    drum: {x: 395, y: 278, size: 52},
    'young-coconut': {x: 520, y: 278, size: 40},
    'hermit-crab': {x: 635, y: 295, size: 38},
    dolphin: {x: 72, y: 282, size: 96},
    dhoni: {x: 940, y: 272, size: 130},
    coral: {x: 145, y: 456, size: 96},
    fish: {x: 240, y: 404, size: 60},
    ray: {x: 370, y: 428, size: 106},
    'whale-shark': {x: 575, y: 430, size: 172},
    tuna: {x: 762, y: 410, size: 94},
  },
};

// Prettier would split each sprite row over seven lines.
// prettier-ignore
export const PORTRAIT_STAGE: IslandStage = {
  width: 600,
  height: 920,
  horizonY: 270,
  waterlineY: 652,
  seabedY: 892,
  minTargetSize: 96,
  sprites: [
    {imageId: 'art-cloud', x: 130, y: -90, width: 144, height: 80},
    {imageId: 'art-cloud', x: 490, y: 130, width: 162, height: 90},
    {imageId: 'art-cloud', x: -50, y: 92, width: 135, height: 75},
    {imageId: 'art-cloud', x: 365, y: 0, width: 99, height: 55},
    {imageId: 'art-gulls', x: 240, y: 130, width: 99, height: 55},
    {imageId: 'art-island', x: -70, y: 248, width: 130, height: 26},
    {imageId: 'art-sticker-island-tall', x: -10, y: 180, width: 630, height: 440},
    {imageId: 'art-fish-school', x: 120, y: 668, width: 90, height: 45},
    {imageId: 'art-fish-school', x: 545, y: 738, width: 100, height: 50},
    {imageId: 'art-reef', x: -150, y: 786, width: 270, height: 144},
    {imageId: 'art-reef', x: 455, y: 792, width: 270, height: 144},
    {imageId: 'art-seagrass', x: 205, y: 845, width: 70, height: 70},
    {imageId: 'art-coral-garden', x: 262, y: 850, width: 120, height: 80},
    {imageId: 'art-starfish', x: 400, y: 965, width: 44, height: 44},
    {imageId: 'art-seagrass', x: 500, y: 950, width: 100, height: 100},
    {imageId: 'art-coral-garden', x: 20, y: 945, width: 165, height: 110},
  ],
  stickers: {
    moon: {x: 58, y: 50, size: 72},
    rain: {x: 175, y: 98, size: 110},
    aeroplane: {x: 310, y: 54, size: 94},
    sun: {x: 522, y: 68, size: 138},
    kite: {x: 412, y: 156, size: 88},
    rainbow: {x: 68, y: 214, size: 164},
    butterfly: {x: 56, y: 336, size: 48},
    house: {x: 165, y: 338, size: 110},
    mosque: {x: 300, y: 298, size: 166},
    flag: {x: 416, y: 336, size: 78},
    'coconut-palm': {x: 531, y: 328, size: 166},
    turtle: {x: 82, y: 478, size: 68},
    swing: {x: 184, y: 440, size: 88},
    drum: {x: 304, y: 438, size: 58},
    'young-coconut': {x: 410, y: 447, size: 46},
    'hermit-crab': {x: 268, y: 537, size: 44},
    crow: {x: 424, y: 556, size: 50},
    dolphin: {x: 88, y: 592, size: 100},
    dhoni: {x: 530, y: 566, size: 138},
    fish: {x: 88, y: 722, size: 68},
    'whale-shark': {x: 280, y: 752, size: 216},
    tuna: {x: 495, y: 718, size: 108},
    ray: {x: 432, y: 820, size: 112},
    coral: {x: 145, y: 868, size: 104},
  },
};
