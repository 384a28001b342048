import {range} from 'es-toolkit/math';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {Card} from '../../../components/Card';
import {getRectStyle} from '../../../components/getRectStyle';
import {Picture} from '../../../components/Picture';
import {EDGE_HEIGHT, RADII, TONES} from '../../../config/theme';
import type {Rect} from '../../../domain/geometry';

const GRAIN_COUNT = 90;

// These two steps scatter points evenly over a square with no visible rows.
const GRAINS_PATH = range(GRAIN_COUNT)
  .map(
    index => `M${4 + ((index * 69.45) % 92)} ${4 + ((index * 52.43) % 92)}h0.1`,
  )
  .join('');
const RIPPLES_PATH =
  'M6 10q3-2.5 6 0t6 0t6 0M6 14.5q3-2.5 6 0t6 0M68 94q3-2.5 6 0t6 0';

function SandTrayView({rect}: {rect: Rect}): ReactElement {
  return (
    <Card
      testID="trace-canvas"
      tone={TONES.sand}
      radius={RADII.xl}
      style={getRectStyle(rect)}>
      <Svg
        width={rect.width}
        height={rect.height - EDGE_HEIGHT}
        viewBox="0 0 100 100">
        <G
          fill="none"
          stroke={TONES.sand.edge}
          strokeLinecap="round"
          strokeOpacity={0.7}>
          <Path d={GRAINS_PATH} strokeWidth={0.55} />
          <Path d={RIPPLES_PATH} strokeWidth={0.8} />
        </G>
      </Svg>
      <Picture
        imageId="art-starfish"
        size={rect.width * 0.11}
        style={styles.starfish}
      />
    </Card>
  );
}

export const SandTray = memo(SandTrayView);

const styles = StyleSheet.create({
  starfish: {position: 'absolute', right: '3.5%', bottom: '3.5%'},
});
