import type { ReactElement } from 'react';
import { discardWrite } from '@/components/form/WriteNotice';
import { useLocale } from '@/hooks/useLocale';
import type { Write } from '@/services/write';
import { WaitingItem } from './WaitingItem';

/** A form that was kept without a connection. */
export function KeptItem({ write, isLocked }: { write: Write; isLocked: boolean }): ReactElement {
  const locale = useLocale();
  return (
    <WaitingItem
      title={write.label}
      lastTry={write}
      isLocked={isLocked}
      onDiscard={() => void discardWrite(locale, write)}
    />
  );
}
