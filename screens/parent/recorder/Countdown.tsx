import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {COLORS, RADII, TONES} from '../../../config/theme';
import {MAX_RECORDING_MS} from '../../../services/sound/recordingSession';

const SIZE = 60;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The remaining seconds of a recording that starts at mount, inside a ring. */
export function Countdown(): ReactElement {
  const [remainingSec, setRemainingSec] = useState(MAX_RECORDING_MS / 1000);
  const dashOffset = useSharedValue(0);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: dashOffset.get(),
  }));

  useEffect(() => {
    dashOffset.set(
      withTiming(CIRCUMFERENCE, {
        duration: MAX_RECORDING_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setInterval(
      () => setRemainingSec(seconds => Math.max(0, seconds - 1)),
      1000,
    );
    return () => clearInterval(timer);
  }, [dashOffset]);

  return (
    <View style={styles.countdown}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <AnimatedCircle
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={RADIUS}
            fill="none"
            stroke={TONES.pink.edge}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={ringProps}
          />
        </Svg>
      </View>
      <AppText
        role="timer"
        variant="title"
        size={30}
        color={TONES.pink.text}
        allowFontScaling={false}>
        {remainingSec}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
  },
  ring: {position: 'absolute', inset: 0, transform: [{rotate: '-90deg'}]},
});
