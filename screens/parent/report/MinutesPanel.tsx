import {sumBy} from 'es-toolkit/math';
import moment from 'moment';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatCount} from '../../../components/formatCount';
import {Panel} from '../../../components/Panel';
import {COLORS, SPACING, TONES} from '../../../config/theme';
import type {DailyMinutes} from '../../../domain/report';

const MAX_BAR_HEIGHT = 110;
const MIN_BAR_HEIGHT = 5;
/** The scale never ends below this, so that one minute is not a full bar. */
const MIN_SCALE_MINUTES = 10;
/** Seven labels share the width of a phone. */
const MAX_LABEL_SCALE = 1.2;

interface DayBarProps extends DailyMinutes {
  scaleMinutes: number;
  isToday: boolean;
}

function DayBar({
  date,
  minutes,
  scaleMinutes,
  isToday,
}: DayBarProps): ReactElement {
  const dayName = isToday ? 'Today' : moment(date).format('dddd');
  const tone = isToday ? TONES.pink : TONES.teal;
  const height = Math.max(
    MIN_BAR_HEIGHT,
    (MAX_BAR_HEIGHT * minutes) / scaleMinutes,
  );
  const backgroundColor = minutes > 0 ? tone.base : COLORS.border;
  return (
    <View
      accessible
      role="img"
      aria-label={`${dayName}: ${formatCount(minutes, 'minute')}`}
      style={styles.day}>
      <AppText
        variant="heading"
        size={16}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {minutes}
      </AppText>
      <View style={[styles.bar, {height, backgroundColor}]} />
      <AppText
        variant={isToday ? 'label' : 'caption'}
        size={13}
        color={isToday ? tone.text : COLORS.textSecondary}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {moment(date).format('ddd')}
      </AppText>
    </View>
  );
}

export function MinutesPanel({
  days,
}: {
  days: readonly DailyMinutes[];
}): ReactElement {
  const totalMinutes = sumBy(days, day => day.minutes);
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...days.map(day => day.minutes),
  );
  return (
    <Panel title={`Last ${days.length} days`}>
      <AppText variant="caption">{`${formatCount(totalMinutes, 'minute')} of play`}</AppText>
      <View style={styles.chart}>
        {days.map((day, index) => (
          <DayBar
            key={day.date}
            {...day}
            scaleMinutes={scaleMinutes}
            isToday={index === days.length - 1}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', alignItems: 'flex-end'},
  day: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  bar: {width: '68%', maxWidth: 48, borderRadius: 10},
});
