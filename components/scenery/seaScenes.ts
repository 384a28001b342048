import {SPRITES} from './sprites';
import type {SceneDefinition} from './types';

export const SEA_SCENES = {
  lagoon: {
    backgroundColors: ['#AEE1FF', '#DDF3FF', '#F0FAFF'],
    bands: [
      {edge: 'scallop', level: 1.3, color: '#F6FCFF'},
      {edge: 'flat', level: 1.14, color: '#9BE7E0'},
      {edge: 'ripple', level: 1.04, color: '#73D9D1'},
      {edge: 'ripple', level: 0.68, color: '#4ECDC4'},
      {
        edge: 'dune',
        level: 0.2,
        color: '#FFE8B6',
        foamColor: '#FFFFFF',
        mascotLevel: -0.1,
      },
    ],
    groundClusters: [
      {
        position: 1,
        sprites: [
          {...SPRITES.island, offset: 0.34, elevation: 0.38, scale: 0.5},
          {...SPRITES.dhoni, offset: 0, elevation: 0.34, scale: 0.38},
        ],
      },
      {
        position: 0.2,
        sprites: [
          {...SPRITES.shell, offset: 0, elevation: 0.02, scale: 0.15},
          {...SPRITES.crab, offset: 0.12, elevation: 0.01, scale: 0.27},
          {...SPRITES.starfish, offset: 0.45, elevation: 0.02, scale: 0.14},
        ],
      },
    ],
    skyImageIds: ['art-cloud', 'art-sun-and-cloud'],
  },
  'open-sea': {
    backgroundColors: ['#AEE1FF', '#F0FAFF', '#F0FAFF'],
    bands: [
      {edge: 'flat', level: 1, color: '#9BE7E0'},
      {edge: 'ripple', level: 0.8, color: '#73D9D1'},
      {edge: 'ripple', level: 0.48, color: '#4ECDC4'},
      {edge: 'ripple', level: 0.2, color: '#3CBFBD'},
    ],
    groundClusters: [],
    horizonSprite: SPRITES.island,
    skyImageIds: ['art-cloud', 'art-sun-and-cloud'],
    hasOpenSky: true,
  },
  jetty: {
    backgroundColors: ['#DDF2FF', '#FFFFFF'],
    bands: [
      {edge: 'flat', level: 1.82, color: '#A9DFFA'},
      {edge: 'ripple', level: 1.55, color: '#96D7F8'},
      {edge: 'ripple', level: 1.26, color: '#7FCCF6'},
      {edge: 'ripple', level: 0.78, color: '#63BFF2'},
      {edge: 'ripple', level: 0.36, color: '#4BB0EC'},
    ],
    groundClusters: [
      {
        position: 1,
        sprites: [
          {...SPRITES.jetty, offset: 0.55, elevation: 0.06, scale: 0.78},
          {...SPRITES.dhoni, offset: 0, elevation: 0.02, scale: 0.72},
        ],
      },
      {
        position: 0.22,
        sprites: [
          {...SPRITES.island, offset: 0, elevation: 0.44, scale: 0.38},
          {...SPRITES.lighthouse, offset: 1.55, elevation: 0.4, scale: 0.44},
        ],
      },
    ],
    skyImageIds: ['art-sun-and-cloud', 'art-gulls'],
  },
  harbour: {
    backgroundColors: ['#9ED8FA', '#E6F7FF', '#E6F7FF'],
    bands: [
      {edge: 'scallop', level: 1.6, color: '#F7FCFF'},
      {edge: 'flat', level: 1.5, color: '#A6E6F0'},
      {edge: 'ripple', level: 1.34, color: '#8BDCEB'},
      {edge: 'ripple', level: 1.14, color: '#70D0E5'},
      {edge: 'ripple', level: 0.7, color: '#56C2DE'},
    ],
    groundClusters: [
      {
        position: 0.6,
        sprites: [
          {...SPRITES.buoy, offset: 0.85, elevation: 0.1, scale: 0.7},
          {...SPRITES.tropicalFish, offset: 0, elevation: 0.14, scale: 0.3},
          {...SPRITES.tropicalFish, offset: 0.36, elevation: 0.3, scale: 0.2},
        ],
      },
    ],
    skyImageIds: ['art-gulls', 'art-cloud'],
  },
  sky: {
    backgroundColors: ['#8FD0FF', '#C4E4FF', '#E6E0FF'],
    bands: [
      {edge: 'scallop', level: 1.3, color: '#D2DDFF'},
      {edge: 'scallop', level: 1.13, color: '#E6E4FF'},
      {edge: 'flat', level: 0.62, color: '#A5DCFA'},
      {edge: 'ripple', level: 0.3, color: '#83CDF6'},
    ],
    groundClusters: [
      {
        position: 0.92,
        sprites: [
          {...SPRITES.rainbow, offset: 1.5, elevation: 0.26, scale: 0.62},
          {...SPRITES.island, offset: 0.25, elevation: 0.14, scale: 0.54},
          {...SPRITES.dhoni, offset: 0, elevation: 0.07, scale: 0.38},
        ],
      },
    ],
    skyImageIds: ['art-sun-and-cloud', 'art-cloud'],
  },
  sunset: {
    backgroundColors: ['#B79AF0', '#FF9FB5', '#FFC590', '#FFE3A1'],
    bands: [
      {edge: 'scallop', level: 1.3, color: '#FFDDB0'},
      {edge: 'flat', level: 1.15, color: '#F5A3B5'},
      {edge: 'ripple', level: 1.04, color: '#D98AC0'},
      {edge: 'ripple', level: 0.7, color: '#AE76C6'},
      {edge: 'ripple', level: 0.32, color: '#8B68C2'},
    ],
    groundClusters: [
      {
        position: 0.95,
        sprites: [
          {...SPRITES.duskIsland, offset: 0.3, elevation: 0.16, scale: 0.7},
          {...SPRITES.duskDhoni, offset: 0, elevation: 0.06, scale: 0.5},
        ],
      },
    ],
    skyImageIds: ['art-gulls', 'art-setting-sun'],
  },
  night: {
    backgroundColors: ['#141E4D', '#263A7D', '#6279C0', '#6279C0'],
    bands: [
      {edge: 'flat', level: 1, color: '#4C7CC4'},
      {edge: 'ripple', level: 0.84, color: '#406EB8'},
      {edge: 'ripple', level: 0.54, color: '#335DA6'},
      {edge: 'ripple', level: 0.24, color: '#284C91'},
    ],
    groundClusters: [],
    horizonSprite: SPRITES.nightIsland,
    skyImageIds: ['art-moon-and-stars'],
    hasOpenSky: true,
    starColor: '#DCE4FF',
  },
} satisfies Record<string, SceneDefinition>;
