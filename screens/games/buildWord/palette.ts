/** Artwork colours of the dhoni and the jetty. */
export const PALETTE = {
  darkWood: '#7A4A28',
  woodShade: '#96501F',
  wood: '#B9692F',
  lightWood: '#D98E4E',
  rope: '#C9A67F',
  sail: '#FFFBF0',
  sailShade: '#FBE5B8',
  emptySlot: '#BDEAF3',
  wake: '#4DBBD9',
} as const;
