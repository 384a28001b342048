import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {SPACING, TONES} from '../../../config/theme';
import type {Recorder} from './useRecorder';

interface RecorderActionsProps {
  recorder: Recorder;
  onNext: () => void;
}

/** Discard replaces Next while there is a draft, so that none is lost unnoticed. */
export function RecorderActions({
  recorder,
  onNext,
}: RecorderActionsProps): ReactElement {
  const {status} = recorder;
  if (status === 'denied') {
    return (
      <Button
        label="Open Settings"
        icon="cog"
        onPress={recorder.openSettings}
      />
    );
  }

  const hasDraft = status === 'recorded';
  return (
    <View style={styles.row}>
      <Button
        label="Keep"
        icon="check-bold"
        tone={hasDraft ? TONES.green : TONES.white}
        isDisabled={!hasDraft}
        onPress={recorder.keepDraft}
        style={styles.button}
      />
      {hasDraft ? (
        <Button
          label="Discard"
          icon="close"
          tone={TONES.white}
          onPress={recorder.discardDraft}
          style={styles.button}
        />
      ) : (
        <Button
          label="Next"
          icon="skip-next"
          tone={status === 'kept' ? TONES.teal : TONES.white}
          isDisabled={status === 'recording' || status === 'saving'}
          onPress={onNext}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, minWidth: 132, maxWidth: '100%'},
});
