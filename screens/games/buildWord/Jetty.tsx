import {range} from 'es-toolkit/math';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect as SvgRect} from 'react-native-svg';
import {getRectStyle} from '../../../components/getRectStyle';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import type {Rect} from '../../../domain/geometry';
import {useGameMetrics} from '../useGameMetrics';
import {PALETTE} from './palette';

function JettyView({deck}: {deck: Rect}): ReactElement {
  const {width: screenWidth, targetSize, gap} = useScreenMetrics();
  const {board} = useGameMetrics();
  // Where the deck touches a side of the board, it continues past the edge of the screen.
  const x = deck.x > 0 ? deck.x : -board.x - gap;
  const width = screenWidth - board.x - x + gap;
  const height = board.height - deck.y;
  const plankBottom = deck.height - gap * 0.7;

  const jointPath = range(targetSize, Math.ceil(width), targetSize)
    .map(jointX => `M${jointX} 0V${plankBottom}`)
    .join('');
  const postXs = range(targetSize / 2, Math.ceil(width), targetSize * 2);
  const postPath = postXs
    .map(postX => `M${postX} ${plankBottom}V${height - gap / 4}`)
    .join('');
  const foamPath = postXs
    .map(
      postX =>
        `M${postX - gap} ${height - gap / 2}q${gap} ${gap / 2} ${2 * gap} 0`,
    )
    .join('');

  return (
    <View
      aria-hidden
      style={[styles.jetty, getRectStyle({x, y: deck.y, width, height})]}>
      <Svg width={width} height={height}>
        <Path d={postPath} stroke={PALETTE.darkWood} strokeWidth={gap * 1.2} />
        <Path
          d={foamPath}
          fill="none"
          stroke={PALETTE.sail}
          strokeWidth={gap / 4}
          strokeLinecap="round"
        />
        <SvgRect
          width={width}
          height={deck.height}
          rx={gap / 2}
          fill={PALETTE.woodShade}
        />
        <SvgRect
          width={width}
          height={plankBottom}
          rx={gap / 2}
          fill={PALETTE.lightWood}
        />
        <Path d={jointPath} stroke={PALETTE.wood} strokeWidth={2} />
      </Svg>
    </View>
  );
}

export const Jetty = memo(JettyView);

const styles = StyleSheet.create({
  jetty: {pointerEvents: 'none'},
});
