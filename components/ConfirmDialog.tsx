import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, ScrollView, StyleSheet, Text, View} from 'react-native';
import {COLORS, FONTS, RADII, SPACING, TONES} from '../config/theme';
import {containsThaana} from '../content/orthography';
import {AppText} from './AppText';
import {Button} from './Button';
import {useBackHandler} from './hooks/useBackHandler';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Overlay} from './Overlay';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The heading font has no Thaana, which a child's name in the title can contain. */
function renderTitle(title: string): ReactNode {
  return title.split(/([ ?])/).map((part, index) =>
    containsThaana(part) ? (
      <Text key={index} style={styles.thaana}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

/** Asks before a destructive action. Pass it as the overlay of a ParentPage. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  useBackHandler(onCancel);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay label={title}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <IconBadge
          icon={icon}
          size={64}
          backgroundColor={TONES.coral.tint}
          color={TONES.coral.text}
        />
        <AppText role="heading" variant="title" size={24} align="center">
          {renderTitle(title)}
        </AppText>
        <AppText align="center">{message}</AppText>
        <View style={styles.buttons}>
          <Button
            label={cancelLabel}
            tone={TONES.white}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            tone={TONES.coral}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 460,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.card,
  },
  content: {alignItems: 'center', gap: SPACING.md, padding: SPACING.xl},
  thaana: {fontFamily: FONTS.thaana},
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.sm,
  },
  button: {flexGrow: 1, minWidth: 150, maxWidth: '100%'},
});
