import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText, MAX_FONT_SCALE} from '../../../components/AppText';
import {useAnnouncement} from '../../../components/hooks/useAnnouncement';
import {Panel} from '../../../components/Panel';
import {COLORS, FONTS, RADII, SPACING, TONES} from '../../../config/theme';
import {containsThaana} from '../../../content/orthography';
import {getNameLength, MAX_NAME_LENGTH} from '../../../domain/childProfile';
import type {ChildProfile} from '../../../domain/types';

export function NameField({
  control,
}: {
  control: Control<ChildProfile>;
}): ReactElement {
  const {field, fieldState} = useController({control, name: 'name'});
  const {error} = fieldState;
  const captionColor = error ? TONES.coral.text : COLORS.textSecondary;
  useAnnouncement(error?.message ?? null);
  return (
    <Panel title="Name" style={styles.panel}>
      <TextInput
        ref={field.ref}
        accessibilityLabel="Name"
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          containsThaana(field.value) && styles.thaanaInput,
          error && styles.invalidInput,
        ]}
      />
      <View style={styles.captions}>
        <AppText variant="caption" color={captionColor} style={styles.message}>
          {error?.message ?? 'A nickname is fine.'}
        </AppText>
        <AppText variant="caption" color={captionColor}>
          {getNameLength(field.value)}/{MAX_NAME_LENGTH}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: SPACING.sm},
  input: {
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.sm,
    borderColor: TONES.teal.edge,
    backgroundColor: COLORS.page,
    color: COLORS.text,
    fontFamily: FONTS.bodyBold,
    fontSize: 20,
    textAlign: 'left',
  },
  thaanaInput: {fontFamily: FONTS.thaana, fontSize: 24, textAlign: 'right'},
  invalidInput: {
    borderColor: TONES.coral.text,
    backgroundColor: TONES.coral.tint,
  },
  captions: {flexDirection: 'row', gap: SPACING.md},
  message: {flex: 1},
});
