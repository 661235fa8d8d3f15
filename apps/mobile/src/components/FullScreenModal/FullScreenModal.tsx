import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { Modal } from 'react-native';

import { AppCoveredContext } from '@/context/AppCoveredContext';

interface FullScreenModalProps {
  isOpen: boolean;
  /** Called by Android's back button. */
  onClose: () => void;
  /** A `Screen`. It is mounted only while the modal is open. */
  children: ReactNode;
}

/** A screen that belongs to one component, and so needs no route. */
export function FullScreenModal({ isOpen, onClose, children }: FullScreenModalProps) {
  const isAppCovered = useContext(AppCoveredContext);

  return (
    <Modal
      visible={isOpen && !isAppCovered}
      onRequestClose={onClose}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* The modal covers the tab bar, so its screen must keep clear of the bottom inset. */}
      <TabBarLayoutContext value={undefined}>{children}</TabBarLayoutContext>
    </Modal>
  );
}
