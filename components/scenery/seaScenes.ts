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
        level: 0.24,
        color: '#FFE8B6',
        foamColor: '#FFFFFF',
        mascotLevel: -0.1,
      },
    ],
    groundSprites: [
      SPRITES.island,
      SPRITES.crab,
      SPRITES.dhoni,
      SPRITES.starfish,
      SPRITES.shell,
    ],
    skyImageIds: ['art-cloud', 'art-sun-and-cloud'],
  },
  jetty: {
    backgroundColors: ['#C3E4FF', '#E9F0FF', '#FFE7D6'],
    bands: [
      {edge: 'scallop', level: 1.36, color: '#FFF5F0'},
      {edge: 'flat', level: 1.2, color: '#A9DFFA'},
      {edge: 'ripple', level: 1.08, color: '#86D0F7'},
      {edge: 'ripple', level: 0.78, color: '#63BFF2'},
      {edge: 'ripple', level: 0.36, color: '#4BB0EC'},
    ],
    groundSprites: [SPRITES.jetty, SPRITES.buoy, SPRITES.dhoni, SPRITES.island],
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
    groundSprites: [SPRITES.lighthouse, SPRITES.buoy, SPRITES.island],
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
    groundSprites: [SPRITES.rainbow, SPRITES.dhoni, SPRITES.island],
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
    groundSprites: [SPRITES.duskIsland, SPRITES.duskDhoni],
    skyImageIds: ['art-gulls', 'art-setting-sun'],
  },
  night: {
    backgroundColors: ['#141E4D', '#263A7D', '#4A62A8'],
    bands: [
      {edge: 'scallop', level: 1.2, color: '#566DB5'},
      {edge: 'flat', level: 1.08, color: '#4C7CC4'},
      {edge: 'ripple', level: 0.84, color: '#406EB8'},
      {edge: 'ripple', level: 0.54, color: '#335DA6'},
      {edge: 'ripple', level: 0.24, color: '#284C91'},
    ],
    groundSprites: [SPRITES.nightIsland, SPRITES.nightDhoni],
    skyImageIds: ['art-moon-and-stars'],
    hasOpenSky: true,
    starColor: '#DCE4FF',
  },
} satisfies Record<string, SceneDefinition>;
