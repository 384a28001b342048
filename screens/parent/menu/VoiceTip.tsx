import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardButton} from '../../../components/CardButton';
import {Icon} from '../../../components/Icon';
import {Picture} from '../../../components/Picture';
import {SPACING, TONES} from '../../../config/theme';

const TITLE = 'Be the voice of the games';

export function VoiceTip({onPress}: {onPress: () => void}): ReactElement {
  return (
    <CardButton
      label={TITLE}
      tone={TONES.sand}
      onPress={onPress}
      style={styles.tip}
      faceStyle={styles.face}>
      <Picture imageId="word-dolphin" size={84} />
      <View style={styles.text}>
        <AppText variant="heading" size={24}>
          {TITLE}
        </AppText>
        <AppText>
          The built-in voice is computer-made. Recording the 24 letters takes
          about three minutes.
        </AppText>
      </View>
      <Icon name="chevron-right" size={28} />
    </CardButton>
  );
}

const styles = StyleSheet.create({
  tip: {flexGrow: 1},
  face: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
});
