import {useEffect} from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';

const ARRIVAL_TIMING = {duration: 500, easing: Easing.out(Easing.cubic)};
const DEPARTURE_TIMING = {duration: 850, easing: Easing.in(Easing.quad)};

/** Returns the horizontal offset of the dhoni, which arrives from the right and departs to the left. */
export function useDhoniOffset(isDeparting: boolean): DerivedValue<number> {
  const {width} = useScreenMetrics();
  const screenFraction = useSharedValue(0.5);
  useEffect(() => {
    screenFraction.set(
      isDeparting
        ? withTiming(-1, DEPARTURE_TIMING)
        : withTiming(0, ARRIVAL_TIMING),
    );
  }, [isDeparting, screenFraction]);
  return useDerivedValue(() => screenFraction.get() * width);
}
