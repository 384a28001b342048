import {createContext, use, type ReactElement} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import {COLORS, FONTS} from '../config/theme';

/** True on parent screens, whose text follows the system font size. */
export const FontScalingContext = createContext(false);

export const MAX_FONT_SCALE = 2;

// Baloo 2 has a 1.6 em line box, and iOS clips glyphs at a smaller lineHeight,
// so headings take up less height through a negative margin.
const HEADING = {fontFamily: FONTS.heading, lineHeightEm: 1.6, marginEm: -0.15};
const BODY = {fontFamily: FONTS.body, lineHeightEm: 1.35, marginEm: 0};

const VARIANTS = {
  title: {...HEADING, size: 28, color: COLORS.text},
  heading: {...HEADING, size: 21, color: COLORS.text},
  label: {...BODY, fontFamily: FONTS.bodyBold, size: 16, color: COLORS.text},
  body: {...BODY, size: 16, color: COLORS.textSecondary},
  caption: {...BODY, size: 14, color: COLORS.textSecondary},
};

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  size?: number;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  size = VARIANTS[variant].size,
  color = VARIANTS[variant].color,
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {fontFamily, lineHeightEm, marginEm} = VARIANTS[variant];
  const textStyle: TextStyle = {
    color,
    fontFamily,
    fontSize: size,
    lineHeight: size * lineHeightEm,
    marginVertical: size * marginEm,
    textAlign: align,
  };
  return (
    <Text
      allowFontScaling={use(FontScalingContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
