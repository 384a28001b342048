import type {ReactElement, ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {COLORS, SPACING} from '../config/theme';
import {AppText, FontScalingContext} from './AppText';
import {Header} from './Header';
import {useScreenMetrics} from './hooks/useScreenMetrics';

interface ParentPageProps {
  title: string;
  onBack: () => void;
  /** The scrolling content, laid out as a column with gaps. */
  children: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** A dialog that covers the page. */
  overlay?: ReactNode;
  /** Drawn behind the header and the content. */
  backdrop?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** Returns the horizontal space between the safe area and the page's content. */
export function usePageMargin(): number {
  return useScreenMetrics().isTablet ? SPACING.xxl : SPACING.md;
}

export function ParentPage({
  title,
  onBack,
  children,
  footer,
  overlay,
  backdrop,
  scrollRef,
}: ParentPageProps): ReactElement {
  const {insets, isTablet} = useScreenMetrics();
  const gap = isTablet ? SPACING.xl : SPACING.md;
  const margin = usePageMargin();
  const padding = {
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
  };

  return (
    <FontScalingContext value>
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={Boolean(overlay)}
        style={styles.page}>
        {backdrop}
        <Header onBack={onBack}>
          <AppText
            role="heading"
            variant="title"
            size={isTablet ? 32 : 23}
            color={COLORS.textOnTone}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={styles.title}>
            {title}
          </AppText>
        </Header>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            padding,
            {
              gap,
              paddingTop: gap,
              paddingBottom: footer ? gap : insets.bottom + gap,
            },
          ]}>
          {children}
        </ScrollView>
        {footer && (
          <View
            style={[
              styles.footer,
              padding,
              {paddingBottom: Math.max(insets.bottom, SPACING.md)},
            ]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {overlay}
    </FontScalingContext>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: COLORS.page},
  title: {flex: 1},
  content: {flexGrow: 1},
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1.5,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
});
