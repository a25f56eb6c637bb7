import { view } from '@timesheet/domain/access/permissions';
import { groupBy } from '@timesheet/domain/group-by';
import { zero, type Money } from '@timesheet/domain/money/decimal';
import { wageRoutes } from '@timesheet/domain/staff/contract';
import { wageOn } from '@timesheet/domain/staff/rules';
import { totalsOf, type SaveTotals } from '@timesheet/domain/timesheet/crew-draft';
import {
  dropsSecondProject,
  entryOf,
  sortPaint,
  type LeftOutDay,
  type PaintCell,
} from '@timesheet/domain/timesheet/painting';
import { useMemo } from 'react';
import { useAction } from '@/hooks/useAction';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useSave, type Saver } from '@/hooks/useSave';
import { call } from '@/services/api';
import { describeDropped, requestToSave } from '../saving';
import { useLastChanges } from '../useLastChanges';
import { describeChange, describeResult, listSome, mostListed } from '../wording';
import type { Painting } from './usePainting';

interface PaintSave {
  saver: Saver;
  submit(): void;
  totals: SaveTotals;
  days: { staff_id: string; date: string }[];
  /** How many saved days the paint changes. */
  replacing: number;
  /** How many new days go to each project. */
  byProject: Map<string | null, number>;
  /** Names the painted days that cannot be saved. */
  leftOut: string | false;
  /** Names the split days that the paint takes off their second project. */
  unsplit: string | false;
}

/** The wage that a painted day will be paid at, for those who may see wages. */
function useWageOf(): (cell: PaintCell) => Money | null {
  const wages = useAll(useCan(view('staff')) && call(wageRoutes.list)).data;
  const byPerson = useMemo(() => groupBy(wages ?? [], ({ staff_id }) => staff_id), [wages]);
  return ({ person, date }) =>
    person.entries.get(date)?.wage_snapshot ??
    wageOn(byPerson.get(person.id) ?? [], date)?.amount ??
    (wages ? zero : null);
}

export function usePaintSave(painting: Painting, onSaved: () => void): PaintSave {
  const locale = useLocale();
  const { t, day } = locale;
  const saver = useSave();
  const { announce } = useAction();
  const wageOf = useWageOf();
  const { painted, leftOut: lost } = sortPaint(
    painting.query.data ? painting.paint : {},
    painting.everyone,
    painting.openDates,
  );
  const changes = useLastChanges(lost.map(({ changed_id }) => changed_id));
  function describeLost({ name, date, cause, changed_id }: LeftOutDay): string {
    const change = changes.get(changed_id ?? '');
    const why =
      cause === 'closed'
        ? t('timesheet.pastDays.closed')
        : describeChange(locale, change ?? { action: cause === 'changed' ? cause : 'deleted', changed_by_name: null });
    return `${name} ${day(date, 'short')} (${cause === 'personDeleted' ? t('timesheet.collision.person', { name, change: why }) : why})`;
  }
  const leftOut =
    lost.length > 0 &&
    t('timesheet.paint.leftOut', { days: listSome(locale, lost.slice(0, mostListed).map(describeLost), lost.length) });
  const halved = painted
    .filter((cell) => dropsSecondProject(cell, cell.tick))
    .map(
      ({ person, date }) => `${person.name} ${day(date, 'short')} (${person.entries.get(date)?.second_project_name})`,
    );
  const rows = painted.map((cell) => ({
    tick: cell.tick,
    isEarly: cell.date < cell.person.start_date,
    daily_wage: wageOf(cell),
    entry: cell.person.entries.get(cell.date) ?? null,
  }));

  const byProject = new Map<string | null, number>();
  for (const {
    tick: { project_id = null, replaces_version },
  } of painted) {
    if (!replaces_version) byProject.set(project_id, (byProject.get(project_id) ?? 0) + 1);
  }

  function submit(): void {
    const early = painted.filter(({ person, date }) => date < person.start_date);
    const starts = new Map(early.map(({ person }) => [person.id, person.start_date]));
    const request = (): ReturnType<typeof requestToSave> =>
      requestToSave(
        locale,
        painted.map((cell) => entryOf(cell, cell.tick)),
        {
          includes: ({ staff_id, date }) => date < (starts.get(staff_id) ?? ''),
          rest: totalsOf(rows, ({ tick, isEarly }) => (isEarly ? undefined : tick)),
          message: t('timesheet.paint.early', {
            names: listSome(locale, [...new Set(early.map(({ person }) => person.name))]),
          }),
        },
      );
    void saver.save(request, {
      draft: `paint/${painting.month}`,
      title: t('timesheet.crew.dayOf', { date: locale.month(painting.month) }),
      onSaved(result) {
        onSaved();
        const saved =
          describeResult(locale, result, 'savedDays', (entry) => `${entry.staff_name} ${day(entry.date, 'short')}`) +
          describeDropped(locale, painted.length, result);
        announce(leftOut ? `${saved} ${leftOut}` : saved, result);
      },
    });
  }

  return {
    saver,
    leftOut,
    unsplit: halved.length > 0 && t('timesheet.paint.unsplit', { days: listSome(locale, halved) }),
    byProject,
    submit,
    days: painted.map(({ person, date }) => ({ staff_id: person.id, date })),
    totals: totalsOf(rows, ({ tick }) => tick),
    replacing: rows.filter(({ entry }) => entry).length,
  };
}
