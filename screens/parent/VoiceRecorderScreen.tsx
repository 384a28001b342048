import {useState, type ReactElement} from 'react';
import {ParentPage} from '../../components/ParentPage';
import type {Topic} from '../../content/topics';
import {useRecordings} from '../../contexts/RecordingsContext';
import type {ScreenProps} from '../routes';
import {ItemGrid} from './recorder/ItemGrid';
import {ItemRecorder} from './recorder/ItemRecorder';
import {
  getNextItem,
  getTopicItems,
  LETTERS_TOPIC,
  type RecordableItem,
} from './recorder/recordableItems';
import {RecorderColumns} from './recorder/RecorderColumns';
import {RecorderDialog} from './recorder/RecorderDialog';
import {TopicTabs} from './recorder/TopicTabs';
import {useMicrophone} from './recorder/useMicrophone';
import {useRecorderLayout} from './recorder/useRecorderLayout';

export function VoiceRecorderScreen({
  navigation,
}: ScreenProps<'VoiceRecorder'>): ReactElement {
  const {isSideBySide} = useRecorderLayout();
  const {recordings} = useRecordings();
  const microphone = useMicrophone();
  const [selectedItem, setSelectedItem] = useState(() =>
    getInitialItem(LETTERS_TOPIC),
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  /** Returns the first item without a recording, so that a parent can resume. */
  function getInitialItem(topic: Topic): RecordableItem {
    const items = getTopicItems(topic);
    return items.find(item => !recordings.has(item.contentId)) ?? items[0];
  }

  function openDialog(item: RecordableItem): void {
    setSelectedItem(item);
    setIsDialogOpen(true);
  }

  const itemRecorder = (
    <ItemRecorder
      key={selectedItem.contentId}
      item={selectedItem}
      microphone={microphone}
      onNext={() => setSelectedItem(getNextItem(selectedItem))}
    />
  );
  const dialog = isDialogOpen && !isSideBySide && (
    <RecorderDialog onClose={() => setIsDialogOpen(false)}>
      {itemRecorder}
    </RecorderDialog>
  );

  return (
    <ParentPage
      title="Voice recordings"
      onBack={navigation.goBack}
      overlay={dialog}>
      <TopicTabs
        selectedTopic={selectedItem.topic}
        onSelect={topic => setSelectedItem(getInitialItem(topic))}
      />
      {isSideBySide ? (
        <RecorderColumns selectedItem={selectedItem} onSelect={setSelectedItem}>
          {itemRecorder}
        </RecorderColumns>
      ) : (
        <ItemGrid topic={selectedItem.topic} onSelect={openDialog} />
      )}
    </ParentPage>
  );
}
