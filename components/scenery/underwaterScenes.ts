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
    groundClusters: [
      {
        position: 0.96,
        sprites: [
          {...SPRITES.seagrass, offset: 0.75, elevation: 0.12, scale: 0.72},
          {...SPRITES.anchor, offset: 0, elevation: 0.13, scale: 0.52},
          {...SPRITES.treasureChest, offset: 0.38, elevation: 0.06, scale: 0.5},
        ],
      },
      {
        position: 0.18,
        sprites: [
          {...SPRITES.seagrass, offset: 0, elevation: 0.14, scale: 0.6},
          {...SPRITES.reef, offset: 0.3, elevation: 0.08, scale: 0.7},
          {...SPRITES.hermitCrab, offset: 1.55, elevation: 0.05, scale: 0.22},
        ],
      },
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
    groundClusters: [
      {
        position: 0.98,
        sprites: [
          {...SPRITES.seagrass, offset: 0, elevation: 0.1, scale: 0.56},
          {...SPRITES.reef, offset: 0.3, elevation: 0.04, scale: 0.84},
          {...SPRITES.tropicalFish, offset: 1.75, elevation: 0.52, scale: 0.24},
        ],
      },
      {
        position: 0.22,
        sprites: [
          {...SPRITES.seagrass, offset: 0.95, elevation: 0.12, scale: 0.52},
          {...SPRITES.coralGarden, offset: 0, elevation: 0.08, scale: 0.56},
          {...SPRITES.coral, offset: 0.6, elevation: 0.05, scale: 0.52},
          {...SPRITES.starfish, offset: 1.3, elevation: 0.04, scale: 0.16},
        ],
      },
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
    groundClusters: [
      {
        position: 0.97,
        sprites: [
          {...SPRITES.glowingCoral, offset: 0.3, elevation: 0.06, scale: 0.78},
          {...SPRITES.octopus, offset: 0, elevation: 0.04, scale: 0.48},
        ],
      },
      {
        position: 0.22,
        sprites: [
          {...SPRITES.glowingCoral, offset: 0, elevation: 0.08, scale: 0.54},
          {...SPRITES.jellyfish, offset: 0.72, elevation: 0.44, scale: 0.34},
          {...SPRITES.jellyfish, offset: 1.04, elevation: 0.32, scale: 0.22},
        ],
      },
    ],
  },
} satisfies Record<string, SceneDefinition>;
