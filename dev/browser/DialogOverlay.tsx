import type { ReactNode } from 'react';
import { Modal } from 'react-native';

/** A sheet is a modal, and only a later modal can cover it and take its focus. */
export function DialogOverlay({ children }: { children: ReactNode }): ReactNode {
  return (
    <Modal transparent aria-label="Choose a date">
      {children}
    </Modal>
  );
}
