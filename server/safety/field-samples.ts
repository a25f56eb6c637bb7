// Two values for every field that a create or update takes, written as the API gives them back.
import { newEmail, password } from '../testing/api-client';

/** Fields that steer a write, and are not stored. */
export const steersTheWrite = (field) =>
  field.startsWith('expected_') ||
  /^(replaces_.*|version|overwrite|move_start_date|reprice|preview|effective_date|revise_to|kept_at|ask_first|confirm_wage_from)$/.test(
    field,
  );

/** Lists inside a row that change other rows, with the test that reads those back. */
export const changesOtherRows = { later: 'raise.test.ts' };

/** Routes with a body that is no record to read back. */
export const storesNoFields = {
  'POST /auth/login': 'Credentials',
  'POST /auth/password': 'Credentials',
  'POST /auth/recovery-code': 'Credentials',
  'POST /auth/end-session': 'Names a session',
  'POST /auth/delete': 'Credentials',
  'POST /company/delete': 'Credentials',
  'POST /invites/accept': 'Credentials',
  'POST /paused-members/let-in': 'Names members',
  'POST /staff/:id/reprice': 'Names the days to work on',
  'POST /wages/reprice': 'Names a change',
  'POST /opening-checks': 'Answers a question about saved rows',
  'POST /history/undo': 'Names a change',
  'POST /history/undo/preview': 'Names a change',
};

const two = async (add) => [(await add(0)).id, (await add(1)).id];
const firstOf = async (api, path) => (await api.get(path)).items[0];
const crud = (path) => [`POST ${path}`, `PATCH ${path}/:id`];
const crudAndBulk = (path) => [...crud(path), `POST ${path}/bulk`];

const name = ['Ayşe', 'Mehmet'];
const phone = ['0532 111', '0533 222'];
const description = ['First', 'Second'];
const date = ['2024-03-04', '2024-05-06'];
const amount = ['10.50', '20.25'];
const company = { currency: ['EUR', 'USD'], time_zone: ['Europe/Berlin', 'Asia/Baku'] };
const permissions = [
  { cash: 'view', staff: 'edit' },
  { cash: 'edit', staff: 'none' },
];

const people = (owner) => two(() => owner.addStaff());
const accounts = (owner) => two(() => owner.addAccount());
const contractors = (owner) => two(() => owner.addContractor());
const projects = (owner) => two(() => owner.addProject({ status: 'active' }));
const movement = async (owner) => ({
  cash_account_id: await accounts(owner),
  direction: 'out',
  amount,
  date,
  description,
});

/**
 * - `fields(owner)` gives each field its two values, or one that the sample only needs. A route is sent those that its
 *   contract has, a bulk route as one row. An update changes a row from one value to the other.
 * - `add(owner, values)` makes the row for an update, where the first route does not.
 * - `read(owner, saved, sent, server)` gives the fields that the saved row does not show under their own name.
 *
 * Fields that exclude each other go in separate samples.
 */
