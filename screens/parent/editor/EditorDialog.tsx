import type {ReactElement} from 'react';
import {ConfirmDialog} from '../../../components/ConfirmDialog';

const DIALOGS = {
  discard: {
    icon: 'pencil-off',
    title: 'Leave without saving?',
    message: 'The changes that you made here will be lost.',
    cancelLabel: 'Keep editing',
    confirmLabel: 'Discard',
  },
  resetStars: {
    icon: 'star-off',
    title: 'Reset stars?',
    message:
      'Stars go back to 0, and the stickers that they unlocked are locked again. Learning progress stays.',
    confirmLabel: 'Reset',
  },
  deleteChild: {
    icon: 'trash-can',
    title: 'Delete this child?',
    message:
      'Their stars, stickers, progress and play time will be deleted. This cannot be undone.',
    confirmLabel: 'Delete',
  },
} as const;

export type EditorDialogId = keyof typeof DIALOGS;

interface EditorDialogProps {
  dialogId: EditorDialogId;
  onConfirm: () => void;
  onClose: () => void;
}

export function EditorDialog({
  dialogId,
  onConfirm,
  onClose,
}: EditorDialogProps): ReactElement {
  return (
    <ConfirmDialog
      {...DIALOGS[dialogId]}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
    />
  );
}
