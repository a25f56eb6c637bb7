import { timesheetRoutes, type NewEntry } from '@timesheet/domain/timesheet/contract';
import sql from 'sql-template-tag';
import { namingRows } from '../db/refusals';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { missedDays } from './missed-days';
import { readMonthSheet } from './month-sheet';
import { crewOn, daysOfPerson, entries, lastChanges, listEntries } from './queries';
import { lastCrew, sitesOn } from './sites';

const { list, ...otherRoutes } = timesheetRoutes;

export const timesheetEndpoints: Endpoint[] = [
  ...crudEndpoints(entries, otherRoutes),
  endpoint(list, ({ db, query }) => listEntries(db, query)),
  endpoint(timesheetRoutes.sites, async ({ db, query }) => ({ items: await sitesOn(db, query.date) })),
  endpoint(timesheetRoutes.missedDays, ({ db, query, caller }) => missedDays(db, query, caller.today)),
  endpoint(timesheetRoutes.lastChanges, async ({ db, query }) => ({ items: await lastChanges(db, query.ids) })),
  endpoint(timesheetRoutes.crew, ({ db, query }) => crewOn(db, query)),
  endpoint(timesheetRoutes.month, ({ db, query }) => readMonthSheet(db, query)),
  endpoint(timesheetRoutes.lastCrew, ({ db, query }) => lastCrew(db, query)),
  endpoint(timesheetRoutes.days, async ({ db, query }) => ({ items: await daysOfPerson(db, query) })),

  endpoint(timesheetRoutes.save, async ({ db, body }) => {
    const column = (field: keyof NewEntry, fallback: number | null = null): unknown[] =>
      body.entries.map((entry) => entry[field] ?? fallback);
    const rareColumn = (field: keyof NewEntry): unknown[] | null =>
      body.entries.some((entry) => entry[field]) ? column(field) : null;
    const save = db.one<{ skipped: string[]; change_id: string }>(sql`
      select save_entries(${column('staff_id')}, ${column('date')}, ${column('day_type')}, ${column('overtime_hours', 0)},
                          ${column('overtime_rate', 1)}, ${column('project_id')}, ${rareColumn('second_project_id')},
                          ${rareColumn('note')}, ${rareColumn('replaces_version')}, ${rareColumn('replaces_id')},
                          ${body.overwrite}, ${body.move_start_date}) as skipped,
             current_change() as change_id`);
    // A row with no project must not be taken for one whose project was refused.
    const rows = body.entries.map((entry) => ({ project_id: null, second_project_id: null, ...entry }));
    const { skipped, change_id } = await namingRows('entries', rows, save);
    return {
      written: body.entries.length - skipped.length,
      skipped: skipped.length,
      skipped_entries: skipped.length > 0 ? await entries.getMany(db, skipped) : [],
      skipped_changes: skipped.length > 0 ? await lastChanges(db, skipped) : undefined,
      change_id,
    };
  }),
];
