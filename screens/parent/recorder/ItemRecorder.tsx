import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../../config/theme';
import {ItemPrompt} from './ItemPrompt';
import {RecorderActions} from './RecorderActions';
import {StatusBanner} from './StatusBanner';
import {TopicFinish} from './TopicFinish';
import {TransportControls} from './TransportControls';
import type {Recorder} from './useRecorder';
import {useRecorderLayout} from './useRecorderLayout';

interface ItemRecorderProps {
  recorder: Recorder;
  onDelete: () => void;
}

/** Fills its parent. The controls stay in view, and the text above them scrolls. */
export function ItemRecorder({
  recorder,
  onDelete,
}: ItemRecorderProps): ReactElement {
  const {isPromptBesideControls} = useRecorderLayout();
  const {item, status, isCustom} = recorder;

  if (status === 'topic-finished') {
    return <TopicFinish topic={item.topic} onSelect={recorder.selectItem} />;
  }

  const prompt = <ItemPrompt item={item} isCustom={isCustom} />;
  return (
    <View style={styles.recorder}>
      {isPromptBesideControls && (
        <View style={styles.promptColumn}>{prompt}</View>
      )}
      <View style={styles.controlsColumn}>
        <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
          {!isPromptBesideControls && prompt}
          <StatusBanner status={status} />
        </ScrollView>
        <TransportControls recorder={recorder} onDelete={onDelete} />
        <RecorderActions recorder={recorder} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  recorder: {flex: 1, flexDirection: 'row', gap: SPACING.md},
  promptColumn: {flex: 2},
  controlsColumn: {flex: 3, gap: SPACING.md},
  content: {flexGrow: 1, justifyContent: 'center', gap: SPACING.sm},
});
