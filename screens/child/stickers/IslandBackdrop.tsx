import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import type {Size} from '../../../domain/geometry';

const SKY_COLORS = {top: '#9BD8FF', horizon: '#EAF8FF'};

/** In a box 100 wide, where y = 0, 100 and 200 start the sky, land and sea zones. */
const LAYERS = [
  {name: 'lagoon', color: '#8FE5DC', path: 'M0 128H100V400H0Z'},
  {
    name: 'surf',
    color: '#E4FBF7',
    path: 'M-3 156C-3 112 22 94 50 94S103 112 103 156C103 200 78 210 50 210S-3 200 -3 156Z',
  },
  {
    name: 'wet sand',
    color: '#F2D596',
    path: 'M-1 154C-1 112 22 92 50 92S101 112 101 154C101 195 78 204 50 204S-1 195 -1 154Z',
  },
  {
    name: 'sand',
    color: '#FFEBB8',
    path: 'M0 150C0 108 22 90 50 90S100 108 100 150C100 190 78 198 50 198S0 190 0 150Z',
  },
  {
    name: 'thicket',
    color: '#63BF68',
    path: 'M8 122C6 100 13 90 19 97C21 78 31 76 35 86C39 68 50 70 53 82C58 70 68 74 70 87C76 78 84 86 84 99C91 96 95 110 92 124Z',
  },
  {
    name: 'grass',
    color: '#A5E08A',
    path: 'M5 132C7 104 28 91 50 91S93 104 95 132C95 152 84 146 74 153S58 150 48 156S32 148 22 151S5 150 5 132Z',
  },
  {
    name: 'shallows',
    color: '#62D5D0',
    path: 'M0 218Q12 210 25 218T50 220T75 218T100 216V400H0Z',
  },
  {
    name: 'reef',
    color: '#45BFD6',
    path: 'M0 250Q12 258 25 250T50 250T75 250T100 250V400H0Z',
  },
  {
    name: 'deep water',
    color: '#35A6D6',
    path: 'M0 284Q12 276 25 284T50 284T75 284T100 284V400H0Z',
  },
];

interface IslandBackdropProps extends Size {
  /** Vertical extent of the three sticker zones. */
  zonesTop: number;
  zonesHeight: number;
}

function IslandBackdropView({
  width,
  height,
  zonesTop,
  zonesHeight,
}: IslandBackdropProps): ReactElement {
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="island-sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={SKY_COLORS.top} />
          <Stop offset="0.5" stopColor={SKY_COLORS.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#island-sky)" />
      <G
        transform={`translate(0 ${zonesTop}) scale(${width / 100} ${zonesHeight / 300})`}>
        {LAYERS.map(({name, color, path}) => (
          <Path key={name} d={path} fill={color} />
        ))}
      </G>
    </Svg>
  );
}

export const IslandBackdrop = memo(IslandBackdropView);
