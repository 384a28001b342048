import {chunk} from 'es-toolkit/array';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {CheckBadge} from '../../../components/CheckBadge';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Panel} from '../../../components/Panel';
import {TapTarget} from '../../../components/TapTarget';
import {
  COLORS,
  PRESSED_SCALE,
  RADII,
  SPACING,
  TONES,
} from '../../../config/theme';
import {AVATAR_IDS} from '../../../content/avatars';
import type {ChildProfile} from '../../../domain/types';

/** The avatar's size as a fraction of the screen's shorter side. */
const TABLET_SIZE_RATIO = 0.1;
/** The avatar's size as a fraction of a page column's width. */
const PHONE_SIZE_RATIO = 0.17;

export function AvatarField({
  control,
}: {
  control: Control<ChildProfile>;
}): ReactElement {
  const {field} = useController({control, name: 'avatarId'});
  const {width, height, insets, isTablet, isLandscape} = useScreenMetrics();
  const columnWidth =
    (width - insets.left - insets.right) / (isLandscape ? 2 : 1);
  const size = Math.floor(
    isTablet
      ? Math.min(width, height) * TABLET_SIZE_RATIO
      : columnWidth * PHONE_SIZE_RATIO,
  );
  const avatarsPerRow = isTablet && !isLandscape ? 6 : 4;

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
        {chunk(AVATAR_IDS, avatarsPerRow).map(avatarIds => (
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
  pressed: {transform: [{scale: PRESSED_SCALE}]},
});
