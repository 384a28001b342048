import {range} from 'es-toolkit/math';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {COLORS, TONES} from '../../config/theme';
import {useMountProgress} from './useMountProgress';

const DURATION_MS = 650;
const DEFAULT_COLORS = [TONES.yellow.base, COLORS.card, TONES.pink.base];
const SPARKLES_PER_RING = 5;

/** Returns path data for four-pointed stars on a circle around the origin. */
function formatRingPath(
  ringRadius: number,
  starRadius: number,
  phase: number,
): string {
  return range(SPARKLES_PER_RING)
    .map(index => {
      const angle = ((index + phase) / SPARKLES_PER_RING) * 2 * Math.PI;
      const x = Math.round(Math.cos(angle) * ringRadius);
      const y = Math.round(Math.sin(angle) * ringRadius);
      const tips = [
        `${x + starRadius} ${y}`,
        `${x} ${y + starRadius}`,
        `${x - starRadius} ${y}`,
        `${x} ${y - starRadius}`,
      ];
      return `M${tips[3]}${tips.map(tip => `Q${x} ${y} ${tip}`).join('')}`;
    })
    .join('');
}

const RING_PATHS = [
  formatRingPath(39, 11, 0),
  formatRingPath(31, 7, 0.35),
  formatRingPath(42, 7, 0.66),
];

interface SparklesProps {
  /** Final diameter of the burst. */
  size: number;
  colors?: readonly string[];
}

/** Bursts once from the center of its parent when it mounts. */
export function Sparkles({
  size,
  colors = DEFAULT_COLORS,
}: SparklesProps): ReactElement {
  const progress = useMountProgress(DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.6, 1], [1, 1, 0]),
    transform: [
      {scale: interpolate(progress.get(), [0, 0.3, 1], [0.35, 0.85, 1])},
      {rotate: `${progress.get() * 25}deg`},
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.burst,
        {marginLeft: -size / 2, marginTop: -size / 2},
        animatedStyle,
      ]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {RING_PATHS.map((pathData, index) => (
          <Path key={index} d={pathData} fill={colors[index % colors.length]} />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: {position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none'},
});
