import {IMAGES} from '../../assets/images';
import {createBandPath} from '../../components/scenery/paths';
import {SCENES} from '../../components/scenery/scenes';
import {
  layoutGroundSprites,
  layoutHorizonSprites,
  layoutSkyImages,
} from '../../components/scenery/spriteLayout';

const scenes = Object.values(SCENES);

describe.each([
  {width: 1180, height: 820, groundHeight: 110},
  {width: 820, height: 1180, groundHeight: 200},
  {width: 390, height: 844, groundHeight: 100},
  {width: 390, height: 844, groundHeight: 200},
  {width: 844, height: 390, groundHeight: 48},
  {width: 320, height: 568, groundHeight: 70},
])(
  '$width x $height with a strip of $groundHeight',
  ({groundHeight, ...screen}) => {
    const layouts = scenes
      .filter(scene => scene.groundClusters.length > 0)
      .map(scene =>
        layoutGroundSprites(scene.groundClusters, screen, groundHeight),
      );

    test('every scene with clusters shows a sprite', () => {
      expect(layouts).not.toContainEqual([]);
    });

    test('sprites leave the top tenth of the strip free', () => {
      const minY = screen.height - groundHeight * 0.9;

      expect(layouts.flat().filter(({y}) => y < minY)).toEqual([]);
    });

    test("sprites leave the mascot's square free", () => {
      expect(layouts.flat().filter(({x}) => x < groundHeight)).toEqual([]);
    });

    // NaN in path data crashes react-native-svg on Android.
    test.each([0, groundHeight])(
      'band paths are finite with a groundHeight of %d',
      height => {
        const paths = scenes.flatMap(scene =>
          scene.bands.map((band, index) =>
            createBandPath(band, index, screen, height),
          ),
        );

        expect(paths.join()).not.toMatch(/NaN|Infinity/);
      },
    );
  },
);

test('a ground strip under 48 pt has no sprites', () => {
  expect(
    layoutGroundSprites(
      SCENES.reef.groundClusters,
      {width: 844, height: 390},
      47,
    ),
  ).toEqual([]);
});

test('a narrow strip omits the cluster that does not fit', () => {
  const {groundClusters} = SCENES.reef;

  expect(
    layoutGroundSprites(groundClusters, {width: 390, height: 844}, 100),
  ).toHaveLength(groundClusters[0].sprites.length);
});

test('the horizon crosses the base of the horizon sprite', () => {
  const [island] = layoutHorizonSprites(
    SCENES.night,
    {width: 1000, height: 800},
    300,
  );

  expect((500 - island.y) / island.height).toBeCloseTo(0.9, 1);
});

test('the top bar of a phone has no sky pictures', () => {
  expect(
    layoutSkyImages(SCENES.lagoon, {
      x: 0,
      y: 10,
      width: 390,
      height: 48,
    }),
  ).toEqual([]);
});

test('the top bar of a tablet has a sky picture in each gap', () => {
  expect(
    layoutSkyImages(
      SCENES.lagoon,
      {x: 0, y: 20, width: 1180, height: 68},
      true,
    ),
  ).toHaveLength(2);
});

test('the night scene keeps its moon on a phone', () => {
  expect(
    layoutSkyImages(SCENES.night, {x: 0, y: 10, width: 390, height: 48}, false),
  ).toHaveLength(1);
});

test('every picture of a scene is bundled', () => {
  const imageIds = scenes.flatMap(scene => [
    ...scene.groundClusters.flatMap(cluster =>
      cluster.sprites.map(sprite => sprite.imageId),
    ),
    ...('horizonSprite' in scene ? [scene.horizonSprite.imageId] : []),
    ...('skyImageIds' in scene ? scene.skyImageIds : []),
  ]);

  expect(imageIds.filter(imageId => !(imageId in IMAGES))).toEqual([]);
});
