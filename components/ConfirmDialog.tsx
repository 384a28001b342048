import {useEffect, type ReactElement} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {COLORS, RADII, SPACING, TONES} from '../config/theme';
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
          {title}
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
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.sm,
  },
  button: {flexGrow: 1, minWidth: 150, maxWidth: '100%'},
});
