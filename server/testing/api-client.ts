import { randomUUID } from 'node:crypto';
import { httpClient, sendJson } from './http-client';

export const password = 'correct horse';
export const newEmail = () => `${randomUUID()}@example.com`;

export const apiClient = (origin, token?) => ({
  ...httpClient(origin, token),
  /** Sets the stand-in's fault switch for this session. */
  fault: (fault) => sendJson('POST', `${origin}/test/fault`, { token, ...fault }),
});

export const lastChange = async (member) => (await member.get('/history/changes?limit=1')).items[0];

/** Takes back a save, given its answer, or a change from History. */
export const undo = (member, change) =>
  member.send('POST', '/history/undo', { change_id: change.change_id ?? change.id });

export const signIn = async (origin, email) =>
  apiClient(origin, (await apiClient(origin).post('/auth/login', { email, password })).token);

async function signedIn(origin, path, fields) {
  const email = newEmail();
  const { token } = await apiClient(origin).post(path, { email, password, ...fields });
  const api = apiClient(origin, token);
  const me = await api.get('/me');
  return { ...api, email, me, today: me.today };
}

/** The owner of a new company, with short ways to fill it. Each takes the fields that matter to the test. */
export async function signUp(origin, company = {}) {
  const owner = await signedIn(origin, '/auth/signup', { company_name: 'Yıldız Yapı', ...company });
  const { post, today } = owner;
  const join = async (invite) => {
    const member = await post('/invites', invite);
    return { ...(await signedIn(origin, '/invites/accept', { code: member.invite_code })), member };
  };
  const addClient = (fields = {}) => post('/clients', { name: 'Deniz Konut', ...fields });

  return {
    ...owner,
    addClient,
    /** On the stand-in. */
    pauseMembers: () => sendJson('POST', `${origin}/test/pause-members`, { company: owner.me.company.id }),
    addSubuser: (permissions) => join({ role: 'subuser', permissions }),
    addHolder: (box, permissions = { timesheet: 'edit' }) =>
      join({ role: 'subuser', name: 'Cemil', permissions, cash_account_id: box.id }),
    addViewer: (person) => join({ role: 'staff_viewer', staff_id: person.id }),
    addStaff: (fields = {}) =>
      post('/staff', { name: 'Ahmet', daily_wage: '1000', start_date: '2020-01-01', ...fields }),
    addAccount: (fields = {}) => post('/cash-accounts', { name: 'Kasa', type: 'cash', ...fields }),
    addContractor: (fields = {}) => post('/contractors', { name: 'Usta Sıva', trade: 'Plaster', ...fields }),
    addProject: async (fields = {}) =>
      post('/taken-projects', { name: 'Block A', client_id: fields.client_id ?? (await addClient()).id, ...fields }),
    addWorkItem: (project, fields = {}) =>
      post('/work-items', {
        project_id: project.id,
        description: 'Wall',
        unit: 'm²',
        quantity: '1',
        unit_price: '100',
        ...fields,
      }),
    assign: (contractor, agreed_amount, fields = {}) =>
      post('/assignments', { contractor_id: contractor.id, description: 'Plastering', agreed_amount, ...fields }),
    /** Marks one person on a date or a list of dates, as full days unless `fields` says otherwise. */
    mark: (person, dates = today, fields = {}) =>
      post('/timesheet/bulk', {
        entries: [dates].flat().map((date) => ({ staff_id: person.id, date, day_type: 'full', ...fields })),
      }),
    /** A staff payment unless `fields` names another kind. */
    pay: (account, party, amount, fields = {}) =>
      post('/cash-movements', {
        cash_account_id: account.id,
        ref_id: party?.id,
        amount,
        date: today,
        kind: 'staff_payment',
        direction: ['collection', 'other_income'].includes(fields.kind) ? 'in' : 'out',
        ...fields,
      }),
  };
}
