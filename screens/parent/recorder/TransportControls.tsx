import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RoundButton} from '../../../components/RoundButton';
import {DISABLED_OPACITY, SPACING, TONES} from '../../../config/theme';
import type {Recorder} from './useRecorder';

const RECORD_BUTTON_SIZE = 78;
const SIDE_BUTTON_SIZE = 56;

function CaptionedButton(
  props: ComponentProps<typeof RoundButton>,
): ReactElement {
  return (
    <View style={styles.control}>
      <RoundButton {...props} />
      <AppText
        aria-hidden
        variant="label"
        size={14}
        maxFontSizeMultiplier={1.6}
        style={props.isDisabled && styles.disabledCaption}>
        {props.label}
      </AppText>
    </View>
  );
}

interface TransportControlsProps {
  recorder: Recorder;
  onDelete: () => void;
}

/** Play, Record or Stop, and Delete. */
export function TransportControls({
  recorder,
  onDelete,
}: TransportControlsProps): ReactElement {
  const {status, isCustom, hasDraft} = recorder;
  const isRecording = status === 'recording';
  const isPending = status === 'starting' || status === 'saving';
  const isBusy = isRecording || isPending;

  return (
    <View style={styles.row}>
      <CaptionedButton
        label="Play"
        icon="play"
        tone={TONES.blue}
        size={SIDE_BUTTON_SIZE}
        isDisabled={isBusy}
        onPress={recorder.playCurrent}
      />
      <CaptionedButton
        label={isRecording ? 'Stop' : 'Record'}
        icon={isRecording ? 'stop' : 'microphone'}
        tone={isRecording ? TONES.yellow : TONES.pink}
        size={RECORD_BUTTON_SIZE}
        isDisabled={isPending}
        onPress={isRecording ? recorder.stopRecording : recorder.startRecording}
      />
      <CaptionedButton
        label="Delete"
        icon="trash-can-outline"
        tone={TONES.sand}
        size={SIDE_BUTTON_SIZE}
        isDisabled={isBusy || !isCustom || hasDraft}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  control: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  disabledCaption: {opacity: DISABLED_OPACITY},
});
