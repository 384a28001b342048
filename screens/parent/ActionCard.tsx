import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CardButton} from '../../components/CardButton';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {Icon, type IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import type {ControlProps} from '../../components/TapTarget';
import {COLORS, OUTLINE, SPACING, TONES, type Tone} from '../../config/theme';

interface ActionCardProps extends ControlProps {
  description: string;
  icon: IconName;
  tone: Tone;
}

export function ActionCard({
  description,
  icon,
  tone,
  ...controlProps
}: ActionCardProps): ReactElement {
  const {isTablet} = useScreenMetrics();
  const isWhite = tone === TONES.white;
  return (
    <CardButton
      {...controlProps}
      tone={tone}
      faceStyle={[
        styles.face,
        isTablet && styles.tabletFace,
        isWhite && styles.outline,
      ]}>
      <IconBadge
        icon={icon}
        size={isTablet ? 62 : 46}
        backgroundColor={isWhite ? tone.tint : COLORS.highlight}
        color={COLORS.textOnTone}
      />
      <View style={styles.text}>
        <AppText
          variant="heading"
          size={isTablet ? 24 : 20}
          color={COLORS.textOnTone}
          maxFontSizeMultiplier={1.6}>
          {controlProps.label}
        </AppText>
        <AppText size={isTablet ? 16 : 14} color={COLORS.textOnTone}>
          {description}
        </AppText>
      </View>
      <Icon name="chevron-right" size={28} color={COLORS.textOnTone} />
    </CardButton>
  );
}

const styles = StyleSheet.create({
  face: {flexDirection: 'row', gap: SPACING.md, padding: SPACING.md},
  tabletFace: {minHeight: 118, gap: SPACING.lg, paddingHorizontal: SPACING.xl},
  outline: OUTLINE,
  text: {flex: 1},
});
