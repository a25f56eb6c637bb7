import { movementRoutes } from '@timesheet/domain/cash/contract';
import type { ReactElement } from 'react';
import { RecordSheet } from '@/components/form/RecordSheet';
import { useApi } from '@/hooks/useApi';
import { useFirstFresh } from '@/hooks/useFirstFresh';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { movementTitle } from './describe-movement';
import { EditMovementSheet } from './EditMovementSheet';
import { MovementFacts } from './MovementFacts';
import { useCanPay } from './useCanPay';

/** Edits or deletes any movement. It only shows one that is in closed books, or that the member may not change. */
export function MovementSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const locale = useLocale();
  const query = useApi(call(movementRoutes.get, { id }));
  const [opened] = useFirstFresh(query);
  return (
    <RecordSheet
      {...{ query, onClose }}
      title={(movement) => (movement ? movementTitle(locale, movement) : locale.t('cash.movement'))}
      rowId={id}
      canEdit={useCanPay(opened?.kind ?? 'transfer')}
      dateOf={({ date }) => date}
      form={(movement) => <EditMovementSheet movement={query.data ?? movement} onClose={onClose} />}
      facts={(movement) => <MovementFacts movement={movement} />}
    />
  );
}
