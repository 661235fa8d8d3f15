import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect } from 'react';
import { Modal } from 'react-native';

import { AppCoveredContext } from '@/context/AppCoveredContext';

interface FullScreenModalProps {
  isOpen: boolean;
  /** Called by Android's back button, and when another screen opens. */
  onClose: () => void;
  /** A `Screen`. It is mounted only while the modal is open. */
  children: ReactNode;
}

/** A screen that belongs to one component, and so needs no route. */
export function FullScreenModal({ isOpen, onClose, children }: FullScreenModalProps) {
  const isAppCovered = useContext(AppCoveredContext);
  const navigation = useContext(NavigationContext);

  // A tapped notification can open another screen, which the modal would otherwise cover.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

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
