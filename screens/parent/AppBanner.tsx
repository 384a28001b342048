import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import appConfig from '../../app.json';
import {AppText, FontScalingContext} from '../../components/AppText';
import {Logo} from '../../components/Logo';
import {RADII, SPACING, TONES} from '../../config/theme';

/** The logo and version, in a panel that fills the free height of the page. */
export function AppBanner({logoHeight}: {logoHeight: number}): ReactElement {
  return (
    <View style={styles.banner}>
      <FontScalingContext value={false}>
        <Logo height={logoHeight} />
      </FontScalingContext>
      <AppText variant="caption">Version {appConfig.expo.version}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: TONES.teal.tint,
  },
});
