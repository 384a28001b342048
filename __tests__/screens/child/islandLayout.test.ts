import {IMAGES} from '../../../assets/images';
import {STICKERS} from '../../../content/stickers';
import {PHONES, TABLETS} from '../../../e2e/tours/devices';
import {getIslandLayout} from '../../../screens/child/stickers/getIslandLayout';
import {
  LANDSCAPE_STAGE,
  PORTRAIT_STAGE,
} from '../../../screens/child/stickers/islandStages';

function areOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

describe.each([
  ...PHONES.map(phone => ({
    ...phone,
    isTablet: false,
    targetSize: 48,
    gap: 10,
  })),
  ...TABLETS.map(tablet => ({
    ...tablet,
    isTablet: true,
    targetSize: 68,
    gap: 20,
  })),
])('$width x $height', device => {
  const {width, height, insets} = device;
  const {slots} = getIslandLayout({...device, isLandscape: width > height});

  test('tap targets do not overlap', () => {
    const overlappingIds = slots
      .filter(slot =>
        slots.some(
          other => other !== slot && areOverlapping(slot.target, other.target),
        ),
      )
      .map(slot => slot.sticker.id);

    expect(overlappingIds).toEqual([]);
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
