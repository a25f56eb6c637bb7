// What each site has cost, and that the sites add up to the company.
import { expect } from 'vitest';
import { cents, earned, itemTotal, money, signed, total } from './ledger-model';

function shareOf(entry, project) {
  const second = entry.second_project_id ? earned(entry) / 2n : 0n;
  if ((entry.project_id ?? null) === project) return earned(entry) - second;
  return entry.second_project_id === project ? second : 0n;
}

const bonusesOf = (ledger) =>
  total(
    ledger
      .all('adjustment')
      .map(({ kind, amount }) => cents(amount) * { bonus: 1n, deduction: -1n, opening: 0n }[kind]),
  );

function costsOf(ledger, { id, status }) {
  const moved = (kind) => total(ledger.all('movement', { kind, project_id: id }).map(signed));
  const parts = {
    contract: ['active', 'done'].includes(status) ? total(ledger.all('item', { project_id: id }).map(itemTotal)) : 0n,
    other_income: moved('other_income') + (id ? 0n : ledger.foundByCounts(1n)),
    labour: total(ledger.all('entry').map((entry) => shareOf(entry, id))) + (id ? 0n : bonusesOf(ledger)),
    contractors: total(ledger.all('job', { taken_project_id: id }).map((job) => cents(job.agreed_amount))),
    expenses: -moved('other_expense') + (id ? 0n : ledger.foundByCounts(-1n)),
  };
  const margin = parts.contract + parts.other_income - parts.labour - parts.contractors - parts.expenses;
  return Object.fromEntries(Object.entries({ ...parts, margin }).map(([part, amount]) => [part, money(amount)]));
}

export async function expectCosts(owner, ledger) {
  const rowsOf = async (path) => (await owner.get(path)).items;
  const sumOf = (rows, field) => total(rows.map((row) => cents(row[field])));
  const sites = await rowsOf('/project-costs');
  const projects = [...ledger.all('project'), { id: null }];
  expect(sites).toHaveLength(projects.length);
  for (const project of projects)
    expect(sites.find((site) => site.project_id === project.id)).toMatchObject(costsOf(ledger, project));

  expect(sumOf(sites, 'labour')).toBe(sumOf(await rowsOf('/staff'), 'earned') + bonusesOf(ledger));
  expect(sumOf(sites, 'contractors')).toBe(sumOf(await rowsOf('/contractors'), 'agreed'));
}
