import { useState, type ReactNode } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/services/overlays';
import type * as Sheets from './sheets';

interface Pasting {
  /** For the button that opens the sheet. */
  action: { label: string; onPress(): void };
  sheet: ReactNode;
}

/** Pastes a project's items, or without a project, people. The sheet and its reader load when they are asked for. */
export function usePasteSheet(projectId?: string): Pasting {
  const { t } = useLocale();
  const [loaded, setLoaded] = useState<typeof Sheets>();
  const close = (): void => setLoaded(undefined);
  const open = (): void => void import('./sheets').then(setLoaded, () => showToast({ message: t('common.notLoaded') }));
  return {
    action: { label: t('paste.title'), onPress: open },
    sheet:
      loaded &&
      (projectId ? (
        <loaded.PasteItems projectId={projectId} onClose={close} />
      ) : (
        <loaded.PastePeople onClose={close} />
      )),
  };
}
