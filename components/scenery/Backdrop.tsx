import {useId, type ReactElement} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import type {Size} from '../../domain/geometry';
import {createBandPath, createLightRaysPath, createStarsPath} from './paths';
import type {SceneDefinition} from './types';

const LIGHT_RAY_COLOR = '#FFFFFF';
const FOAM_WIDTH = 6;

interface BackdropProps {
  scene: SceneDefinition;
  screen: Size;
  groundHeight: number;
}

/** The soft, full-width part of a scene, which controls may cover. */
export function Backdrop({
  scene,
  screen,
  groundHeight,
}: BackdropProps): ReactElement {
  // Several screens stay mounted, so gradient ids are unique per instance.
  const backgroundId = useId();
  const lightRayId = useId();
  const {backgroundColors, lightRayOpacity = 0, starColor, bands} = scene;

  return (
    <Svg width={screen.width} height={screen.height}>
      <Defs>
        <LinearGradient id={backgroundId} x1={0} y1={0} x2={0} y2={1}>
          {backgroundColors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (backgroundColors.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
        <LinearGradient id={lightRayId} x1={0} y1={0} x2={0} y2={1}>
          <Stop
            offset={0}
            stopColor={LIGHT_RAY_COLOR}
            stopOpacity={lightRayOpacity}
          />
          <Stop offset={0.85} stopColor={LIGHT_RAY_COLOR} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect
        width={screen.width}
        height={screen.height}
        fill={`url(#${backgroundId})`}
      />
      {lightRayOpacity > 0 && (
        <Path d={createLightRaysPath(screen)} fill={`url(#${lightRayId})`} />
      )}
      {starColor && <Path d={createStarsPath(screen)} fill={starColor} />}
      {bands.map((band, index) => (
        <Path
          key={index}
          d={createBandPath(band, index, screen, groundHeight)}
          fill={band.color}
          stroke={band.foamColor}
          strokeWidth={FOAM_WIDTH}
        />
      ))}
    </Svg>
  );
}
