// Every report of a period, cut down to its figures. A route that takes a period or a day joins by itself.
import { expect } from 'vitest';
import { endpoints } from '../src/endpoints';
import { listOf } from './closed-writes';

/** Routes that take a date and are no report of it. Each has its reason. */
const aboutToday = {
  '/assignments': "The period picks jobs, and gives today's figures",
  '/pay-day': 'What is still to pay',
  '/pay-day/earlier': 'A form, which names the payments that it would repeat',
  '/timesheet/crew': 'A form, which offers the people of today',
  '/timesheet/sites': 'A form, which offers the people of today',
  '/timesheet/days': 'A form, which offers a wage for days that have no entry',
  '/timesheet/missed-days': 'A reminder, which follows who is active',
  '/history': 'The period is when changes were made',
  '/history/changes': 'The period is when changes were made',
};

/** Fields of a report that are about today, and say so. */
const keepsMoving = ['paid_since', 'to_pay', 'version'];

const periodFields = ['to', 'up_to', 'date', 'month'];

const reports = endpoints
  .map(({ route }) => ({ ...route, takes: Object.keys(route.query?.shape ?? {}) }))
  .filter(
    ({ method, path, takes }) =>
      method === 'GET' && !(path in aboutToday) && takes.some((name) => periodFields.includes(name)),
  );

const isFigure = (value) =>
  /^(number|string)$/.test(typeof value) && /^-?\d+(\.\d+)?$/.test(value) && Number(value) !== 0;
const placesIt = (field, value) => value !== null && /(^|_)(id|date)$|^(kind|from|to|in_books)$/.test(field);

/** Amounts and counts, with the ids and dates that place them. Names, texts, statuses and rows of zeros may come and go. */
function figuresOf(value) {
  if (typeof value !== 'object' || value === null) return isFigure(value) ? value : undefined;
  const fields = Object.entries(value).filter(([field]) => !keepsMoving.includes(field));
  const figures = fields.map(([field, part]) => [field, figuresOf(part)]).filter(([, part]) => part !== undefined);
  if (figures.length === 0) return undefined;
  if (Array.isArray(value)) return figures.map(([, part]) => part);
  return Object.fromEntries([...fields.filter(([field, part]) => placesIt(field, part)), ...figures]);
}

/** The figures of each report by its URL, for a period and for a month that lie in closed books. */
export async function readReports(owner, { from, to, month }) {
  const rowsOf = async (path) => (await owner.get(`${path}?limit=1000`)).items;
  const urls = [];
  for (const { path, takes } of reports) {
    const values = { from, to, up_to: to, date: to, month, limit: 1000 };
    const url = `${path}?${new URLSearchParams(Object.entries(values).filter(([name]) => takes.includes(name)))}`;
    if (path.includes(':id')) urls.push(...(await rowsOf(listOf(path))).map(({ id }) => url.replace(':id', id)));
    else urls.push(url);
  }
  for (const { contractor_id, taken_project_id } of await rowsOf('/given-projects')) {
    urls.push(`/contractors/${contractor_id}/statement?to=${to}&limit=1000&project_id=${taken_project_id ?? 'none'}`);
  }
  for (const { id, date } of await rowsOf('/pay-runs')) if (date <= to) urls.push(`/pay-runs/${id}/slips`);

  const found = {};
  for (const url of urls) {
    const { status, body } = await owner.send('GET', url);
    expect(
      status,
      `${url} → ${JSON.stringify(body)}. If it is no report, name it in \`aboutToday\` in closed-reports.ts`,
    ).toBe(200);
    const figures = figuresOf(body);
    if (figures) found[url] = figures;
  }
  return found;
}
