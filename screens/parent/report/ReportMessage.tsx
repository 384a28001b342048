import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Panel} from '../../../components/Panel';
import {Picture} from '../../../components/Picture';
import {COLORS, RADII, SPACING, TONES} from '../../../config/theme';

interface ReportMessageProps {
  imageId: string;
  title: string;
  message: string;
  children: ReactNode;
}

/** Fills the page when there is no report to show. */
export function ReportMessage({
  imageId,
  title,
  message,
  children,
}: ReportMessageProps): ReactElement {
  const {width, height, isLandscape, isTablet} = useScreenMetrics();
  const pictureSize = Math.min(width, height) * 0.28;
  return (
    <Panel style={[styles.panel, isLandscape && styles.landscapePanel]}>
      <View style={[styles.circle, {padding: pictureSize * 0.22}]}>
        <Picture imageId={imageId} size={pictureSize} />
      </View>
      <View style={styles.details}>
        <AppText
          role="heading"
          variant="heading"
          size={isTablet ? 34 : 24}
          align="center">
          {title}
        </AppText>
        <AppText size={isTablet ? 19 : 16} align="center">
          {message}
        </AppText>
        {children}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    backgroundColor: TONES.teal.tint,
  },
  landscapePanel: {flexDirection: 'row', gap: SPACING.xxl},
  circle: {borderRadius: RADII.round, backgroundColor: COLORS.card},
  details: {
    flexShrink: 1,
    maxWidth: 380,
    alignItems: 'center',
    gap: SPACING.md,
  },
});