export const fieldSamples = [
  {
    routes: ['POST /auth/signup'],
    fields: () => ({
      ...company,
      email: [newEmail(), newEmail()],
      password: [password, `${password}!`],
      company_name: name,
      owner_name: name,
    }),
    async read(owner, { me }, sent, server) {
      const founder = server.client(
        (await owner.post('/auth/login', { email: me.email, password: sent.password })).token,
      );
      const owner_name = (await firstOf(founder, '/members')).name;
      return { ...me.company, email: me.email, password: sent.password, company_name: me.company.name, owner_name };
    },
  },
  {
    routes: ['PATCH /company'],
    fields: () => ({ ...company, name, phone, closed_through: date, address: description, tax_no: ['1', '2'] }),
  },
  {
    routes: ['PATCH /company'],
    fields: () => ({
      working_days: [
        [1, 2, 3],
        [6, 7],
      ],
    }),
  },
  { routes: ['POST /invites', 'PATCH /members/:id'], fields: () => ({ role: 'subuser', name, permissions }) },
  {
    routes: ['POST /invites', 'PATCH /members/:id'],
    fields: async (owner) => ({ role: 'subuser', cash_account_id: await accounts(owner) }),
  },
  {
    routes: ['POST /invites'],
    fields: async (owner) => ({ role: ['subuser', 'staff_viewer'], staff_id: [null, (await owner.addStaff()).id] }),
  },
  {
    routes: ['PATCH /members/:id'],
    fields: () => ({ status: ['active', 'revoked'] }),
    add: async (owner, { status }) => owner.patch(`/members/${(await owner.addSubuser({})).member.id}`, { status }),
  },

  {
    routes: crudAndBulk('/staff'),
    fields: () => ({
      name,
      phone,
      daily_wage: amount,
      wage_from: date,
      start_date: ['2020-01-02', '2021-03-04'],
      active: [true, false],
      iban: ['TR330006100519786457841326', 'DE89370400440532013000'],
      opening_balance: ['5.00', '-6.00'],
    }),
    read: async (owner, { id }) => ({
      opening_balance: (await firstOf(owner, `/staff-adjustments?staff_id=${id}`)).amount,
      wage_from: (await owner.get(`/wages?staff_id=${id}`)).items.find((wage) => !wage.is_first)?.from_date,
    }),
  },
  {
    routes: ['POST /staff'],
    fields: () => ({ name, start_date: date, needs_wage: [true, false], daily_wage: [undefined, '1.00'] }),
    read: (_, { needs_wage }) => needs_wage && { daily_wage: undefined },
  },
  {
    routes: ['PATCH /wages/:id'],
    fields: () => ({ amount }),
    add: async (owner, wage) =>
      firstOf(owner, `/wages?staff_id=${(await owner.addStaff({ daily_wage: wage.amount })).id}`),
  },
  {
    routes: ['POST /wages/bulk'],
    fields: async (owner) => ({ from: date, staff_id: await people(owner), amount }),
    async read(owner) {
      const wage = (await owner.get('/wages')).items.find(({ is_first }) => !is_first);
      return { ...wage, from: wage.from_date };
    },
  },
  {
    routes: crud('/staff-adjustments'),
    fields: async (owner) => ({ staff_id: await people(owner), date, kind: ['bonus', 'opening'], amount, description }),
  },

  {
    routes: ['POST /timesheet/bulk', 'PATCH /timesheet/:id'],
    fields: async (owner) => ({
      staff_id: await people(owner),
      date,
      day_type: ['full', 'double'],
      overtime_hours: [1.5, 3],
      overtime_rate: [1, 2],
      project_id: await projects(owner),
      second_project_id: await projects(owner),
      note: description,
    }),
    async add(owner, entry) {
      await owner.post('/timesheet/bulk', { entries: [entry] });
      return firstOf(owner, '/timesheet');
    },
    read: (owner) => firstOf(owner, '/timesheet'),
  },

  {
    routes: crud('/cash-accounts'),
    fields: () => ({ name, type: ['cash', 'bank'], opening_balance: ['10.50', '0.00'], active: [true, false] }),
  },
  {
    routes: crudAndBulk('/cash-movements'),
    fields: async (owner) => ({
      ...(await movement(owner)),
      direction: ['out', 'in'],
      kind: ['staff_payment', 'collection'],
      ref_id: [(await owner.addStaff()).id, (await owner.addProject()).id],
      already_counted: [true, false],
      advance: [true, false],
      before_count: [true, false],
    }),
  },
  {
    routes: crudAndBulk('/cash-movements'),
    fields: async (owner) => ({
      ...(await movement(owner)),
      kind: 'other_expense',
      project_id: await projects(owner),
      category: ['fuel', 'food'],
    }),
  },
  {
    routes: crudAndBulk('/cash-movements'),
    async fields(owner) {
      const contractor = await owner.addContractor();
      const assignment_id = await two(() => owner.assign(contractor, '100'));
      return { ...(await movement(owner)), kind: 'contractor_payment', ref_id: contractor.id, assignment_id };
    },
  },
  {
    routes: ['POST /cash-movements/bulk'],
    fields: async (owner) => ({
      ...(await movement(owner)),
      kind: 'staff_payment',
      ref_id: await people(owner),
      up_to: date,
    }),
    read: async (owner) => ({ up_to: (await firstOf(owner, '/pay-runs')).up_to }),
  },
  {
    routes: ['POST /transfers', 'PATCH /cash-movements/:id'],
    async fields(owner) {
      const [leg, others] = [await movement(owner), await accounts(owner)];
      return {
        ...leg,
        other_account_id: others,
        from_account_id: leg.cash_account_id,
        to_account_id: others,
        already_counted: [true, false],
        before_count: [true, false],
      };
    },
    read: (_, leg) => ({ from_account_id: leg.cash_account_id, to_account_id: leg.other_account_id }),
  },
  {
    routes: ['POST /cash-counts'],
    async fields(owner, server) {
      const cash_account_id = await accounts(owner);
      await server.asOwner(
        `update cash_accounts set added_on = '2020-01-01' where id in ('${cash_account_id.join("', '")}')`,
      );
      return { cash_account_id, date, balance: ['10.50', '-3.00'] };
    },
  },

  { routes: crud('/contractors'), fields: () => ({ name, trade: description, phone }) },
  {
    routes: crudAndBulk('/assignments'),
    async fields(owner) {
      const sites = await projects(owner);
      return {
        contractor_id: await contractors(owner),
        taken_project_id: sites,
        work_item_id: await two((side) => owner.addWorkItem({ id: sites[side] })),
        date,
        description,
        agreed_amount: ['25.00', '70.00'],
        quantity: ['2.500', '3.500'],
        unit: ['m', 'kg'],
        unit_price: ['10.00', '20.00'],
        retention_percent: [5, 7.5],
        status: ['in_progress', 'done'],
      };
    },
  },
  {
    routes: crud('/progress-entries'),
    async fields(owner) {
      const contractor = await owner.addContractor();
      const assignment_id = await two(() => owner.assign(contractor, '100', { date: '2024-01-01' }));
      return { assignment_id, date, amount, quantity: ['1.500', '2.250'], description };
    },
  },

  { routes: crud('/clients'), fields: () => ({ name, phone, tax_no: ['1', '2'] }) },
  {
    routes: crud('/taken-projects'),
    fields: async (owner) => ({
      client_id: await two(() => owner.addClient()),
      name,
      status: ['active', 'done'],
      start_date: date,
    }),
  },
  {
    routes: crudAndBulk('/work-items'),
    fields: async (owner) => ({
      project_id: await projects(owner),
      description,
      unit: ['m', 'kg'],
      quantity: ['2.500', '3.500'],
      unit_price: amount,
      date,
    }),
  },
  {
    routes: ['POST /offer-letters'],
    async fields(owner) {
      const project_id = await projects(owner);
      for (const id of project_id) await owner.addWorkItem({ id });
      return { project_id, date, valid_until: ['2024-07-08', '2024-09-10'], terms: description };
    },
  },

  {
    routes: crud('/notes'),
    fields: async (owner) => ({
      body: description,
      linked_type: ['staff', 'contractor'],
      linked_id: [(await owner.addStaff()).id, (await owner.addContractor()).id],
    }),
  },
];
