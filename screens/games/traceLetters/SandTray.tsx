import {range} from 'es-toolkit/math';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {Card} from '../../../components/Card';
import {getRectStyle} from '../../../components/getRectStyle';
import {Picture} from '../../../components/Picture';
import {RADII, TONES} from '../../../config/theme';
import type {Rect} from '../../../domain/geometry';

export const SAND_PALETTE = {surface: '#FBE3AC', groove: '#B98543'};

const RIM_WIDTH_RATIO = 0.022;
const GRAIN_COUNT = 90;

// These two steps scatter points evenly over a square.
const GRAINS_PATH = range(GRAIN_COUNT)
  .map(
    index => `M${4 + ((index * 69.45) % 92)} ${4 + ((index * 52.43) % 92)}h0.1`,
  )
  .join('');
const RIPPLES_PATH =
  'M5 6q3-2.5 6 0t6 0t6 0M5 10.5q3-2.5 6 0t6 0M70 94q3-2.5 6 0t6 0';

function SandTrayView({rect}: {rect: Rect}): ReactElement {
  const rimWidth = rect.width * RIM_WIDTH_RATIO;
  return (
    <Card
      testID="trace-canvas"
      tone={TONES.teal}
      radius={RADII.xl}
      style={getRectStyle(rect)}
      faceStyle={{padding: rimWidth}}>
      <View style={[styles.sand, {borderRadius: RADII.xl - rimWidth}]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          style={StyleSheet.absoluteFill}>
          <G
            fill="none"
            stroke={SAND_PALETTE.groove}
            strokeLinecap="round"
            strokeOpacity={0.28}>
            <Path d={GRAINS_PATH} strokeWidth={0.6} />
            <Path d={RIPPLES_PATH} strokeWidth={0.8} />
          </G>
        </Svg>
        <Picture
          imageId="art-starfish"
          size={rect.width * 0.11}
          style={styles.starfish}
        />
      </View>
    </Card>
  );
}

export const SandTray = memo(SandTrayView);

const styles = StyleSheet.create({
  sand: {
    flex: 1,
    alignSelf: 'stretch',
    backgroundColor: SAND_PALETTE.surface,
    boxShadow: `inset 0px 5px 0px ${TONES.sand.edge}`,
  },
  starfish: {position: 'absolute', right: '3%', bottom: '3%'},
});
