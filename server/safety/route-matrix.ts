// Every route: who may call it, and a request that succeeds for them. Written apart from the contracts on purpose.
import { newEmail, password } from '../testing/api-client';
import { anyMember, both, edits, orHolder, orViewer, ownerOnly, sees, seesHistory } from './scene';

export const anyone = () => true;

/** `sample(scene)` gives `{id, query, body}`. */
const row = (allowed, sample = () => ({}), options = {}) => ({ allowed, sample, ...options });
const byId = (name) => (scene) => ({ id: scene[name].id });
const sending = (body) => async (scene) => ({ body: await body(scene) });
/** For a route that would delete the scene. `erasing.test.ts` gives it the right one. */
const notThePassword = sending(() => ({ password: 'a guess' }));

let daysUsed = 0;
const unusedDay = () => new Date(Date.UTC(2020, 0, 2 + daysUsed++)).toISOString().slice(0, 10);
const invite = ({ owner }) => owner.post('/invites', { role: 'subuser' });
const newEntry = ({ person, project }) => ({
  staff_id: person.id,
  date: unusedDay(),
  day_type: 'full',
  overtime_hours: 1,
  overtime_rate: 2,
  project_id: project.id,
});
const payment = ({ account, person, today }) => ({
  cash_account_id: account.id,
  direction: 'out',
  amount: '1',
  date: today,
  kind: 'staff_payment',
  ref_id: person.id,
});
const job = { description: 'Roof', agreed_amount: '1' };
const paysStaff = both(edits('cash'), sees('staff'));
const seesBox = orHolder(sees('cash'));
const newCount = async ({ owner, today }) => ({
  cash_account_id: (await owner.addAccount()).id,
  date: today,
  balance: '1',
});

function crud(path, name, { readers, writers, create, change }) {
  const fresh = async (scene) => (await scene.owner.post(path, await create(scene))).id;
  return {
    [`GET ${path}`]: row(readers),
    [`GET ${path}/:id`]: row(readers, byId(name)),
    [`POST ${path}`]: row(writers, sending(create)),
    [`PATCH ${path}/:id`]: row(writers, async (scene) => ({ id: await fresh(scene), body: { ...change, version: 1 } })),
    [`DELETE ${path}/:id`]: row(writers, async (scene) => ({ id: await fresh(scene) })),
  };
}

async function freshEntry(scene) {
  const entry = newEntry(scene);
  await scene.owner.post('/timesheet/bulk', { entries: [entry] });
  return (await scene.owner.get(`/timesheet?from=${entry.date}&to=${entry.date}`)).items[0].id;
}

async function freshWage({ owner }) {
  const { id } = await owner.addStaff();
  await owner.patch(`/staff/${id}`, { daily_wage: '2', wage_from: '2021-01-01' });
  return (await owner.get(`/wages?staff_id=${id}`)).items[0].id;
}

