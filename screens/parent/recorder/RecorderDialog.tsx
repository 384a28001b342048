import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useBackHandler} from '../../../components/hooks/useBackHandler';
import {useForegroundTimeout} from '../../../components/hooks/useForegroundTimeout';
import {PopIn} from '../../../components/motion/PopIn';
import {Overlay} from '../../../components/Overlay';
import {RoundButton} from '../../../components/RoundButton';
import {COLORS, RADII, SPACING} from '../../../config/theme';
import {DOUBLE_TAP_MS} from './useRecorder';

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
  // The second tap of a double tap on a tile must not reach Record or Delete.
  const [isLocked, setIsLocked] = useState(true);
  useForegroundTimeout(() => setIsLocked(false), DOUBLE_TAP_MS);

  return (
    <Overlay label="Recorder">
      <PopIn
        initialScale={0.95}
        style={[styles.dialog, isLocked && styles.locked]}>
        <ScrollView contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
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
    flexShrink: 1,
    width: '100%',
    maxWidth: 660,
    borderRadius: RADII.xl,
    overflow: 'hidden',
    backgroundColor: COLORS.card,
  },
  locked: {pointerEvents: 'box-only'},
  content: {padding: SPACING.md},
  closeButton: {position: 'absolute', top: 20, left: 20},
});
