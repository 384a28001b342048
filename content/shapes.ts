/** SVG path data in a 0-100 box for each shape word, keyed by word id. */
export const SHAPE_PATHS: Readonly<Record<string, string>> = {
  circle: 'M8 50A42 42 0 1 1 92 50A42 42 0 1 1 8 50Z',
  triangle: 'M50 11L94 87H6Z',
  square: 'M12 12H88V88H12Z',
  rectangle: 'M5 26H95V74H5Z',
  oval: 'M5 50A45 28 0 1 1 95 50A45 28 0 1 1 5 50Z',
  rhombus: 'M50 5L81 50L50 95L19 50Z',
  'star-shape':
    'M50 8L61.8 37.8L93.7 39.8L69 60.2L77 91.2L50 74L23 91.2L31 60.2L6.3 39.8L38.2 37.8Z',
  heart:
    'M50 90C34 76 6 59 6 35C6 21 16 12 28 12C38 12 46 18 50 28C54 18 62 12 72 12C84 12 94 21 94 35C94 59 66 76 50 90Z',
};
