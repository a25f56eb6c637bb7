import { Platform } from 'react-native';
import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** The action's own verb, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** A second way to go on, between cancelling and confirming. */
  alternativeLabel?: string;
}

type Reply = 'confirm' | 'alternative' | 'cancel';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface Overlays {
  question?: Question & { reply(reply: Reply): void };
  toast?: Toast;
  /** The open sheets, lowest first. iOS shows a dialog only from the topmost. */
  sheets: string[];
  /** How many overlays may stand on top of each other. */
  mostLayers: number;
}

export const useOverlays = create<Overlays>(() => ({ sheets: [], mostLayers: Infinity }));

/** iOS ignores a dialog that opens or closes while another is on its way out, so there `next` waits a moment. */
export function afterDismissal(next: () => void): void {
  if (Platform.OS === 'ios') setTimeout(next, 80);
  else next();
}

/**
 * For a change that may remove several overlays at once. iOS would close only the top one and leave the rest over the
 * app for good, so there they are first taken down from the top. Those that outlive the change come back.
 */
export async function whileUnstacked(change: () => void): Promise<void> {
  const { sheets, question } = useOverlays.getState();
  const layers = sheets.length + (question ? 1 : 0);
  if (Platform.OS !== 'ios' || layers < 2) return change();
  for (let left = layers - 1; left > 0; left--) {
    useOverlays.setState(({ mostLayers }) => ({ mostLayers: Math.min(mostLayers, left) }));
    await new Promise<void>(afterDismissal);
  }
  change();
  afterDismissal(() => useOverlays.setState({ mostLayers: Infinity }));
}

export function ask(question: Question): Promise<Reply> {
  useOverlays.getState().question?.reply('cancel');
  return new Promise((resolve) => {
    const reply = (answer: Reply): void => {
      useOverlays.setState({ question: undefined });
      afterDismissal(() => resolve(answer));
    };
    useOverlays.setState({ question: { ...question, reply } });
  });
}

export const confirm = async (question: Question): Promise<boolean> => (await ask(question)) === 'confirm';

export const showToast = (toast: Toast | undefined): void => useOverlays.setState({ toast });

export function closeOverlays(): void {
  useOverlays.getState().question?.reply('cancel');
  showToast(undefined);
}
