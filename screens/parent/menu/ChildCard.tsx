import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {ChildName} from '../../../components/ChildName';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Panel} from '../../../components/Panel';
import {RoundButton} from '../../../components/RoundButton';
import {StarCount} from '../../../components/StarCount';
import {SPACING, TONES} from '../../../config/theme';
import type {Child} from '../../../domain/types';
import {UsageSummary} from '../UsageSummary';

const BUTTON_TONE = {...TONES.white, base: TONES.white.tint};
// The buttons wrap to their own line when the usage text would be narrower.
const MIN_USAGE_WIDTH = 60;

interface ChildCardProps {
  child: Child;
  onOpenReport: () => void;
  onEdit: () => void;
}

export function ChildCard({
  child,
  onOpenReport,
  onEdit,
}: ChildCardProps): ReactElement {
  const {isTablet} = useScreenMetrics();
  const {fontScale} = useWindowDimensions();
  const buttonSize = isTablet ? 56 : 44;
  const buttons = (
    <>
      <RoundButton
        label={`Progress report for ${child.name}`}
        icon="chart-bar"
        size={buttonSize}
        tone={BUTTON_TONE}
        onPress={onOpenReport}
      />
      <RoundButton
        label={`Edit ${child.name}`}
        icon="pencil"
        size={buttonSize}
        tone={BUTTON_TONE}
        onPress={onEdit}
      />
    </>
  );

  // On a phone the buttons sit below the name, which then has the full width.
  return (
    <Panel
      testID="child-card"
      style={[styles.row, isTablet ? styles.tabletCard : styles.phoneCard]}>
      <Avatar avatarId={child.avatarId} size={isTablet ? 80 : 56} />
      <View style={styles.column}>
        <View style={styles.row}>
          <View style={styles.column}>
            <ChildName name={child.name} size={isTablet ? 24 : 19} />
          </View>
          <StarCount count={child.stars} size={isTablet ? 19 : 16} />
        </View>
        <View style={styles.usageRow}>
          <View
            style={[styles.column, {minWidth: MIN_USAGE_WIDTH * fontScale}]}>
            <UsageSummary child={child} />
          </View>
          {!isTablet && <View style={styles.row}>{buttons}</View>}
        </View>
      </View>
      {isTablet && buttons}
    </Panel>
  );
}

const styles = StyleSheet.create({
  phoneCard: {padding: SPACING.md},
  tabletCard: {gap: SPACING.lg, minHeight: 124},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  column: {flex: 1, gap: SPACING.xs},
  usageRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
