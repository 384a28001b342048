import {chunk} from 'es-toolkit/array';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {CheckBadge} from '../../../components/CheckBadge';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Panel} from '../../../components/Panel';
import {TapTarget} from '../../../components/TapTarget';
import {COLORS, RADII, SPACING, TONES} from '../../../config/theme';
import {AVATAR_IDS} from '../../../content/avatars';
import type {ChildProfile} from '../../../domain/types';

const AVATARS_PER_ROW = 4;
/** The part of a page column's width that one row of avatars fills. */
const ROW_FILL_RATIO = 0.68;

export function AvatarField({
  control,
}: {
  control: Control<ChildProfile>;
}): ReactElement {
  const {field} = useController({control, name: 'avatarId'});
  const {width, insets, isTablet, isLandscape} = useScreenMetrics();
  const columnWidth =
    (width - insets.left - insets.right) / (isLandscape ? 2 : 1);
  const size = Math.floor((columnWidth * ROW_FILL_RATIO) / AVATARS_PER_ROW);

  function renderOption(avatarId: number): ReactElement {
    const isSelected = avatarId === field.value;
    return (
      <TapTarget
        key={avatarId}
        role="radio"
        label={`Avatar ${avatarId}`}
        isSelected={isSelected}
        onPress={() => field.onChange(avatarId)}>
        {isPressed => (
          <View
            style={[
              styles.ring,
              isSelected && styles.selectedRing,
              isPressed && styles.pressed,
            ]}>
            <Avatar avatarId={avatarId} size={size} />
            {isSelected && <CheckBadge size={isTablet ? 34 : 24} />}
          </View>
        )}
      </TapTarget>
    );
  }

  return (
    <Panel title="Animal" style={styles.panel}>
      <View role="radiogroup" aria-label="Animal" style={styles.grid}>
        {chunk(AVATAR_IDS, AVATARS_PER_ROW).map(avatarIds => (
          <View key={avatarIds[0]} style={styles.row}>
            {avatarIds.map(renderOption)}
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: SPACING.sm},
  grid: {gap: SPACING.xs},
  row: {flexDirection: 'row', justifyContent: 'space-around'},
  ring: {
    padding: 1,
    borderWidth: 3,
    borderRadius: RADII.round,
    borderColor: COLORS.card,
  },
  selectedRing: {borderColor: TONES.green.edge},
  pressed: {transform: [{scale: 0.93}]},
});
