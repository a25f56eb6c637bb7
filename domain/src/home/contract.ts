import * as z from 'zod';
import { out } from '../api/fields';
import { route } from '../api/route';
import { entry } from '../timesheet/contract';

const home = z.object({
  staff_owed: out.hiddenMoney,
  staff_paid_ahead: out.hiddenMoney,
  receivables: out.hiddenMoney,
  received_ahead: out.hiddenMoney,
  open_offers: out.hiddenMoney,
  payables: out.hiddenMoney,
  contractors_paid_ahead: out.hiddenMoney,
  contractors_due: out.hiddenMoney,
  total_cash: out.hiddenMoney,
  cash_chart: z.array(z.object({ month: out.text, income: out.money, expense: out.money })).nullable(),
  timesheet_chart: z.array(z.object({ date: out.day, days: out.count })).nullable(),
  latest_entries: z.array(entry).nullable(),
  crew_today: z.object({ entered: out.count, people: out.count }).nullable(),
  has_staff: z.boolean(),
  has_accounts: z.boolean(),
  has_projects: z.boolean(),
});
export type Home = z.output<typeof home>;

export const homeRoutes = {
  get: route({ method: 'GET', path: '/home', summary: 'Read the home page', access: 'member', response: home }),
};
