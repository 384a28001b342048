import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {SPACING, type Tone} from '../../config/theme';

export interface InfoRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  description: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function InfoRow({
  icon,
  tone,
  label,
  description,
  children,
}: InfoRowProps): ReactElement {
  const {isTablet} = useScreenMetrics();
  return (
    <View style={[styles.row, isTablet && styles.tabletRow]}>
      <IconBadge
        icon={icon}
        size={isTablet ? 56 : 44}
        backgroundColor={tone.tint}
        color={tone.text}
      />
      <View style={styles.text}>
        <AppText variant="label" size={isTablet ? 19 : 16}>
          {label}
        </AppText>
        <AppText size={isTablet ? 16 : 14}>{description}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  tabletRow: {gap: SPACING.lg, paddingVertical: SPACING.sm},
  text: {flex: 1},
});
