import type { Day } from '@timesheet/domain/calendar/dates';
import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import { awaitsMark, changeTicks, isException, tickEveryone } from '@timesheet/domain/timesheet/crew-draft';
import { fullDay, isOvertimeAllowed, type Mark } from '@timesheet/domain/timesheet/rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { CardSlice } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { Row } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { confirm } from '@/services/overlays';
import { MarkFields } from '../MarkFields';
import { setTicks, ticksOn, type DraftStore } from './drafts';
import { rowEdge } from './row-edge';
import { RowAction } from './RowAction';

interface Props {
  store: DraftStore;
  date: Day;
  /** Those in view, so a search narrows both controls. */
  people: readonly PersonDay[];
  isSearching: boolean;
  canEdit: boolean;
}

export function EveryoneRow({ store, date, people, isSearching, canEdit }: Props): ReactElement {
  const { t } = useLocale();
  const ticks = useStore(store, (drafts) => ticksOn(drafts, date));
  const [markForAll, setMarkForAll] = useState<Mark>();
  const awaiting = people.filter((person) => awaitsMark(person, date));
  const ticked = people.filter(({ id }) => ticks[id]);
  const left = awaiting.filter(({ id }) => !canEdit || !ticks[id]).length;
  const status = left > 0 ? t('timesheet.crew.notEntered', { count: left }) : t('timesheet.crew.allMarked');
  const targets = ticked.length > 0 ? ticked : awaiting;

  async function untickAll(): Promise<void> {
    const question = {
      title: t('common.discardTitle'),
      message: t('timesheet.crew.exceptionsGo'),
      confirmLabel: t('common.discard'),
      destructive: true,
    };
    if (ticked.some(({ id }) => isException(ticks[id])) && !(await confirm(question))) return;
    setTicks(store, date, (now) => changeTicks(now, ticked, () => undefined));
  }

  function setAll(mark: Mark): void {
    setTicks(store, date, (now) => changeTicks(now, targets, (tick) => ({ ...tick, ...mark })));
    setMarkForAll(undefined);
  }

  return (
    <CardSlice isFirst isLast={false}>
      <Row style={styles.row}>
        {canEdit && awaiting.length > 0 ? (
          <>
            <CheckRow
              grow
              label={t(isSearching ? 'timesheet.crew.everyoneFound' : 'timesheet.crew.everyone')}
              checked={left === 0}
              onChange={(checked) =>
                checked ? setTicks(store, date, (now) => tickEveryone(now, people, date)) : void untickAll()
              }
            />
            <Text variant="caption" color="muted">
              {left > 0 && status}
            </Text>
          </>
        ) : (
          <Text variant="strong" color={left > 0 ? 'muted' : 'green'} style={styles.status}>
            {status}
          </Text>
        )}
        {canEdit && targets.length > 0 && (
          <RowAction label={t('timesheet.crew.setAll')} onPress={() => setMarkForAll(fullDay)} />
        )}
      </Row>
      {markForAll && (
        <Sheet
          title={t('timesheet.crew.setAllTitle', { count: targets.length })}
          onClose={() => setMarkForAll(undefined)}
          footer={
            <Button
              label={t('timesheet.crew.apply')}
              disabled={!isOvertimeAllowed(markForAll.overtime_hours)}
              onPress={() => setAll(markForAll)}
            />
          }
        >
          <MarkFields mark={markForAll} onChange={setMarkForAll} />
        </Sheet>
      )}
    </CardSlice>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52, paddingLeft: rowEdge }, status: { flex: 1 } });
