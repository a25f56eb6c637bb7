import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cashBooks, pathOf } from '../../testing/cash-books';
import { useServer } from '../../testing/use-server';

const server = useServer();
const unknown = randomUUID();

async function unknownFields(client, method, path, body) {
  const answer = await client.send(method, path, body);
  expect([answer.status, answer.body.code]).toEqual([404, 'not_found']);
  return Object.keys(answer.body.fields);
}

test('among many movements, the one with an unknown id is named by the field that was sent', async () => {
  const { owner, payment, movements } = await cashBooks(server);
  const [contractor, project] = [await owner.addContractor(), await owner.addProject()];
  const job = await owner.assign(contractor, '100');
  const good = [
    { ...payment, project_id: project.id },
    { ...payment, kind: 'collection', ref_id: project.id },
    { ...payment, kind: 'contractor_payment', ref_id: contractor.id, assignment_id: job.id },
  ];
  const cases = [
    [good[0], 'cash_account_id'],
    [good[0], 'ref_id'],
    [good[0], 'project_id'],
    [good[1], 'ref_id'],
    [{ ...good[2], assignment_id: null }, 'ref_id'],
    [good[2], 'assignment_id'],
  ] as const;
  for (const [movement, field] of cases) {
    const body = { movements: [...good, { ...movement, [field]: unknown }] };
    expect(await unknownFields(owner, 'POST', '/cash-movements/bulk', body)).toEqual([`movements.3.${field}`]);
  }
  const misplaced = await owner.send('POST', '/cash-movements/bulk', {
    movements: [payment, { ...payment, assignment_id: job.id }],
  });
  expect(misplaced.body.fields).toEqual({ 'movements.1.assignment_id': 'not_for_this_kind' });
  expect(await movements()).toEqual([]);
});

test('an edit names the party, and a transfer the account, that is unknown', async () => {
  const { owner, payment, transfer } = await cashBooks(server);
  const paid = await owner.post('/cash-movements', payment);
  const [leg] = (await owner.post('/transfers', transfer)).items;

  expect(await unknownFields(owner, 'PATCH', pathOf(paid), { kind: 'collection' })).toEqual(['ref_id']);
  for (const field of ['from_account_id', 'to_account_id'])
    expect(await unknownFields(owner, 'POST', '/transfers', { ...transfer, [field]: unknown })).toEqual([field]);
  for (const field of ['cash_account_id', 'other_account_id'])
    expect(await unknownFields(owner, 'PATCH', pathOf(leg), { [field]: unknown })).toEqual([field]);
});

test('among many jobs, the one with an unknown work item is named', async () => {
  const owner = await server.signUp();
  const item = await owner.addWorkItem(await owner.addProject());
  const jobs = [item.id, unknown].map((work_item_id) => ({ description: 'Wall', agreed_amount: '1', work_item_id }));
  const body = { contractor_id: (await owner.addContractor()).id, jobs };
  expect(await unknownFields(owner, 'POST', '/assignments/bulk', body)).toEqual(['jobs.1.work_item_id']);
});
