import { month as monthField } from '@timesheet/domain/api/fields';
import type { Day } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes, type NewEntry, type PersonDay } from '@timesheet/domain/timesheet/contract';
import { entriesOfRow, totalsOf, willBeWritten, type Tick } from '@timesheet/domain/timesheet/crew-draft';
import { monthSoFar, rangeProblem, usualRanges } from '@timesheet/domain/timesheet/past-days';
import { fullDay, replacing, wasMadeOver } from '@timesheet/domain/timesheet/rules';
import { fallsOn, weekdaysFor } from '@timesheet/domain/timesheet/working-days';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { EmptyState } from '@/components/EmptyState';
import { SaveBar } from '@/components/form/SaveBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFirstFresh } from '@/hooks/useFirstFresh';
import { useLocale } from '@/hooks/useLocale';
import { useMe, useToday } from '@/hooks/useMe';
import type { Saver } from '@/hooks/useSave';
import { useSaveForm, type SaveForm } from '@/hooks/useSaveForm';
import { useWorkingDays } from '@/hooks/useWorkingDays';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';
import { usually } from '../paint/usePainting';
import { PaidNotice } from '../PaidNotice';
import { describeDropped, refusedRows, requestToSave } from '../saving';
import { useLastChanges } from '../useLastChanges';
import { useRowScrolling } from '../useRowScrolling';
import { describeChange, describeResult, summarise } from '../wording';
import { PastDaysFields } from './PastDaysFields';
import { PreviewRow } from './PreviewRow';
import { movesDays, toggled, type PastDaysValues } from './values';

export function PastDaysScreen({ route, navigation }: ScreenProps<'PastDays'>): ReactElement {
  const locale = useLocale().brief;
  const { t } = locale;
  const today = useToday();
  const month = monthField.safeParse(route.params?.month).data;
  const { announce } = useAction();
  // The overtime is one field for all the dates, and explains itself.
  const problemsOf = (failure: Pick<Saver, 'error' | 'sent'>): Map<Day, string> =>
    new Map(
      failure.error?.code === 'invalid_input'
        ? []
        : refusedRows(locale, failure).map(({ entry, message }) => [entry.date, message]),
    );

  const form: SaveForm<PastDaysValues> = useSaveForm({
    defaults: {
      staff_id: route.params?.staff_id ?? null,
      ...(month ? monthSoFar(month, today) : usualRanges(today).thisWeek),
      weekdays: null,
      mark: fullDay,
      project_id: usually,
      overwrite: false,
      unticked: [],
    } as PastDaysValues,
    request({ project_id }) {
      const [person] = rows;
      if (!person) return undefined;
      const site = project_id === usually ? person.usual_project_id : project_id;
      const entries = rows.flatMap((row) => entriesOfRow(row, tickOf(row), row.date, site));
      const includes = ({ date }: NewEntry): boolean => date < person.start_date;
      const facts = { name: person.name, date: locale.day(person.start_date), count: entries.filter(includes).length };
      const rest = totalsOf(rows, (row) => (row.date < person.start_date ? undefined : tickOf(row)));
      return requestToSave(locale, entries, { includes, rest, message: t('timesheet.beforeStart.days', facts) });
    },
    title: t('timesheet.pastDays.title'),
    onSaved(result) {
      navigation.goBack();
      announce(
        describeResult(locale, result, 'savedDays', ({ date }) => locale.day(date, 'short')) +
          describeDropped(locale, totals.written + totals.skipped, result),
        result,
      );
    },
    onRefused(error, sent) {
      const [date] = problemsOf({ error, sent }).keys();
      if (date) scrollTo(date);
    },
  });
  useDiscardGuard(form.hasUnsavedInput, form.saver);

  const values = useWatch({ control: form.control }) as PastDaysValues;
  const { staff_id, from, to, mark, overwrite, unticked } = values;
  const workingDays = useWorkingDays();
  const weekdays = values.weekdays ?? weekdaysFor(values, workingDays);
  const closedThrough = useMe().company.closed_through ?? '';
  const isClosed = (date: Day): boolean => date <= closedThrough;
  const { setValue } = form;
  // Dates are left out for one person.
  useEffect(() => setValue('unticked', []), [setValue, staff_id]);
  const problem = rangeProblem(values, today);
  const wanted = staff_id !== null && !problem && call(timesheetRoutes.days, { query: { staff_id, from, to } });
  const query = useApi(wanted);
  const deletion = useLastChanges([query.error?.code === 'not_found' && staff_id]).get(staff_id ?? '');
  const rows = (query.data?.items ?? [])
    .filter(({ date }) => fallsOn(weekdays, date))
    .map((row) => ({ ...row, id: row.date }));
  // Change replaces the days as they stood when it was chosen, and not what a later refresh brings.
  const [seen, seeAgain] = useFirstFresh(query);
  useEffect(seeAgain, [seeAgain, overwrite, staff_id, from, to]);
  const seenEntries = new Map(seen?.items.map(({ date, entry }) => [date, entry]));
  const { scrollTo, listProps } = useRowScrolling(rows);

  function tickOf(row: PersonDay & { date: Day }): Tick | undefined {
    return unticked.includes(row.date) || isClosed(row.date)
      ? undefined
      : {
          ...mark,
          ...(overwrite && row.entry && replacing(seenEntries.get(row.date))),
          place: movesDays(values) ? 'moved' : undefined,
        };
  }
  const totals = totalsOf(rows, tickOf);
  const summary = summarise(locale, totals, t('timesheet.pastDays.entries', { count: totals.written }));

  const problems = problemsOf(form.saver);
  const toggle = (date: Day): void => form.setValue('unticked', toggled(unticked, date), { shouldDirty: true });

  return (
    <Screen
      title={t('timesheet.pastDays.title')}
      footer={
        <>
          <PaidNotice days={rows.filter((row) => willBeWritten(row, tickOf(row)))} from={from} />
          <SaveBar form={form} summary={summary} disabled={totals.written + totals.skipped === 0} />
        </>
      }
    >
      <ScreenList
        {...listProps}
        // Until there is something to preview, nothing is loading.
        query={wanted && !deletion ? query : { ...query, data: [] }}
        rows={rows}
        header={
          <PastDaysFields
            {...{ form, values, weekdays, problem }}
            usualId={query.data?.items[0]?.usual_project_id}
            standing={rows.filter(({ entry, date }) => entry && !isClosed(date)).length}
            replaced={rows.filter((row) => row.entry && wasMadeOver(tickOf(row) ?? {}, row.entry)).length}
          />
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            message={
              deletion
                ? t('timesheet.collision.person', {
                    name: deletion.name ?? '',
                    change: describeChange(locale, deletion),
                  })
                : problem
                  ? locale.problem({ code: problem })
                  : t(staff_id ? 'timesheet.pastDays.noDates' : 'timesheet.pastDays.choosePerson')
            }
          />
        }
        renderRow={(row) => (
          <PreviewRow
            row={row}
            tick={tickOf(row)}
            isClosed={isClosed(row.date)}
            problem={problems.get(row.date)}
            onToggle={toggle}
          />
        )}
      />
    </Screen>
  );
}
