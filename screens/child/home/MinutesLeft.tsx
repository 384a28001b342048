import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatCount} from '../../../components/formatCount';
import {Icon} from '../../../components/Icon';
import {RADII, TONES} from '../../../config/theme';
import {useMinutesLeft} from '../../../contexts/ScreenTimeContext';

/** Today's remaining minutes. Renders nothing for a child without a limit. */
export function MinutesLeft({height}: {height: number}): ReactElement | null {
  const minutesLeft = useMinutesLeft();
  if (minutesLeft === null) {
    return null;
  }
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(minutesLeft, 'minute')} left`}
      style={[styles.pill, {height, paddingHorizontal: height * 0.22}]}>
      <Icon
        name="timer-sand"
        size={Math.round(height * 0.46)}
        color={TONES.pink.text}
      />
      <AppText
        variant="heading"
        size={height * 0.4}>{`${minutesLeft} min`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.round,
    backgroundColor: TONES.pink.tint,
  },
});
