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
// The buttons wrap to their own line when the details would be narrower.
const MIN_DETAILS_WIDTH = 100;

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
  return (
    <Panel
      testID="child-card"
      style={[styles.card, isTablet ? styles.tabletCard : styles.phoneCard]}>
      <Avatar avatarId={child.avatarId} size={isTablet ? 80 : 52} />
      <View
        style={[styles.details, {flexBasis: MIN_DETAILS_WIDTH * fontScale}]}>
        <View style={styles.nameRow}>
          <ChildName
            name={child.name}
            size={isTablet ? 24 : 19}
            style={styles.name}
          />
          <StarCount count={child.stars} size={isTablet ? 19 : 16} />
        </View>
        <UsageSummary child={child} />
      </View>
      <View style={[styles.buttons, isTablet && styles.tabletButtons]}>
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
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  phoneCard: {gap: SPACING.sm, padding: SPACING.md},
  tabletCard: {gap: SPACING.lg, minHeight: 124},
  details: {flexGrow: 1, flexShrink: 1, gap: SPACING.xs},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: {maxWidth: '100%'},
  buttons: {flexDirection: 'row', gap: 6},
  tabletButtons: {gap: SPACING.md},
});
