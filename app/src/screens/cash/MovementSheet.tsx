import { movementRoutes } from '@timesheet/domain/cash/contract';
import { standsBefore } from '@timesheet/domain/cash/effects';
import type { ReactElement } from 'react';
import { RecordSheet } from '@/components/form/RecordSheet';
import { Notice } from '@/components/Notice';
import { useApi } from '@/hooks/useApi';
import { useFirstFresh } from '@/hooks/useFirstFresh';
import { useHeld } from '@/hooks/useHeld';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { movementTitle } from './describe-movement';
import { EditMovementSheet } from './EditMovementSheet';
import { MovementFacts } from './MovementFacts';
import { useAccounts } from './useAccounts';
import { useCanPay, useIsOwn } from './useCanPay';

/** Edits or deletes any movement. It only shows one that is in closed books, or that the member may not change. */
export function MovementSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const locale = useLocale();
  const query = useApi(call(movementRoutes.get, { id }));
  const [opened] = useFirstFresh(query);
  const canPay = useCanPay(opened?.kind ?? 'transfer');
  const isOwn = useIsOwn(opened);
  // A form that is already open keeps its input when the box is counted, and hears of it on saving.
  const accounts = useHeld(useAccounts().accounts, opened !== undefined);
  const count = accounts.find((account) => account.id === opened?.cash_account_id)?.last_count;
  const lockedBy = isOwn && opened && count && standsBefore(opened, count) && count;
  return (
    <RecordSheet
      {...{ query, onClose }}
      title={(movement) => (movement ? movementTitle(locale, movement) : locale.t('cash.movement'))}
      rowId={id}
      canEdit={canPay || (isOwn && !lockedBy)}
      dateOf={({ date }) => date}
      form={(movement) => <EditMovementSheet movement={query.data ?? movement} onClose={onClose} />}
      facts={(movement) => (
        <>
          <MovementFacts movement={movement} />
          {lockedBy && (
            <Notice message={locale.problem({ code: 'stands_before_count', params: { date: lockedBy.date } })} />
          )}
        </>
      )}
    />
  );
}
