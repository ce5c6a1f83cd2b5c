import { useState, type ReactNode } from 'react';
import { ConfirmDialog, type ConfirmOptions } from '../components/writes/ConfirmDialog';

interface ConfirmDialogControls {
  openDialog: () => void;
  /** Render it anywhere in the calling component. */
  dialog: ReactNode;
}

export const useConfirmDialog = (options: ConfirmOptions): ConfirmDialogControls => {
  const [isOpen, setIsOpen] = useState(false);
  return {
    openDialog: () => setIsOpen(true),
    dialog: isOpen && <ConfirmDialog {...options} onClose={() => setIsOpen(false)} />,
  };
};
