// One company with a row of every kind, the members who look at it, and what each of them may see.
import { modules } from '@timesheet/domain/access/permissions';

export const sees =
  (...anyOf) =>
  (who) =>
    anyOf.some((module) => ['view', 'edit'].includes(who.levels?.[module]));
export const edits =
  (...anyOf) =>
  (who) =>
    anyOf.some((module) => who.levels?.[module] === 'edit');
export const both =
  (...rules) =>
  (who) =>
    rules.every((rule) => rule(who));
export const orViewer = (rule) => (who) => who.isViewer === true || rule(who);
export const orHolder = (rule) => (who) => who.isHolder === true || rule(who);
export const anyMember = (who) => who.levels !== undefined;
export const ownerOnly = (who) => who.isOwner === true;
export const nobody = () => false;
export const seesHistory = sees('timesheet', 'staff', 'cash', 'given', 'taken', 'notes');

export async function setScene(server) {
  const owner = await server.signUp();
  const { today, post } = owner;
  const client = await owner.addClient({ name: 'Hiddenclient' });
  const project = await owner.addProject({ name: 'Hiddensite', client_id: client.id });
  const item = await owner.addWorkItem(project, { unit_price: '9991.41' });
  const account = await owner.addAccount({ name: 'Hiddenbank', opening_balance: '8881.29' });
  await owner.patch('/company', { closed_through: '2018-12-31' });
  await owner.addAccount({ opening_balance: '1' });
  await owner.patch('/company', { closed_through: null });
  const person = await owner.addStaff({
    name: 'Hiddenworker',
    daily_wage: '7771.13',
    phone: 'Hiddenmobile',
    iban: 'TR330006100519786457841326',
  });
  const viewed = await owner.addStaff({ daily_wage: '6661.17' });
  const movedIn = await owner.addStaff({ opening_balance: '1' });
  await post('/staff-adjustments', { staff_id: movedIn.id, date: '2019-01-01', kind: 'bonus', amount: '1' });
  const won = await owner.addProject({ client_id: client.id, status: 'offer' });
  await owner.patch(`/taken-projects/${won.id}`, { status: 'active' });
  const contractor = await owner.addContractor({ name: 'Hiddenfirm', phone: 'Hiddenphone' });
  await server.asOwner(`update work_items set added_on = added_on - 1 where id = '${item.id}'`);
  for (const quantity of ['2', '1']) await owner.patch(`/work-items/${item.id}`, { quantity });
  const job = await owner.assign(contractor, '100', { work_item_id: item.id, date: '2024-01-01' });
  await owner.patch(`/assignments/${job.id}`, { agreed_amount: '5551.31', effective_date: '2024-01-02' });
  const progress = await owner.post('/progress-entries', {
    assignment_id: job.id,
    date: '2024-01-02',
    amount: '3331.47',
  });

  const adjust = ({ id }, amount) => post('/staff-adjustments', { staff_id: id, date: today, kind: 'bonus', amount });
  for (const marked of [person, viewed])
    await owner.mark(marked, today, { project_id: project.id, note: 'Hiddenremark' });
  await adjust(person, '4441.19');
  const payment = { kind: 'staff_payment', direction: 'out', cash_account_id: account.id, date: today, amount: '10' };
  const paid = await post('/cash-movements/bulk', { movements: [{ ...payment, ref_id: viewed.id }], up_to: today });
  await owner.pay(account, contractor, '2221.37', { kind: 'contractor_payment', assignment_id: job.id });
  await owner.pay(account, project, '1111.43', { kind: 'collection' });
  await owner.pay(account, undefined, '1231.47', { kind: 'other_expense' });
  await post('/offer-letters', { project_id: project.id, date: today, valid_until: today, terms: 'Hiddenterms' });
  for (const [linked_type, { id }] of Object.entries({ staff: person, project, contractor })) {
    await post('/notes', { body: `Hidden${linked_type}note`, linked_type, linked_id: id });
  }
  // A held box, from which the office has paid wages, behind a count.
  const box = await owner.addAccount({ name: 'Box' });
  const petty = await owner.pay(box, viewed, '7', { advance: true });
  const count = await post('/cash-counts', { cash_account_id: box.id, date: today, balance: '9000' });
  const boxWage = (amount) => ({
    ...payment,
    cash_account_id: box.id,
    ref_id: movedIn.id,
    amount,
    description: 'Hiddenwage',
  });
  await post('/cash-movements/bulk', {
    movements: ['2341.53', '2451.59'].map((amount) => ({ ...boxWage(amount), before_count: true })),
  });
  await post('/cash-counts', { cash_account_id: account.id, date: today, balance: '6541.61' });
  await post('/invites', { role: 'subuser', cash_account_id: box.id });
  const rows = {
    box,
    petty,
    count,
    client,
    project,
    item,
    account,
    person,
    viewed,
    contractor,
    progress,
    job,
    payRun: { id: paid.pay_run_id },
    note: await post('/notes', { body: 'Hiddennote' }),
    adjustment: await adjust(viewed, '20'),
    movement: await owner.pay(account, person, '3331.23'),
    wage: (await owner.get(`/wages?staff_id=${viewed.id}`)).items[0],
    entry: (await owner.get(`/timesheet?staff_id=${viewed.id}`)).items[0],
  };

  const secrets = {
    Hiddenworker: sees('staff', 'timesheet', 'cash'),
    Hiddenremark: sees('staff', 'timesheet'),
    Hiddenmobile: sees('staff'),
    TR330006100519786457841326: sees('staff'),
    7771.13: sees('staff'),
    4441.19: sees('staff'),
    8881.09: sees('staff'),
    6661.17: orViewer(sees('staff')),
    3331.23: sees('staff', 'cash'),
    2341.53: sees('staff', 'cash'),
    2451.59: sees('staff', 'cash'),
    Hiddenwage: sees('staff', 'cash'),
    6541.61: sees('cash'),
    Hiddenbank: sees('cash'),
    [account.id]: sees('cash'),
    8881.29: sees('cash'),
    1231.47: sees('cash'),
    Hiddenfirm: sees('given', 'cash'),
    Hiddenphone: sees('given'),
    5551.31: sees('given'),
    3331.47: sees('given'),
    2221.37: sees('given', 'cash'),
    Hiddensite: sees('taken', 'given', 'timesheet', 'cash'),
    Hiddenclient: sees('taken'),
    Hiddenterms: sees('taken'),
    9991.41: sees('taken'),
    1111.43: sees('taken', 'cash'),
    Hiddennote: sees('notes'),
    Hiddenstaffnote: both(sees('notes'), sees('staff')),
    Hiddenprojectnote: both(sees('notes'), sees('taken')),
    Hiddencontractornote: both(sees('notes'), sees('given')),
    [owner.email]: orHolder(sees(...modules)),
  };
  return {
    ...rows,
    owner,
    today,
    secrets: Object.keys(secrets),
    /** The secrets in `content` that are not for this member. */
    leaksTo: (who, content) =>
      Object.keys(secrets).filter((secret) => !secrets[secret](who) && JSON.stringify(content ?? '').includes(secret)),
  };
}

