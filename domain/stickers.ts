import {STICKERS, type Sticker} from '../content/stickers';

export function isUnlocked(sticker: Sticker, starCount: number): boolean {
  return starCount >= sticker.requiredStars;
}

export function findNextSticker(starCount: number): Sticker | undefined {
  return STICKERS.find(sticker => !isUnlocked(sticker, starCount));
}

/** Returns the sticker that the rise from previousStarCount to starCount unlocked. */
export function findNewSticker(
  previousStarCount: number,
  starCount: number,
): Sticker | undefined {
  const sticker = findNextSticker(previousStarCount);
  return sticker && isUnlocked(sticker, starCount) ? sticker : undefined;
}

/** Returns the fraction earned of the stars between the previous sticker and sticker. */
export function getUnlockProgress(sticker: Sticker, starCount: number): number {
  const startCount =
    STICKERS[STICKERS.indexOf(sticker) - 1]?.requiredStars ?? 0;
  return (starCount - startCount) / (sticker.requiredStars - startCount);
}
