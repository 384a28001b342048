import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {COLORS, TONES} from '../../../config/theme';

const RADIUS = 44.5;
const STRIPE_LENGTH = (2 * Math.PI * RADIUS) / 8;

function LifeRingView({size}: {size: number}): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="-50 -50 100 100"
      style={styles.ring}>
      <G fill="none" strokeWidth={11}>
        <Circle
          r={RADIUS}
          stroke={TONES.coral.base}
          strokeDasharray={[STRIPE_LENGTH, STRIPE_LENGTH]}
          transform="rotate(22.5)"
        />
        <Circle
          r={40}
          stroke={COLORS.text}
          strokeOpacity={0.1}
          strokeWidth={2}
        />
        <Circle r={46.5} stroke={COLORS.highlight} strokeWidth={1.6} />
      </G>
    </Svg>
  );
}

export const LifeRing = memo(LifeRingView);

const styles = StyleSheet.create({
  ring: {position: 'absolute'},
});
