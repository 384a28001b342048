import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {CardButton} from '../../../components/CardButton';
import {ChildName} from '../../../components/ChildName';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Icon} from '../../../components/Icon';
import {StarCount} from '../../../components/StarCount';
import {OUTLINE, SPACING, TONES} from '../../../config/theme';
import type {Child} from '../../../domain/types';
import {UsageSummary} from '../UsageSummary';

interface ChildCardProps {
  child: Child;
  onOpenReport: () => void;
  onEdit: () => void;
}

/** Two buttons side by side: the summary opens the report, the pencil the editor. */
export function ChildCard({
  child,
  onOpenReport,
  onEdit,
}: ChildCardProps): ReactElement {
  const {isTablet, gap, targetSize} = useScreenMetrics();
  const iconSize = isTablet ? 30 : 22;
  return (
    <View testID="child-card" style={styles.row}>
      <CardButton
        label={`Progress report for ${child.name}`}
        onPress={onOpenReport}
        style={styles.summary}
        faceStyle={[styles.face, {gap, padding: gap}]}>
        <Avatar avatarId={child.avatarId} size={isTablet ? 76 : 48} />
        <View style={styles.details}>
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
        <Icon name="chart-bar" size={iconSize} color={TONES.pink.text} />
      </CardButton>
      <CardButton
        label={`Edit ${child.name}`}
        onPress={onEdit}
        style={{width: targetSize}}
        faceStyle={styles.face}>
        <Icon name="pencil" size={iconSize} color={TONES.pink.text} />
      </CardButton>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  summary: {flex: 1},
  face: {flexDirection: 'row', ...OUTLINE},
  details: {flex: 1, gap: SPACING.xs},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  name: {flexGrow: 1, flexShrink: 1},
});
