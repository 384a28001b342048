import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {ParentPage} from '../../components/ParentPage';
import {useChildren} from '../../contexts/ChildrenContext';
import type {Child} from '../../domain/types';
import type {ScreenProps} from '../routes';
import {Columns} from './Columns';
import {AvatarField} from './editor/AvatarField';
import {AvatarPreview} from './editor/AvatarPreview';
import {ChildDataPanel} from './editor/ChildDataPanel';
import {DailyLimitField} from './editor/DailyLimitField';
import {NameField} from './editor/NameField';
import {useChildForm} from './editor/useChildForm';
import {FooterButton} from './FooterButton';
import {useConfirmDialog} from './useConfirmDialog';

export function ChildEditorScreen({
  navigation,
  route,
}: ScreenProps<'ChildEditor'>): ReactElement {
  const {childId} = route.params;
  const {children, addChild, updateChild, resetStars, deleteChild} =
    useChildren();
  const child = children.find(({id}) => id === childId);
  const {isTablet, isLandscape} = useScreenMetrics();
  const {confirmDialog, requestConfirmation} = useConfirmDialog();
  const [isClosing, setIsClosing] = useState(false);
  const {form, hasUnsavedChanges} = useChildForm(child, isClosing);
  const scrollRef = useRef<ScrollView>(null);
  const hasStartedWriteRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, () =>
    requestConfirmation({
      icon: 'pencil-off',
      title: 'Leave without saving?',
      message: 'The changes that you made here will be lost.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      onConfirm: () => setIsClosing(true),
    }),
  );

  // Leaves in an effect, once a render has turned usePreventRemove off.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  async function writeAndClose(write: () => Promise<boolean>): Promise<void> {
    if (hasStartedWriteRef.current) {
      return;
    }
    hasStartedWriteRef.current = true;
    if (await write()) {
      setIsClosing(true);
    } else {
      hasStartedWriteRef.current = false;
    }
  }

  function confirmResetStars({id}: Child): void {
    requestConfirmation({
      icon: 'star-off',
      title: 'Reset stars?',
      message:
        'Stars go back to 0, and the stickers that they unlocked are locked again. Learning progress stays.',
      confirmLabel: 'Reset',
      onConfirm: () => resetStars(id),
    });
  }

  function confirmDeleteChild({id, name}: Child): void {
    requestConfirmation({
      icon: 'trash-can',
      title: `Delete ${name}?`,
      message:
        'Their stars, stickers, progress and play time will be deleted. This cannot be undone.',
      confirmLabel: 'Delete',
      onConfirm: () => writeAndClose(() => deleteChild(id)),
    });
  }

  const saveProfile = form.handleSubmit(
    profile =>
      writeAndClose(() =>
        child ? updateChild(child.id, profile) : addChild(profile),
      ),
    () => scrollRef.current?.scrollTo({y: 0}),
  );
  const saveButton = (
    <FooterButton label="Save" icon="check-bold" onPress={saveProfile} />
  );
  // On a landscape phone, the keyboard and a footer would hide the name field.
  const hasFooter = isTablet || !isLandscape;

  return (
    <ParentPage
      title={childId ? 'Edit child' : 'Add child'}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={hasFooter && saveButton}
      overlay={confirmDialog}>
      <Columns
        left={
          <>
            <NameField control={form.control} />
            <AvatarField control={form.control} />
          </>
        }
        right={
          <>
            {isTablet && isLandscape && !childId && (
              <AvatarPreview control={form.control} />
            )}
            <DailyLimitField control={form.control} />
            {!hasFooter && saveButton}
            {child && (
              <ChildDataPanel
                starCount={child.stars}
                onResetStars={() => confirmResetStars(child)}
                onDelete={() => confirmDeleteChild(child)}
              />
            )}
          </>
        }
      />
    </ParentPage>
  );
}
