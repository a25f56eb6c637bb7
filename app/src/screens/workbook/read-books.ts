import { allows, type Access } from '@timesheet/domain/access/permissions';
import type { Page } from '@timesheet/domain/api/route';
import {
  addMonths,
  latestSavedDay,
  monthOf,
  periodOfMonth,
  type Day,
  type Period,
} from '@timesheet/domain/calendar/dates';
import { accountRoutes, type CashAccount } from '@timesheet/domain/cash/contract';
import {
  contractorRoutes,
  progressRoutes,
  type Contractor,
  type ProgressEntry,
} from '@timesheet/domain/given/contract';
import type { Me } from '@timesheet/domain/members/contract';
import { noteRoutes, type Note } from '@timesheet/domain/notes/contract';
import {
  adjustmentRoutes,
  staffRoutes,
  wageRoutes,
  type Adjustment,
  type Person,
  type Wage,
} from '@timesheet/domain/staff/contract';
import { closingBalancesRoute, type ClosingBalances } from '@timesheet/domain/statements/closing-balances';
import { contractLineRoutes, type ContractLine } from '@timesheet/domain/statements/contract-lines';
import { statementRoutes, type Statement } from '@timesheet/domain/statements/contract';
import {
  clientRoutes,
  projectRoutes,
  workItemRoutes,
  type Client,
  type Project,
  type WorkItem,
} from '@timesheet/domain/taken/contract';
import { timesheetRoutes, type Entry } from '@timesheet/domain/timesheet/contract';
import type { MonthSheet } from '@timesheet/domain/timesheet/month-sheet';
import { call, send, sendForAllPages, type Call } from '@/services/api';
import { parts } from './parts';

export interface Reading {
  me: Me;
  today: Day;
  /** Nothing for all time. */
  period: Period | undefined;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

/** What the member may not see is missing. */
export interface Books {
  people?: Person[];
  accounts?: CashAccount[];
  contractors?: Contractor[];
  projects?: Project[];
  clients?: Client[];
  wages?: Wage[];
  adjustments?: Adjustment[];
  jobs?: ContractLine[];
  progress?: ProgressEntry[];
  items?: ContractLine[];
  /** Over all time: the items that are in no balance, such as an offer's. */
  unbookedItems?: WorkItem[];
  notes?: Note[];
  balances?: ClosingBalances;
  months: { sheet?: MonthSheet; entries: Entry[] }[];
  cashBooks: { account: CashAccount; book: Statement }[];
}

const mostTries = 3;
const atOnce = 4;

export const lastDayOf = ({ period, today }: Reading): Day => (period && period.to < today ? period.to : today);

/** The balances must hold every line that the sheets list. */
const lastDayRead = (reading: Reading): Day => lastDayOf({ ...reading, today: latestSavedDay(reading.today) });

/** A period that is over or closed gives only what stood by its end, so that nothing later can change its file. */
export const isPast = ({ period, today, me }: Reading): boolean =>
  period !== undefined && (period.to < today || period.to <= (me.company.closed_through ?? ''));

/** No day lies before a person's start, so the months before the earliest one need no asking. */
function monthsOf(reading: Reading, people: Person[]): Period[] {
  const to = lastDayRead(reading);
  const earliest = people.reduce((first, { start_date }) => (start_date < first ? start_date : first), to);
  const from = reading.period && reading.period.from > earliest ? reading.period.from : earliest;
  const months: Period[] = [];
  for (let month = monthOf(from); from <= to && month <= monthOf(to); month = addMonths(month, 1)) {
    const whole = periodOfMonth(month);
    months.push({ from: from > whole.from ? from : whole.from, to: to < whole.to ? to : whole.to });
  }
  return months;
}

/** Reads a few months or accounts at a time, until it is cancelled. */
async function readRecords(reading: Reading): Promise<Books> {
  const { me, period, signal, onProgress } = reading;
  const all = async <Row>(list: Call<Page<Row>>, access: Access = list.route.access): Promise<Row[] | undefined> =>
    allows(me, access) ? (await sendForAllPages(list)).items : undefined;

  const [people, accounts, contractors, projects, clients, wages, adjustments, jobs, progress, items, notes] =
    await Promise.all([
      all(call(staffRoutes.list)),
      all(call(accountRoutes.list)),
      all(call(contractorRoutes.list)),
      all(call(projectRoutes.list)),
      all(call(clientRoutes.list)),
      all(call(wageRoutes.list)),
      all(call(adjustmentRoutes.list, { query: period })),
      all(call(contractLineRoutes.given, { query: period })),
      all(call(progressRoutes.list, { query: period })),
      all(call(contractLineRoutes.taken, { query: period })),
      all(call(noteRoutes.list)),
    ]);
  const booked = new Set(items?.map(({ source_id }) => source_id));
  const allItems = period ? undefined : await all(call(workItemRoutes.list), parts.items);

  async function readMonth(days: Period): Promise<Books['months']> {
    const { items: entries } = await sendForAllPages(call(timesheetRoutes.list, { query: days }));
    if (entries.length === 0) return [];
    const month = monthOf(days.from);
    // The sheet of a month that is closed only in part would go on changing in a closed period's file.
    const closed = me.company.closed_through ?? '';
    if (period && period.to <= closed && periodOfMonth(month).to > closed) return [{ entries }];
    return [{ entries, sheet: await send(call(timesheetRoutes.month, { query: { month } })) }];
  }

  const readCashBook = async (account: CashAccount): Promise<Books['cashBooks']> => [
    { account, book: await sendForAllPages(call(statementRoutes.account, { id: account.id, query: period })) },
  ];

  const periods = allows(me, parts.days) ? monthsOf(reading, people ?? []) : [];
  const steps = periods.length + (accounts?.length ?? 0);
  let done = 0;
  async function readEach<Item, Read>(list: Item[], read: (item: Item) => Promise<Read[]>): Promise<Read[]> {
    const found: Read[] = [];
    for (let at = 0; at < list.length && !signal.aborted; at += atOnce) {
      const batch = await Promise.all(list.slice(at, at + atOnce).map(read));
      found.push(...batch.flat());
      done += batch.length;
      if (!signal.aborted) onProgress(done / (steps + 1));
    }
    return found;
  }

  const months = await readEach(periods, readMonth);
  const cashBooks = await readEach(accounts ?? [], readCashBook);
  return {
    people,
    accounts,
    contractors,
    projects,
    clients,
    wages,
    adjustments,
    jobs,
    progress,
    items,
    unbookedItems: allItems?.filter(({ id }) => !booked.has(id)),
    notes,
    months,
    cashBooks,
  };
}

const readBalances = async (reading: Reading): Promise<ClosingBalances | undefined> =>
  allows(reading.me, parts.balances)
    ? send(call(closingBalancesRoute, { query: { date: lastDayRead(reading) } }))
    : undefined;

/** Starts again if a save moved a balance meanwhile, since the sheets would not agree. Gives nothing once it is cancelled. */
export async function readBooks(reading: Reading): Promise<Books | undefined> {
  let balances = await readBalances(reading);
  for (let tries = 0; tries < mostTries; tries++) {
    const books = await readRecords(reading);
    const before = JSON.stringify(balances);
    balances = await readBalances(reading);
    if (reading.signal.aborted) return undefined;
    if (JSON.stringify(balances) === before) return { ...books, balances };
  }
  throw new Error('The books kept changing while they were read');
}
