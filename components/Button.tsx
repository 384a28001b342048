import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {COLORS, OUTLINE, SPACING, TONES, type Tone} from '../config/theme';
import {AppText} from './AppText';
import {CardButton} from './CardButton';
import {Icon, type IconName} from './Icon';
import type {ControlProps} from './TapTarget';

interface ButtonProps extends ControlProps {
  icon?: IconName;
  tone?: Tone;
}

/** A button for parents, which shows its label as text. */
export function Button({
  icon,
  tone = TONES.teal,
  ...controlProps
}: ButtonProps): ReactElement {
  return (
    <CardButton
      {...controlProps}
      tone={tone}
      faceStyle={[styles.face, tone === TONES.white && styles.outline]}>
      {icon && <Icon name={icon} size={24} color={COLORS.textOnTone} />}
      <AppText
        variant="heading"
        size={19}
        align="center"
        color={COLORS.textOnTone}
        style={styles.text}>
        {controlProps.label}
      </AppText>
    </CardButton>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  outline: OUTLINE,
  text: {flexShrink: 1},
});
