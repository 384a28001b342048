import {SPRITES} from './sprites';
import type {SceneDefinition} from './types';

export const ISLAND_SCENES = {
  grove: {
    backgroundColors: ['#CDF0E6', '#F2FBD9', '#F2FBD9'],
    bands: [
      {edge: 'scallop', level: 1.52, color: '#D9F2C0'},
      {edge: 'scallop', level: 1.32, color: '#BFE8A8'},
      {edge: 'scallop', level: 1.13, color: '#A3DD96'},
      {edge: 'ripple', level: 0.86, color: '#8CE0D8'},
      {
        edge: 'dune',
        level: 0.56,
        color: '#FFE8B6',
        foamColor: '#FFFFFF',
        mascotLevel: -0.1,
      },
      {edge: 'dune', level: 0.38, color: '#B5E388', mascotLevel: -0.4},
    ],
    groundClusters: [
      {
        position: 1,
        sprites: [
          {...SPRITES.thicket, offset: 0, elevation: 0.16, scale: 0.7},
          {...SPRITES.hut, offset: 0.9, elevation: 0.07, scale: 0.66},
          {...SPRITES.hibiscusBush, offset: 1.58, elevation: 0.04, scale: 0.24},
        ],
      },
      {
        position: 0.1,
        sprites: [
          {...SPRITES.thicket, offset: 0.35, elevation: 0.16, scale: 0.56},
          {...SPRITES.palms, offset: 0, elevation: 0.08, scale: 0.78},
          {...SPRITES.hibiscusBush, offset: 0.5, elevation: 0.04, scale: 0.24},
        ],
      },
    ],
    skyImageIds: ['art-cloud', 'art-sun-and-cloud'],
  },
  beach: {
    backgroundColors: ['#9FDFFA', '#E4F8FF', '#FFF8E1'],
    bands: [
      {edge: 'flat', level: 1.85, color: '#6CCBEE'},
      {edge: 'ripple', level: 1.8, color: '#8FE4DF'},
      {edge: 'dune', level: 1.72, color: '#FFF3D2', foamColor: '#FFFFFF'},
      {edge: 'dune', level: 1.3, color: '#FFEBBA'},
      {
        edge: 'dune',
        level: -0.2,
        color: '#8FE4DF',
        foamColor: '#FFFFFF',
        mascotLevel: 0.9,
      },
    ],
    groundClusters: [
      {
        position: 1,
        sprites: [
          {...SPRITES.thicket, offset: 0.45, elevation: 0.22, scale: 0.66},
          {...SPRITES.parasol, offset: 0.4, elevation: 0.07, scale: 0.5},
          {...SPRITES.sandcastle, offset: 0.16, elevation: 0.05, scale: 0.28},
          {...SPRITES.beachBall, offset: 0, elevation: 0.05, scale: 0.13},
        ],
      },
      {
        position: 0.12,
        sprites: [
          {...SPRITES.thicket, offset: 0, elevation: 0.26, scale: 0.56},
        ],
      },
    ],
    skyImageIds: ['art-gulls', 'art-sun-and-cloud'],
  },
  sand: {
    backgroundColors: ['#FFE7B3', '#FFE7B3'],
    bands: [
      {edge: 'dune', level: 1.8, color: '#FDE1A7'},
      {edge: 'dune', level: 1.55, color: '#FFE7B3'},
      {edge: 'dune', level: 1.3, color: '#FDE1A7'},
      {edge: 'dune', level: 0.72, color: '#EFCB88', mascotLevel: 1.04},
      {
        edge: 'dune',
        level: 0.52,
        color: '#A3EBE0',
        foamColor: '#FFFFFF',
        mascotLevel: 0.98,
      },
      {edge: 'dune', level: 0.26, color: '#6AD7CE', mascotLevel: 0.68},
    ],
    groundClusters: [
      {
        position: 0.93,
        sprites: [
          {...SPRITES.shell, offset: 0, elevation: 0.62, scale: 0.2},
          {...SPRITES.crab, offset: 0.15, elevation: 0.5, scale: 0.36},
          {...SPRITES.starfish, offset: 0.62, elevation: 0.5, scale: 0.2},
        ],
      },
      {
        position: 0.35,
        sprites: [
          {...SPRITES.ray, offset: 0, elevation: 0.02, scale: 0.42},
          {...SPRITES.ray, offset: 0.4, elevation: 0.04, scale: 0.25},
        ],
      },
    ],
  },
  village: {
    backgroundColors: ['#FFD9C7', '#FFF0D6', '#FFF9E8'],
    bands: [
      {edge: 'scallop', level: 1.3, color: '#FFFBF0'},
      {edge: 'scallop', level: 1.1, color: '#D3EDC2'},
      {edge: 'flat', level: 0.7, color: '#8CE0D8'},
      {
        edge: 'dune',
        level: 0.76,
        color: '#FBE6BE',
        foamColor: '#FFFFFF',
        mascotLevel: -0.1,
      },
      {edge: 'dune', level: 0.3, color: '#F5D9A4', mascotLevel: -0.4},
    ],
    groundClusters: [
      {
        position: 1,
        sprites: [
          {...SPRITES.thicket, offset: 0.3, elevation: 0.2, scale: 0.62},
          {...SPRITES.mosque, offset: 1, elevation: 0.12, scale: 0.74},
          {...SPRITES.houses, offset: 0, elevation: 0.08, scale: 0.58},
        ],
      },
      {
        position: 0.14,
        sprites: [
          {...SPRITES.thicket, offset: 0, elevation: 0.2, scale: 0.58},
          {...SPRITES.houses, offset: 0.75, elevation: 0.09, scale: 0.58},
        ],
      },
    ],
    skyImageIds: ['art-sun-and-cloud', 'art-cloud'],
  },
} satisfies Record<string, SceneDefinition>;
