const TABLET_INSETS = {top: 24, right: 0, bottom: 20, left: 0};

export const PHONES = [
  {width: 844, height: 390, insets: {top: 0, right: 47, bottom: 21, left: 47}},
  {width: 320, height: 568, insets: {top: 20, right: 0, bottom: 0, left: 0}},
  {width: 390, height: 844, insets: {top: 47, right: 0, bottom: 34, left: 0}},
];

export const TABLETS = [
  {width: 820, height: 1180, insets: TABLET_INSETS},
  {width: 1180, height: 820, insets: TABLET_INSETS},
];

export const DEVICES = [...PHONES, ...TABLETS];
