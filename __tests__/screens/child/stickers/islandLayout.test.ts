import {IMAGES} from '../../../../assets/images';
import {STICKERS} from '../../../../content/stickers';
import {getIslandLayout} from '../../../../screens/child/stickers/getIslandLayout';
import {
  LANDSCAPE_STAGE,
  PORTRAIT_STAGE,
} from '../../../../screens/child/stickers/islandStages';
import {PHONE_SPACING, TABLET_SPACING} from '../../../../test/boardSizes';
import {listOverlappingRects} from '../../../../test/layoutChecks';
import {PHONES, TABLETS} from '../../../../test/screenSizes';

describe.each([
  ...PHONES.map(phone => ({...phone, ...PHONE_SPACING, isTablet: false})),
  ...TABLETS.map(tablet => ({...tablet, ...TABLET_SPACING, isTablet: true})),
])('$width x $height', device => {
  const {width, height, insets} = device;
  const {slots} = getIslandLayout({...device, isLandscape: width > height});

  test('tap targets do not overlap', () => {
    expect(listOverlappingRects(slots.map(slot => slot.target))).toEqual([]);
  });

  test('tap targets are inside the safe area', () => {
    const outsideSlots = slots.filter(
      ({target}) =>
        target.x < insets.left ||
        target.y < insets.top ||
        target.x + target.width > width - insets.right ||
        target.y + target.height > height - insets.bottom,
    );

    expect(outsideSlots).toEqual([]);
  });
});

test('every picture of the island is bundled', () => {
  const pictures = [
    ...STICKERS,
    ...LANDSCAPE_STAGE.sprites,
    ...PORTRAIT_STAGE.sprites,
  ];

  expect(pictures.filter(({imageId}) => !(imageId in IMAGES))).toEqual([]);
});
