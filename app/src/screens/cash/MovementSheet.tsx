import { movementRoutes } from '@timesheet/domain/cash/contract';
import type { ReactElement } from 'react';
import { LoadState } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import { call } from '@/services/api';
import { movementTitle } from './describe-movement';
import { EditMovementSheet } from './EditMovementSheet';
import { HistoryButton } from '@/components/HistoryButton';
import { MovementFacts } from './MovementFacts';
import { useCanPay } from './useCanPay';
import { useFirstFresh, useHeld } from '@/hooks/useHeld';

/** Edits or deletes any movement. It only shows one that is in closed books, or that the member may not change. */
export function MovementSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const locale = useLocale();
  const query = useApi(call(movementRoutes.get, { id }));
  const [opened] = useFirstFresh(query);
  const movement = opened && (query.data ?? opened);
  const canChange = useCanPay(movement?.kind ?? 'transfer');
  // A form that is already open keeps its input when the books are closed, and hears of it on saving.
  const closed_through = useHeld(useMe().company.closed_through, opened !== undefined);
  const isClosed = opened && closed_through !== null && opened.date <= closed_through;

  if (movement && canChange && !isClosed) return <EditMovementSheet movement={movement} onClose={onClose} />;
  return (
    <Sheet
      title={movement ? movementTitle(locale, movement) : locale.t('cash.movement')}
      actions={movement && <HistoryButton rowId={id} />}
      onClose={onClose}
    >
      <LoadState query={{ ...query, data: movement }} />
      {movement && <MovementFacts movement={movement} />}
      {isClosed && <Notice message={locale.problem({ code: 'books_closed', params: { closed_through } })} />}
    </Sheet>
  );
}
