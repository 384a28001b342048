import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {RoundButton} from '../../../components/RoundButton';
import {SPACING, TONES} from '../../../config/theme';
import type {Recorder} from './useRecorder';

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

/** Play, Record or Stop, and Delete. */
export function TransportControls({
  recorder,
}: {
  recorder: Recorder;
}): ReactElement {
  const {isTablet} = useScreenMetrics();
  const {status, isCustom} = recorder;
  const isRecording = status === 'recording';
  const isPending = status === 'starting' || status === 'saving';
  const isBusy = isRecording || isPending;
  const sideButtonSize = isTablet ? 64 : 56;

  return (
    <View style={styles.row}>
      <CaptionedButton
        label="Play"
        icon="play"
        tone={TONES.blue}
        size={sideButtonSize}
        isDisabled={isBusy}
        onPress={recorder.playCurrent}
      />
      <CaptionedButton
        label={isRecording ? 'Stop' : 'Record'}
        icon={isRecording ? 'stop' : 'microphone'}
        tone={isRecording ? TONES.yellow : TONES.pink}
        size={isTablet ? 92 : 78}
        isDisabled={isPending}
        onPress={isRecording ? recorder.stopRecording : recorder.startRecording}
      />
      <CaptionedButton
        label="Delete"
        icon="trash-can-outline"
        tone={TONES.sand}
        size={sideButtonSize}
        isDisabled={isBusy || !isCustom || status === 'recorded'}
        onPress={recorder.deleteRecording}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  control: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  disabledCaption: {opacity: 0.45},
});
