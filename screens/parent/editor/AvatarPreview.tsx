import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {PopIn} from '../../../components/motion/PopIn';
import {ThaanaText} from '../../../components/ThaanaText';
import {RADII, SPACING, TONES} from '../../../config/theme';
import {getAvatarWord} from '../../../content/avatars';
import type {ChildProfile} from '../../../domain/types';

const AVATAR_SIZE = 190;
const LABEL_WIDTH = 180;

/** The selected animal with its Dhivehi name. */
export function AvatarPreview({
  control,
}: {
  control: Control<ChildProfile>;
}): ReactElement {
  const avatarId = useWatch({control, name: 'avatarId'});
  const {thaana, english} = getAvatarWord(avatarId);
  return (
    <View style={styles.preview}>
      <PopIn key={avatarId}>
        <Avatar avatarId={avatarId} size={AVATAR_SIZE} hasRing />
      </PopIn>
      <View style={{width: LABEL_WIDTH}}>
        <ThaanaText size={48} maxWidth={LABEL_WIDTH}>
          {thaana}
        </ThaanaText>
        <AppText variant="label" size={19} align="center">
          {english}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: TONES.sand.base,
  },
});
