import { allows, view, type Access } from '@timesheet/domain/access/permissions';
import { historyEntities, historyRoutes, type Change, type HistoryEntity } from '@timesheet/domain/history/contract';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Row } from '@/components/layout/Stack';
import { PickerChip } from '@/components/PickerChip';
import { useAction } from '@/hooks/useAction';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { ChangeItem } from './ChangeItem';
import { ChangeSheet } from './ChangeSheet';
import { describeChange } from './describe-change';

/** For whom a filter can find anything. */
const readers: Record<HistoryEntity, Access> = {
  timesheet_entries: view('timesheet', 'staff'),
  staff: view('staff'),
  wages: view('staff'),
  staff_adjustments: view('staff'),
  cash_accounts: view('cash'),
  contractors: view('given'),
  assignments: view('given'),
  cash_movements: view('cash', 'staff', 'given', 'taken'),
  companies: 'member',
};

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  const row_id = route.params?.row_id;
  const locale = useLocale();
  const { t } = locale;
  const me = useMe();
  const { run, canRun } = useAction();
  const [entity, setEntity] = useState<HistoryEntity>();
  const [opened, setOpened] = useState<Change>();
  const changes = usePages(call(historyRoutes.changes, { query: { row_id, entity, limit: 20 } }));

  const filters = historyEntities
    .filter((value) => allows(me, readers[value]))
    .map((value) => ({ value, label: t(`history.filters.${value}`) }));

  const putBack = (change: Change): Promise<void> =>
    run(call(historyRoutes.undo, { body: { change_id: change.id } }), {
      question: {
        title: t('history.putBackTitle'),
        message: `${describeChange(locale, change)}\n\n${t('history.putBackMessage')}`,
        confirmLabel: t('history.putBack'),
      },
      onDone: () => showToast({ message: t('history.wasPutBack') }),
    });

  return (
    <Screen title={t(row_id ? 'history.ofRow' : 'common.history')}>
      <ScreenList
        query={changes}
        rows={changes.data}
        extraData={canRun}
        header={
          !row_id && (
            <Row>
              <PickerChip
                title={t('history.filter')}
                options={[{ value: null, label: t('history.everything') }, ...filters]}
                value={entity ?? null}
                onPick={(picked) => setEntity(picked ?? undefined)}
              />
            </Row>
          )
        }
        renderRow={(change) => (
          <ChangeItem
            change={change}
            canPutBack={canRun}
            onPutBack={() => putBack(change)}
            onShowAll={() => setOpened(change)}
          />
        )}
        empty={<EmptyState icon="time-outline" message={t(row_id || entity ? 'history.noMatch' : 'history.empty')} />}
      />
      {opened && <ChangeSheet change={opened} entity={entity} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
