import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, Text} from 'react-native';
import {COLORS, FONTS, TONES} from '../config/theme';
import {splitGraphemes} from '../content/orthography';
import {AppText, type AppTextProps} from './AppText';
import {
  fitThaanaSize,
  THAANA_LINE_HEIGHT_EM,
  THAANA_PADDING_EM,
} from './thaanaMetrics';

/** The font draws its glyphs this far below the center of the line box. */
const GLYPH_OFFSET_EM = 0.05;

interface ThaanaTextProps extends Omit<AppTextProps, 'variant'> {
  children: string;
  size: number;
  /** Reduces the font size until the text fits this width on one line. */
  maxWidth?: number;
  /** Colours the first occurrence of this letter, with its mark. */
  highlightedGlyph?: string;
}

function highlightGlyph(text: string, glyph: string): ReactNode {
  const startIndex = text.indexOf(glyph);
  const [grapheme] = splitGraphemes(text.slice(startIndex));
  return (
    <>
      {text.slice(0, startIndex)}
      <Text style={styles.highlight}>{grapheme}</Text>
      {text.slice(startIndex + grapheme.length)}
    </>
  );
}

export function ThaanaText({
  children,
  size,
  maxWidth = Infinity,
  highlightedGlyph,
  style,
  ...textProps
}: ThaanaTextProps): ReactElement {
  const fontSize = fitThaanaSize(children, size, maxWidth);
  return (
    <AppText
      align="center"
      color={COLORS.text}
      size={fontSize}
      style={[
        styles.text,
        {
          lineHeight: fontSize * THAANA_LINE_HEIGHT_EM,
          paddingHorizontal: fontSize * THAANA_PADDING_EM,
          top: -fontSize * GLYPH_OFFSET_EM,
        },
        style,
      ]}
      {...textProps}>
      {highlightedGlyph ? highlightGlyph(children, highlightedGlyph) : children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Android 15 can clip right-to-left text whose view is only as wide as the text.
  text: {
    alignSelf: 'stretch',
    fontFamily: FONTS.thaana,
    writingDirection: 'rtl',
  },
  highlight: {color: TONES.pink.text},
});
