import {SPRITES} from './sprites';
import type {SceneDefinition} from './types';

export const UNDERWATER_SCENES = {
  seabed: {
    backgroundColors: ['#D2F8EC', '#8FE3DC', '#5CCBD6'],
    lightRayOpacity: 0.4,
    bands: [
      {edge: 'dune', level: 1.22, color: '#66CCD4'},
      {edge: 'dune', level: 1.04, color: '#55BFCF'},
      {edge: 'dune', level: 0.5, color: '#E6DDB0', mascotLevel: 0.2},
      {edge: 'dune', level: 0.26, color: '#FFEBBD', mascotLevel: 0.06},
    ],
    groundSprites: [
      SPRITES.treasureChest,
      SPRITES.seagrass,
      SPRITES.hermitCrab,
      SPRITES.anchor,
      SPRITES.starfish,
      SPRITES.seagrass,
    ],
  },
  reef: {
    backgroundColors: ['#7FE3DC', '#52B9DF', '#339AE0'],
    lightRayOpacity: 0.28,
    bands: [
      {edge: 'dune', level: 1.04, color: '#2F93D8'},
      {edge: 'dune', level: 0.7, color: '#2785CC'},
      {edge: 'dune', level: 0.3, color: '#FFE8B6', mascotLevel: 0.14},
    ],
    groundSprites: [
      SPRITES.coralGarden,
      SPRITES.seagrass,
      SPRITES.tropicalFish,
      SPRITES.shell,
      SPRITES.coral,
      SPRITES.starfish,
      SPRITES.seagrass,
    ],
  },
  'deep-sea': {
    backgroundColors: ['#3F86D8', '#2F55B0', '#232C7C'],
    lightRayOpacity: 0.16,
    bands: [
      {edge: 'dune', level: 1.3, color: '#29429A'},
      {edge: 'dune', level: 1.06, color: '#223285'},
      {edge: 'dune', level: 0.36, color: '#192066'},
    ],
    groundSprites: [
      SPRITES.glowingCoral,
      SPRITES.jellyfish,
      SPRITES.octopus,
      SPRITES.jellyfish,
      SPRITES.glowingCoral,
    ],
  },
} satisfies Record<string, SceneDefinition>;
