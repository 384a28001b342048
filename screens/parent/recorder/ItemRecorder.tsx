import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../config/theme';
import {ItemPrompt} from './ItemPrompt';
import type {RecordableItem} from './recordableItems';
import {RecorderActions} from './RecorderActions';
import {StatusBanner} from './StatusBanner';
import {TransportControls} from './TransportControls';
import type {Microphone} from './useMicrophone';
import {useRecorder} from './useRecorder';
import {useRecorderLayout} from './useRecorderLayout';

interface ItemRecorderProps {
  item: RecordableItem;
  microphone: Microphone;
  onNext: () => void;
}

export function ItemRecorder({
  item,
  microphone,
  onNext,
}: ItemRecorderProps): ReactElement {
  const recorder = useRecorder(item.contentId, microphone);
  const hasTwoColumns = useRecorderLayout().isPromptBesideControls;

  return (
    <View style={[styles.recorder, hasTwoColumns && styles.columns]}>
      <View style={hasTwoColumns ? styles.promptColumn : styles.promptRow}>
        <ItemPrompt item={item} isCustom={recorder.isCustom} />
      </View>
      <View style={[styles.controls, hasTwoColumns && styles.controlsColumn]}>
        <StatusBanner status={recorder.status} />
        <TransportControls recorder={recorder} />
        <RecorderActions recorder={recorder} onNext={onNext} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  recorder: {flexGrow: 1, gap: SPACING.md},
  columns: {flexDirection: 'row'},
  promptRow: {flexGrow: 1},
  promptColumn: {flex: 2},
  controls: {gap: SPACING.md},
  controlsColumn: {flex: 3},
});
