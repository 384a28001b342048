import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/Button';
import {SPACING, TONES} from '../../../config/theme';
import type {Recorder} from './useRecorder';

// Multiplied by the font scale, these fit a large label on one line.
const SHORT_BUTTON_WIDTH = 64;
const LONG_BUTTON_WIDTH = 90;

/** Discard replaces Next while there is a draft, so that none is lost unnoticed. */
export function RecorderActions({
  recorder,
}: {
  recorder: Recorder;
}): ReactElement {
  const {fontScale} = useWindowDimensions();
  const {status, hasDraft} = recorder;
  if (status === 'denied') {
    return <Button label="Open Settings" onPress={recorder.openSettings} />;
  }

  return (
    <View style={styles.row}>
      <Button
        label="Keep"
        tone={hasDraft ? TONES.green : TONES.white}
        isDisabled={!hasDraft}
        onPress={recorder.keepDraft}
        style={[styles.button, {width: SHORT_BUTTON_WIDTH * fontScale}]}
      />
      {hasDraft ? (
        <Button
          label="Discard"
          tone={TONES.white}
          onPress={recorder.discardDraft}
          style={[styles.button, {width: LONG_BUTTON_WIDTH * fontScale}]}
        />
      ) : (
        <Button
          label="Next"
          tone={status === 'kept' ? TONES.teal : TONES.white}
          isDisabled={status === 'recording' || status === 'saving'}
          onPress={recorder.selectNextItem}
          style={[styles.button, {width: SHORT_BUTTON_WIDTH * fontScale}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, minWidth: 132},
});
