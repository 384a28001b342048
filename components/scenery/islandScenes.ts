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
    groundSprites: [
      SPRITES.palms,
      SPRITES.hut,
      SPRITES.hibiscusBush,
      SPRITES.palms,
      SPRITES.hibiscusBush,
      SPRITES.palms,
    ],
    skyImageIds: ['art-cloud', 'art-sun-and-cloud'],
  },
  beach: {
    backgroundColors: ['#9FDFFA', '#E4F8FF', '#FFF8E1'],
    bands: [
      {edge: 'scallop', level: 1.5, color: '#F8FDFF'},
      {edge: 'flat', level: 1.38, color: '#6CCBEE'},
      {edge: 'ripple', level: 1.27, color: '#72D8E4'},
      {edge: 'ripple', level: 1.12, color: '#97E8DF'},
      {
        edge: 'dune',
        level: 0.84,
        color: '#FFE2A3',
        foamColor: '#FFFFFF',
        mascotLevel: -0.1,
      },
      {edge: 'dune', level: 0.58, color: '#FFEEC4', mascotLevel: -0.5},
    ],
    groundSprites: [
      SPRITES.parasol,
      SPRITES.sandcastle,
      SPRITES.beachBall,
      SPRITES.starfish,
      SPRITES.palms,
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
    groundSprites: [
      SPRITES.shoreStarfish,
      SPRITES.shoreShell,
      SPRITES.ray,
      SPRITES.shoreCrab,
      SPRITES.shoreStarfish,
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
    groundSprites: [
      SPRITES.houses,
      SPRITES.mosque,
      SPRITES.palms,
      SPRITES.houses,
      SPRITES.hibiscusBush,
    ],
    skyImageIds: ['art-sun-and-cloud', 'art-cloud'],
  },
} satisfies Record<string, SceneDefinition>;