export const routeMatrix = {
  'GET /health': row(anyone),
  'GET /writes': row(anyMember, () => ({ query: { key: 'unused' } })),
  'POST /auth/signup': row(
    anyone,
    sending(() => ({ email: newEmail(), password, company_name: 'A', currency: 'TRY', time_zone: 'Europe/Istanbul' })),
  ),
  'POST /auth/login': row(
    anyone,
    sending(({ owner }) => ({ email: owner.email, password })),
  ),
  'POST /invites/accept': row(
    anyone,
    sending(async (scene) => ({ code: (await invite(scene)).invite_code, email: newEmail(), password })),
  ),
  'POST /auth/logout': row(anyMember, undefined, { endsSession: true }),
  'POST /auth/end-session': row(
    anyone,
    sending(({ owner }) => ({ session_id: owner.me.user_id })),
  ),
  'POST /auth/recovery-code': row(
    ownerOnly,
    sending(() => ({ password })),
  ),
  'POST /auth/recovery-code/decline': row(ownerOnly),
  'GET /company/deleted': row(anyone, ({ owner }) => ({ query: { company_id: owner.me.company.id } })),
  'POST /auth/delete': row(anyMember, notThePassword, { stopsAt: 'wrong_password' }),
  'POST /company/delete': row(ownerOnly, notThePassword, { stopsAt: 'wrong_password' }),
  'POST /auth/password': row(
    anyMember,
    sending(() => ({ current_password: password, new_password: password })),
  ),
  'GET /revision': row(anyMember),
  'GET /me': row(anyMember),
  'GET /home': row(anyMember),

  'PATCH /company': row(
    ownerOnly,
    sending(() => ({ name: 'B', closed_through: null })),
  ),
  'GET /backups/status': row(ownerOnly),
  'GET /paused-members': row(ownerOnly),
  'POST /paused-members/let-in': row(
    ownerOnly,
    sending(() => ({ member_ids: [] })),
  ),
  'GET /members': row(ownerOnly),
  'POST /invites': row(
    ownerOnly,
    sending(({ person }) => ({ role: 'staff_viewer', staff_id: person.id, permissions: { cash: 'none' } })),
  ),
  'PATCH /members/:id': row(ownerOnly, async (scene) => ({
    id: (await invite(scene)).id,
    body: { permissions: { cash: 'view' } },
  })),
  'POST /members/:id/code': row(ownerOnly, async (scene) => ({ id: (await invite(scene)).id })),

  ...crud('/staff', 'viewed', {
    readers: orViewer(sees('staff', 'timesheet')),
    writers: edits('staff'),
    create: () => ({ name: 'A', daily_wage: '1', start_date: '2020-01-01' }),
    change: { daily_wage: '2', wage_from: '2021-01-01' },
  }),
  // What else a foreman may send to these two is in `newcomers.test.ts`.
  'POST /staff': row(
    edits('staff', 'timesheet'),
    sending(({ today }) => ({ name: 'A', start_date: today, needs_wage: true })),
  ),
  'PATCH /staff/:id': row(edits('staff', 'timesheet'), async ({ owner }) => ({
    id: (await owner.addStaff({ active: false })).id,
    body: { active: true, version: 1 },
  })),
  'GET /wage-checks': row(sees('staff')),
  'POST /staff/bulk': row(
    edits('staff'),
    sending(({ today }) => ({ staff: [{ name: 'Pasted', daily_wage: '1', start_date: today, opening_balance: '2' }] })),
  ),
  ...crud('/staff-adjustments', 'adjustment', {
    readers: orViewer(sees('staff')),
    writers: edits('staff'),
    create: ({ person, today }) => ({ staff_id: person.id, date: today, kind: 'bonus', amount: '1' }),
    change: { amount: '2' },
  }),
  'GET /wages': row(orViewer(sees('staff')), ({ viewed }) => ({ query: { staff_id: viewed.id } })),
  'GET /wages/:id': row(orViewer(sees('staff')), byId('wage')),
  'PATCH /wages/:id': row(edits('staff'), async (scene) => ({ id: await freshWage(scene), body: { amount: '3' } })),
  'DELETE /wages/:id': row(edits('staff'), async (scene) => ({ id: await freshWage(scene) })),
  'POST /wages/bulk': row(
    edits('staff'),
    sending(({ person, today }) => ({
      from: today,
      wages: [{ staff_id: person.id, amount: '5' }],
      reprice: true,
      preview: true,
    })),
  ),
  'GET /opening-checks': row(sees('staff')),
  'POST /opening-checks': row(
    sees('staff'),
    sending(({ adjustment }) => ({ answers: [{ id: adjustment.id }] })),
  ),
  'POST /wages/reprice': row(
    edits('staff'),
    sending(async ({ owner, person, today }) => {
      const wages = [{ staff_id: person.id, amount: '5' }];
      const { change_id } = await owner.post('/wages/bulk', { from: today, wages });
      await owner.post('/history/undo', { change_id });
      return { change_id, preview: true };
    }),
    { namesRow: true },
  ),
  'POST /staff/:id/reprice': row(edits('staff'), ({ person, today }) => ({
    id: person.id,
    body: { from: today, to: today },
  })),
  'GET /pay-day': row(sees('staff'), ({ today }) => ({ query: { up_to: today } })),

  'GET /timesheet': row(orViewer(sees('timesheet'))),
  'GET /timesheet/:id': row(orViewer(sees('timesheet')), byId('entry')),
  'GET /timesheet/crew': row(sees('timesheet'), ({ today }) => ({ query: { date: today } })),
  'GET /timesheet/sites': row(sees('timesheet'), ({ today }) => ({ query: { date: today } })),
  'GET /timesheet/missed-days': row(sees('timesheet')),
  'GET /timesheet/last-changes': row(sees('timesheet'), ({ entry }) => ({ query: { ids: entry.id } })),
  'GET /timesheet/last-crew': row(sees('timesheet'), () => ({ query: { before: '2999-01-01' } })),
  'GET /timesheet/days': row(
    orViewer(sees('timesheet', 'staff')),
    ({ viewed, today }) => ({ query: { staff_id: viewed.id, from: today, to: today } }),
    { namesRow: true },
  ),
  'GET /timesheet/month': row(sees('timesheet'), ({ today }) => ({ query: { month: today.slice(0, 7) } })),
  // The second entry is skipped, so the answer holds a standing one.
  'POST /timesheet/bulk': row(
    edits('timesheet'),
    sending(async (scene) => {
      const standing = newEntry(scene);
      await scene.owner.post('/timesheet/bulk', { entries: [standing] });
      return { entries: [newEntry(scene), standing] };
    }),
  ),
  'PATCH /timesheet/:id': row(edits('timesheet'), async (scene) => ({
    id: await freshEntry(scene),
    body: { overtime_hours: 0 },
  })),
  'DELETE /timesheet/:id': row(edits('timesheet'), async (scene) => ({ id: await freshEntry(scene) })),

  ...crud('/cash-accounts', 'account', {
    readers: sees('cash'),
    writers: edits('cash'),
    create: () => ({ name: 'A', type: 'bank' }),
    change: { name: 'B' },
  }),
  ...crud('/cash-movements', 'movement', {
    readers: sees('cash'),
    writers: paysStaff,
    create: payment,
    change: { amount: '2' },
  }),
  // A holder gets through to their own box alone, which `holders.test.ts` tries from every side.
  'GET /cash-accounts': row(seesBox),
  'GET /cash-accounts/:id': row(seesBox, byId('box')),
  'GET /cash-movements': row(seesBox),
  'GET /cash-movements/:id': row(seesBox, byId('petty')),
  'GET /cash-counts': row(seesBox),
  'GET /cash-counts/:id': row(seesBox, byId('count')),
  'POST /cash-counts': row(edits('cash'), sending(newCount)),
  'DELETE /cash-counts/:id': row(edits('cash'), async (scene) => ({
    id: (await scene.owner.post('/cash-counts', await newCount(scene))).id,
  })),
  'POST /cash-movements/bulk': row(
    paysStaff,
    sending((scene) => ({ movements: [payment(scene)] })),
  ),
  'GET /pay-day/start': row(both(sees('cash'), sees('staff'))),
  'GET /pay-day/marks': row(sees('staff')),
  'GET /pay-day/earlier': row(both(sees('cash'), sees('staff')), ({ today, account }) => ({
    query: { up_to: today, date: today, cash_account_id: account.id },
  })),
  'GET /paid-days': row(sees('timesheet', 'staff')),
  'GET /staff/:id/slips': row(orViewer(sees('staff')), byId('viewed')),
  'GET /pay-runs': row(both(sees('cash'), sees('staff'))),
  'GET /pay-runs/:id': row(both(sees('cash'), sees('staff')), byId('payRun')),
  'GET /pay-runs/:id/slips': row(both(sees('cash'), sees('staff')), byId('payRun')),
  'GET /cash-accounts/:id/total': row(seesBox, byId('box')),
  'POST /transfers': row(
    edits('cash'),
    sending(async ({ owner, account, today }) => ({
      from_account_id: account.id,
      to_account_id: (await owner.addAccount()).id,
      amount: '1',
      date: today,
    })),
  ),

  ...crud('/contractors', 'contractor', {
    readers: sees('given'),
    writers: edits('given'),
    create: () => ({ name: 'A', trade: 'B' }),
    change: { name: 'B' },
  }),
  ...crud('/assignments', 'job', {
    readers: sees('given'),
    writers: edits('given'),
    create: ({ contractor, item }) => ({ ...job, contractor_id: contractor.id, work_item_id: item.id }),
    change: { agreed_amount: '2' },
  }),
  'POST /assignments/bulk': row(
    edits('given'),
    sending(({ contractor, item }) => ({ contractor_id: contractor.id, jobs: [{ ...job, work_item_id: item.id }] })),
  ),
  ...crud('/progress-entries', 'progress', {
    readers: sees('given'),
    writers: edits('given'),
    create: ({ job }) => ({ assignment_id: job.id, date: '2024-01-02', amount: '1' }),
    change: { description: 'Measured' },
  }),
  'GET /contractors/:id/measured-jobs': row(sees('given'), byId('contractor')),
  'GET /given-projects': row(sees('given')),

  ...crud('/clients', 'client', {
    readers: sees('taken'),
    writers: edits('taken'),
    create: () => ({ name: 'A' }),
    change: { name: 'B' },
  }),
  ...crud('/taken-projects', 'project', {
    readers: sees('taken', 'given', 'timesheet'),
    writers: edits('taken'),
    create: ({ client }) => ({ name: 'A', client_id: client.id }),
    change: { status: 'done' },
  }),
  'POST /work-items/bulk': row(
    edits('taken'),
    sending(({ project }) => ({
      project_id: project.id,
      items: [{ description: 'A', unit: 'm', quantity: '2', unit_price: '1' }],
    })),
  ),
  ...crud('/work-items', 'item', {
    readers: sees('taken', 'given'),
    writers: edits('taken'),
    create: ({ project }) => ({ project_id: project.id, description: 'A', unit: 'm', quantity: '2', unit_price: '1' }),
    change: { quantity: '3' },
  }),
  'GET /offer-letters': row(sees('taken')),
  'POST /offer-letters': row(
    edits('taken'),
    sending(({ project, today }) => ({ project_id: project.id, date: today, valid_until: today, terms: '' })),
  ),
  ...crud('/notes', 'note', {
    readers: sees('notes'),
    writers: edits('notes'),
    create: () => ({ body: 'A' }),
    change: { body: 'B' },
  }),

  'GET /closing-balances': row(sees('staff', 'given', 'taken', 'cash'), ({ today }) => ({ query: { date: today } })),
  'GET /assignment-lines': row(sees('given')),
  'GET /work-item-lines': row(sees('taken')),
  'GET /staff/:id/statement': row(orViewer(sees('staff')), byId('viewed')),
  'GET /cash-accounts/:id/statement': row(seesBox, byId('box')),
  'GET /contractors/:id/statement': row(sees('given'), byId('contractor')),
  'GET /clients/:id/statement': row(sees('taken'), byId('client')),
  'GET /taken-projects/:id/statement': row(sees('taken'), byId('project')),

  'GET /project-costs': row(sees('taken')),
  'GET /project-costs/lines': row(both(sees('taken'), sees('staff')), ({ project }) => ({
    query: { project_id: project.id, part: 'labour' },
  })),

  'GET /history': row(orHolder(seesHistory)),
  'GET /history/changes': row(orHolder(seesHistory)),
  ...Object.fromEntries(
    ['POST /history/undo', 'POST /history/undo/preview'].map((route) => [
      route,
      row(
        paysStaff,
        sending(async (scene) => ({
          change_id: (await scene.owner.post('/cash-movements/bulk', { movements: [payment(scene)] })).change_id,
        })),
        { namesRow: true },
      ),
    ]),
  ),
};

export function sendSample(api, route, { id, query, body }, headers?) {
  const [method, path] = route.split(' ');
  return api.send(
    method,
    `${path.replace(':id', encodeURIComponent(id))}?${new URLSearchParams(query)}`,
    body,
    headers,
  );
}
