import { view } from '@timesheet/domain/access/permissions';
import type { Money } from '@timesheet/domain/money/decimal';
import { wageRoutes, type Wage } from '@timesheet/domain/staff/contract';
import { wageOn } from '@timesheet/domain/staff/rules';
import { totalsOf, type SaveTotals } from '@timesheet/domain/timesheet/crew-draft';
import { entryOf, sortPaint, type PaintCell } from '@timesheet/domain/timesheet/painting';
import { useMemo } from 'react';
import { useAction } from '@/hooks/useAction';
import { useAll } from '@/hooks/useApi';
import { useHeld } from '@/hooks/useHeld';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { isInDoubt, useSave, type Saver } from '@/hooks/useSave';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { useRequestToSave } from '../saving';
import { describeResult, listSome } from '../wording';
import type { Painting } from './usePainting';

interface PaintSave {
  saver: Saver;
  submit(): void;
  totals: SaveTotals;
  /** How many saved days the paint changes. */
  replacing: number;
  /** How many new days go to each project. */
  byProject: Map<string | null, number>;
  /** Names the painted days that cannot be saved. */
  leftOut: string | false;
}

/** The wage that a painted day will be paid at, for those who may see wages. */
function useWageOf(): (cell: PaintCell) => Money | null {
  const wages = useAll(useCan(view('staff')) && call(wageRoutes.list)).data;
  const byPerson = useMemo(() => {
    const own = new Map<string, Wage[]>();
    for (const wage of wages ?? []) own.set(wage.staff_id, [...(own.get(wage.staff_id) ?? []), wage]);
    return own;
  }, [wages]);
  return ({ person, date }) =>
    person.entries.get(date)?.wage_snapshot ?? wageOn(byPerson.get(person.id) ?? [], date)?.amount ?? null;
}

export function usePaintSave(painting: Painting, onSaved: () => void): PaintSave {
  const locale = useLocale();
  const { t, day } = locale;
  const saver = useSave();
  const requestToSave = useRequestToSave();
  const { undoAction } = useAction();
  const wageOf = useWageOf();
  // After a lost reply the days may stand already, and Retry must still send them.
  const people = useHeld(painting.people, isInDoubt(saver));
  const { painted, leftOut: lost } = sortPaint(painting.query.data ? painting.paint : {}, people, painting.openDates);
  const leftOut =
    lost.length > 0 &&
    t('timesheet.paint.leftOut', {
      days: listSome(
        locale,
        lost.map(({ name, date }) => `${name} ${day(date, 'short')}`),
      ),
    });
  const rows = painted.map((cell) => ({
    tick: cell.tick,
    daily_wage: wageOf(cell),
    entry: cell.person.entries.get(cell.date) ?? null,
  }));

  const byProject = new Map<string | null, number>();
  for (const {
    tick: { project_id = null, replaces_version },
  } of painted) {
    if (!replaces_version) byProject.set(project_id, (byProject.get(project_id) ?? 0) + 1);
  }

  async function submit(): Promise<void> {
    const early = painted.filter(({ person, date }) => date < person.start_date);
    const starts = new Map(early.map(({ person }) => [person.id, person.start_date]));
    const request = await requestToSave(
      saver,
      painted.map((cell) => entryOf(cell, cell.tick)),
      {
        includes: ({ staff_id, date }) => date < (starts.get(staff_id) ?? ''),
        message: t('timesheet.paint.early', {
          names: listSome(locale, [...new Set(early.map(({ person }) => person.name))]),
        }),
      },
    );
    if (!request) return;
    await saver.save(request, {
      onSaved(result) {
        painting.clear();
        onSaved();
        const saved = describeResult(
          locale,
          result,
          'savedDays',
          (entry) => `${entry.staff_name} ${day(entry.date, 'short')}`,
        );
        showToast({
          message: leftOut ? `${saved} ${leftOut}` : saved,
          action: result.written > 0 ? undoAction(result.change_id) : undefined,
        });
      },
    });
  }

  return {
    saver,
    leftOut,
    byProject,
    submit: () => void submit(),
    totals: totalsOf(rows, ({ tick }) => tick),
    replacing: rows.filter(({ entry }) => entry).length,
  };
}
