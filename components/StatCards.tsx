import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {COLORS, RADII, SPACING} from '../config/theme';
import {AppText} from './AppText';
import {useScreenMetrics} from './hooks/useScreenMetrics';

const BACKGROUND_COLORS = [
  COLORS.statBlue,
  COLORS.statYellow,
  COLORS.statGreen,
];
const MIN_CARD_WIDTH = 88;

interface StatCardsProps {
  stats: readonly {value: string; label: string}[];
}

/** A row of figures, which wraps at large font sizes. */
export function StatCards({stats}: StatCardsProps): ReactElement {
  const {isTablet, gap} = useScreenMetrics();
  const {fontScale} = useWindowDimensions();
  return (
    <View style={[styles.row, {gap}]}>
      {stats.map(({value, label}, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[
            styles.card,
            isTablet && styles.tabletCard,
            {
              flexBasis: MIN_CARD_WIDTH * fontScale,
              backgroundColor:
                BACKGROUND_COLORS[index % BACKGROUND_COLORS.length],
            },
          ]}>
          <AppText variant="title" size={isTablet ? 32 : 20}>
            {value}
          </AppText>
          <AppText size={isTablet ? 16 : 13}>{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  card: {flexGrow: 1, padding: 10, borderRadius: RADII.md},
  tabletCard: {paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg},
});
