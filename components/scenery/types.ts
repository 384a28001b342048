export interface Sprite {
  imageId: string;
  /** Width divided by height of the image. */
  aspectRatio: number;
}

interface ClusterSprite extends Sprite {
  /** Distance from the left edge of the cluster, in strip heights. */
  offset: number;
  /** Height as a fraction of the ground strip. */
  scale: number;
  /** Distance from the bottom of the screen as a fraction of the strip. */
  elevation: number;
}

/** Overlapping sprites that share one scale. */
export interface Cluster {
  /** From 0, beside the mascot, to 1, at the right edge of the screen. */
  position: number;
  /** From back to front. */
  sprites: readonly ClusterSprite[];
}

/**
 * A full-width shape filled from its top edge to the bottom of the screen.
 * A level is 0 at the bottom of the screen, 1 at the top of the ground strip
 * and 2 at the top of the screen.
 */
export interface Band {
  edge: 'flat' | 'ripple' | 'dune' | 'scallop';
  level: number;
  color: string;
  /** Level of a dune in the mascot's square, which must show water. */
  mascotLevel?: number;
  foamColor?: string;
}

export interface SceneDefinition {
  /** Gradient stops from top to bottom. */
  backgroundColors: readonly string[];
  lightRayOpacity?: number;
  starColor?: string;
  /** From back to front. */
  bands: readonly Band[];
  /** From right to left. A narrow screen omits the later clusters. */
  groundClusters: readonly Cluster[];
  /** Stands on the top edge of the ground strip, on a screen without a board. */
  horizonSprite?: Sprite;
  /** Pictures for the left and the right gap of the top bar. */
  skyImageIds?: readonly string[];
  /** The screen has no top bar, so sky pictures fit at every width. */
  hasOpenSky?: boolean;
}
