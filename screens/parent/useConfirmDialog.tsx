import {useState, type ComponentProps, type ReactElement} from 'react';
import {ConfirmDialog} from '../../components/ConfirmDialog';

type Confirmation = Omit<ComponentProps<typeof ConfirmDialog>, 'onCancel'>;

interface ConfirmDialogState {
  /** The overlay for ParentPage, or null while no confirmation is pending. */
  confirmDialog: ReactElement | null;
  requestConfirmation: (confirmation: Confirmation) => void;
}

export function useConfirmDialog(): ConfirmDialogState {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const confirmDialog = confirmation && (
    <ConfirmDialog
      {...confirmation}
      onCancel={() => setConfirmation(null)}
      onConfirm={() => {
        setConfirmation(null);
        confirmation.onConfirm();
      }}
    />
  );
  return {confirmDialog, requestConfirmation: setConfirmation};
}
