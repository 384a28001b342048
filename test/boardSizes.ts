export const PHONE_SPACING = {gap: 10, targetSize: 48};
export const TABLET_SPACING = {gap: 20, targetSize: 68};

/** The board size and spacing that a game receives on each kind of device. */
export const BOARDS = [
  {name: 'small phone', size: {width: 300, height: 492}, ...PHONE_SPACING},
  {
    name: 'small landscape phone',
    size: {width: 442, height: 268},
    ...PHONE_SPACING,
  },
  {name: 'phone', size: {width: 370, height: 670}, ...PHONE_SPACING},
  {name: 'landscape phone', size: {width: 718, height: 338}, ...PHONE_SPACING},
  {name: 'portrait tablet', size: {width: 780, height: 928}, ...TABLET_SPACING},
  {
    name: 'landscape tablet',
    size: {width: 1140, height: 613},
    ...TABLET_SPACING,
  },
];
