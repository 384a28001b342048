import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useBackHandler} from '../../../components/hooks/useBackHandler';
import {PopIn} from '../../../components/motion/PopIn';
import {Overlay} from '../../../components/Overlay';
import {RoundButton} from '../../../components/RoundButton';
import {COLORS, RADII, SPACING} from '../../../config/theme';

interface RecorderDialogProps {
  onClose: () => void;
  children: ReactNode;
}

/** The phone layout: the recorder covers the list. */
export function RecorderDialog({
  onClose,
  children,
}: RecorderDialogProps): ReactElement {
  useBackHandler(onClose);

  return (
    <Overlay label="Recorder">
      <PopIn initialScale={0.95} style={styles.dialog}>
        {children}
        <RoundButton
          label="Close"
          icon="close"
          size={44}
          onPress={onClose}
          style={styles.closeButton}
        />
      </PopIn>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flex: 1,
    width: '100%',
    maxWidth: 660,
    maxHeight: 580,
    padding: SPACING.md,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.card,
  },
  closeButton: {position: 'absolute', top: 20, left: 20},
});
