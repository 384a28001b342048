import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {COLORS, RADII, SPACING, TONES} from '../../../config/theme';

/** Shows whether children hear a parent's recording or the bundled clip. */
export function VoiceTag({isCustom}: {isCustom: boolean}): ReactElement {
  const color = isCustom ? COLORS.textOnTone : COLORS.textSecondary;
  return (
    <View style={[styles.tag, isCustom && styles.customTag]}>
      {isCustom && <Icon name="check-bold" size={12} color={color} />}
      <AppText variant="label" size={12} color={color}>
        {isCustom ? 'Custom' : 'Default'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.round,
    backgroundColor: TONES.white.tint,
  },
  customTag: {backgroundColor: TONES.green.base},
});
