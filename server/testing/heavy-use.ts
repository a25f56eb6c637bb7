// Uses every route in one company whose saves each have `size` rows, piled on as few subjects as the API allows.
import { limits } from '@timesheet/domain/api/fields';
import { addDays } from '@timesheet/domain/calendar/dates';
import { routeMatrix, sendSample } from '../safety/route-matrix';
import { setScene } from '../safety/scene';
import { signIn, signUp } from './api-client';
import { meter, type Cost } from './metering';
import { startStandIn } from './stand-in';

const words = 'Kırmızı tuğla, çimento ve İŞÇİLİK için ödeme; şantiye doğu cephesi. ';
const longText = words.repeat(limits.text).slice(0, limits.text);

/** `step` names and meters one request, and gives its answer. */
async function saveInBulk(scene, size, step) {
  const { owner, today, person, viewed, account, contractor, project, item } = scene;
  const rows = (row, count = size) => Array.from({ length: count }, (_, index) => row(index));
  const save = (path, note, body) => step(`POST ${path}, ${note}`, () => owner.post(path, body));
  async function saveAndUndo(path, note, body) {
    const { change_id } = await save(path, note, body);
    await save('/history/undo/preview', note, { change_id });
    await save('/history/undo', note, { change_id });
    return owner.post(path, body);
  }

  const newPerson = (index) => ({ name: `P${index}`, daily_wage: '9', start_date: '2020-01-01', opening_balance: '5' });
  const { items: crew } = await saveAndUndo('/staff/bulk', 'people', { staff: rows(newPerson) });
  const entry = ({ id }, date) => ({ staff_id: id, date, day_type: 'full', project_id: project.id });
  const oneDay = { entries: crew.map((member) => entry(member, today)) };
  await saveAndUndo('/timesheet/bulk', 'a day of everyone', oneDay);
  await save('/timesheet/bulk', 'all skipped', oneDay);
  await save('/timesheet/bulk', 'all replaced', {
    entries: oneDay.entries.map((day) => ({ ...day, day_type: 'half' })),
    overwrite: true,
  });
  const days = Math.floor((size / limits.bulkRows) * 366);
  const longDay = (index) => entry([viewed, ...crew][Math.floor(index / days)], addDays(today, -1 - (index % days)));
  await saveAndUndo('/timesheet/bulk', 'a year of a few', { entries: rows(longDay) });

  const newItem = () => ({ description: 'Wall', unit: 'm', quantity: '2', unit_price: '3' });
  const { items } = await saveAndUndo('/work-items/bulk', 'items', {
    project_id: project.id,
    items: rows(newItem, size - 50),
  });
  const assign = (note, itemOf) =>
    save('/assignments/bulk', note, {
      contractor_id: contractor.id,
      jobs: rows((index) => ({ description: 'Wall', agreed_amount: '9', work_item_id: itemOf(index).id })),
    });
  const { items: jobs } = await assign('on one work item', () => item);
  await assign('on an item each', (index) => items[index % items.length]);

  const pay = (note, fields, run = {}) =>
    saveAndUndo('/cash-movements/bulk', note, {
      movements: rows((index) => ({
        cash_account_id: account.id,
        direction: 'out',
        amount: '0.01',
        date: today,
        ...fields(index),
      })),
      ...run,
    });
  const forJob = (job) => ({ kind: 'contractor_payment', ref_id: contractor.id, assignment_id: job.id });
  await pay('for one job', () => forJob(scene.job));
  await pay('for a job each', (index) => forJob(jobs[index]));
  await pay('collections', () => ({ kind: 'collection', direction: 'in', ref_id: project.id }));
  await pay('expenses', () => ({ kind: 'other_expense', project_id: project.id, description: words }));
  const onePerson = await pay('a pay day of one', () => ({ kind: 'staff_payment', ref_id: person.id }), {
    up_to: today,
  });
  await step('GET /pay-runs/:id/slips, of one', () => owner.get(`/pay-runs/${onePerson.pay_run_id}/slips`));
  const everyone = await pay('a pay day of everyone', (index) => ({ kind: 'staff_payment', ref_id: crew[index].id }), {
    up_to: today,
  });
  scene.payRun.id = everyone.pay_run_id;
}

/** A page's worth of the longest texts at the full size, and searches that match late or never. */
async function searchLongTexts({ owner, today, account }, size, step) {
  const count = (size / limits.bulkRows) * limits.page;
  const expense = { cash_account_id: account.id, kind: 'other_expense', direction: 'out', amount: '1', date: today };
  for (let saved = 0; saved < count; saved += 20) {
    await owner.post('/cash-movements/bulk', { movements: Array(20).fill({ ...expense, description: longText }) });
    for (let note = 0; note < 20; note++) await owner.post('/notes', { body: longText });
  }
  const searches = { 'one word': 'yok', 'many words': `${'ephes '.repeat(32)}yok`, numbers: `${'1 '.repeat(98)}yok` };
  for (const path of ['/notes', '/cash-accounts/:id/statement', '/cash-accounts/:id/total']) {
    for (const [note, search] of Object.entries(searches)) {
      const query = { search, limit: limits.page };
      await step(`GET ${path}, search for ${note}`, () => sendSample(owner, `GET ${path}`, { id: account.id, query }));
    }
  }
}

async function callEveryRoute(scene, step) {
  for (const [route, { sample, stopsAt, endsSession }] of Object.entries(routeMatrix)) {
    const api = endsSession ? await signIn(scene.owner.origin, scene.owner.email) : scene.owner;
    const { query, ...sent } = await sample(scene);
    await step(route, async () => {
      const { status, body } = await sendSample(api, route, { ...sent, query: { limit: limits.page, ...query } });
      if (status >= 400 && body.code !== stopsAt) throw new Error(`${route}: ${JSON.stringify(body)}`);
    });
  }
}

/** What each request cost, by its name. The engine is the stand-in's. */
export async function useHeavily(size: number, { withLongTexts = false } = {}): Promise<Map<string, Cost>> {
  const { origin, database, stop } = await startStandIn();
  const [costOf, costs] = [meter(database), new Map<string, Cost>()];
  async function step(name, request) {
    let answer;
    costs.set(name, await costOf(async () => (answer = await request())));
    return answer;
  }
  try {
    const asOwner = (text) => database.connect((db) => db.script(text));
    const scene = await setScene({ signUp: () => signUp(origin), asOwner });
    // Leaves behind the plans for nearly empty tables, which suit large ones least.
    await callEveryRoute(scene, (_, request) => request());
    await saveInBulk(scene, size, step);
    if (withLongTexts) await searchLongTexts(scene, size, step);
    await callEveryRoute(scene, step);
    return costs;
  } finally {
    await stop();
  }
}
