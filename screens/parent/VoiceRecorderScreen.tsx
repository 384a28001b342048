import {usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ParentPage} from '../../components/ParentPage';
import type {Topic} from '../../content/topics';
import {useRecordings} from '../../contexts/RecordingsContext';
import type {ScreenProps} from '../routes';
import {ItemGrid} from './recorder/ItemGrid';
import {ItemRecorder} from './recorder/ItemRecorder';
import {getInitialItem, type RecordableItem} from './recorder/recordableItems';
import {RecorderColumns} from './recorder/RecorderColumns';
import {RecorderDialog} from './recorder/RecorderDialog';
import {TopicTabs} from './recorder/TopicTabs';
import {useRecorder} from './recorder/useRecorder';
import {useRecorderLayout} from './recorder/useRecorderLayout';
import {useConfirmDialog} from './useConfirmDialog';

export function VoiceRecorderScreen({
  navigation,
}: ScreenProps<'VoiceRecorder'>): ReactElement {
  const {isSideBySide} = useRecorderLayout();
  const {recordings} = useRecordings();
  const {confirmDialog, requestConfirmation} = useConfirmDialog();
  const recorder = useRecorder();
  const [isItemOpen, setIsItemOpen] = useState(false);
  const {item: selectedItem, hasDraft} = recorder;

  usePreventRemove(hasDraft, ({data}) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  /** Calls onConfirm at once when there is no draft to lose. */
  function confirmDiscard(onConfirm: () => void): void {
    if (!hasDraft) {
      onConfirm();
      return;
    }
    requestConfirmation({
      icon: 'microphone-off',
      title: 'Discard this recording?',
      message: 'You have not tapped Keep, so it will be lost.',
      cancelLabel: 'Not yet',
      confirmLabel: 'Discard',
      onConfirm,
    });
  }

  function confirmDelete(): void {
    requestConfirmation({
      icon: 'trash-can',
      title: 'Delete this recording?',
      message: `Your children will hear the default voice for “${selectedItem.title}” again.`,
      confirmLabel: 'Delete',
      onConfirm: recorder.deleteRecording,
    });
  }

  function selectTopic(topic: Topic): void {
    confirmDiscard(() =>
      recorder.selectItem(getInitialItem(topic, recordings)),
    );
  }

  function openItem(item: RecordableItem): void {
    confirmDiscard(() => {
      recorder.selectItem(item);
      setIsItemOpen(true);
    });
  }

  function closeItem(): void {
    confirmDiscard(() => {
      recorder.discardDraft();
      setIsItemOpen(false);
    });
  }

  const itemRecorder = (
    <ItemRecorder
      key={selectedItem.contentId}
      recorder={recorder}
      onDelete={confirmDelete}
    />
  );
  const recorderDialog = !isSideBySide && (isItemOpen || hasDraft) && (
    <RecorderDialog onClose={closeItem}>{itemRecorder}</RecorderDialog>
  );

  return (
    <ParentPage
      title="Voice recordings"
      onBack={navigation.goBack}
      overlay={confirmDialog ?? recorderDialog}>
      <TopicTabs selectedTopic={selectedItem.topic} onSelect={selectTopic} />
      {isSideBySide ? (
        <RecorderColumns selectedItem={selectedItem} onSelect={openItem}>
          {itemRecorder}
        </RecorderColumns>
      ) : (
        <ItemGrid topic={selectedItem.topic} onSelect={openItem} />
      )}
    </ParentPage>
  );
}
