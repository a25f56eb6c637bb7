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
}

export const useOverlays = create<Overlays>(() => ({ sheets: [] }));

/** iOS ignores a dialog that opens or closes while another is on its way out, so there `next` waits a moment. */
export function afterDismissal(next: () => void): void {
  if (Platform.OS === 'ios') setTimeout(next, 80);
  else next();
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
