import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { afterDismissal } from '@/services/overlays';

export interface OverlayProps {
  label: string;
  /** Escape, or Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** The layer over the whole app that holds a sheet or a question. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  // It may be taking another's place, as a form does when its row has loaded.
  const [isVisible, setIsVisible] = useState(Platform.OS !== 'ios');
  useEffect(() => afterDismissal(() => setIsVisible(true)), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
