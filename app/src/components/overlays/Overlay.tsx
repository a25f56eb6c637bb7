import { createContext, useContext, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { afterDismissal, useOverlays } from '@/services/overlays';
import { HasShownContext } from '../keyboard';

export interface OverlayProps {
  label: string;
  /** Escape, or Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** How many overlays are on their way out. */
let leaving = 0;

function NativeModal({ label, onClose, children }: OverlayProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const [hasShown, setHasShown] = useState(false);
  useLayoutEffect(() => {
    // It may be taking another's place, as a form does when its row has loaded.
    const show = (): void => setIsVisible(true);
    if (leaving > 0) afterDismissal(show);
    else show();
    return () => {
      leaving += 1;
      afterDismissal(() => (leaving -= 1));
    };
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      aria-label={label}
      onShow={() => setHasShown(true)}
      onRequestClose={onClose}
    >
      <HasShownContext value={hasShown}>{children}</HasShownContext>
    </Modal>
  );
}

const LayersBelow = createContext(0);

/** The layer over the whole app that holds a sheet or a question. */
export function Overlay(props: OverlayProps): ReactElement | null {
  const layer = useContext(LayersBelow) + 1;
  // iOS shows no dialog from one that is still on its way in, as when the user comes back to stacked sheets.
  const mayShow = useContext(HasShownContext);
  if (useOverlays(({ mostLayers }) => layer > mostLayers) || !mayShow) return null;
  return (
    <LayersBelow value={layer}>
      <NativeModal {...props} />
    </LayersBelow>
  );
}