/** Everyone in the matrix. `levels` is set for the company's active members. */
export async function castOf(server, { owner, viewed, box }) {
  const everything = Object.fromEntries(modules.map((module) => [module, 'edit']));
  const revoked = await owner.addSubuser(everything);
  await owner.patch(`/members/${revoked.member.id}`, { status: 'revoked' });
  const paused = await owner.addSubuser({});
  await owner.patch(`/members/${paused.member.id}`, { status: 'revoked' });
  await server.asOwner(
    `insert into private.paused_members values ('${owner.me.company.id}', '${paused.member.id}', now())`,
  );
  const grants = [
    {},
    ...modules.flatMap((module) => [{ [module]: 'view' }, { [module]: 'edit' }]),
    ...['staff', 'cash', 'given', 'taken'].map((module) => ({ ...everything, [module]: 'none' })),
  ];
  const cast = [
    { name: 'no session', api: server.client() },
    { name: 'a revoked member', api: revoked },
    { name: 'another company', api: await server.signUp(), isStranger: true },
    { name: 'a staff viewer', api: await owner.addViewer(viewed), levels: {}, isViewer: true },
    { name: 'the owner', api: owner, levels: everything, isOwner: true },
  ];
  for (const levels of grants) cast.push({ name: JSON.stringify(levels), api: await owner.addSubuser(levels), levels });
  for (const levels of [{}, { timesheet: 'edit' }])
    cast.push({
      name: `a holder with ${JSON.stringify(levels)}`,
      api: await owner.addHolder(box, levels),
      levels,
      isHolder: true,
    });
  return cast;
}

/** Changes whenever any stored row does. */
export async function fingerprintOf(server) {
  const tables = await server.asOwner(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'private')`,
  );
  const query = tables
    .map(({ name }) => `select '${name}' as name, count(*), sum(xmin::text::bigint) from ${name}`)
    .join(' union all ');
  return () => server.asOwner(query);
}
