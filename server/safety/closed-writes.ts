// Random requests for every write route, made up from its contract. A new route joins by itself if they can succeed.
import * as z from 'zod';
import { endpoints } from '../src/endpoints';

/** Routes that write nothing that a report reads. Each has its reason. */
const leftOut = [
  [/^POST \/(auth|invites)/, 'Logins and invitations'],
  [/ \/(paused-)?members/, 'Access'],
  [/^POST \/company\/delete/, 'Takes the books with it'],
];

/** The list that each id comes from. */
const lists = {
  staff_id: '/staff',
  cash_account_id: '/cash-accounts',
  from_account_id: '/cash-accounts',
  to_account_id: '/cash-accounts',
  contractor_id: '/contractors',
  client_id: '/clients',
  project_id: '/taken-projects',
  second_project_id: '/taken-projects',
  taken_project_id: '/taken-projects',
  work_item_id: '/work-items',
  assignment_id: '/assignments',
  change_id: '/history/changes',
  wage_change_id: '/history/changes?entity=wages',
};

/** Checks that a sender may add, settings that would end the test, and fields that only a shape below can fill. */
const isNeverSent = (field) =>
  /^(expected_|replaces_|linked_|confirm_)|^(version|closed_through|currency|iban|ref_id|category|overtime_hours|needs_wage|kept_at|ask_first)$/.test(
    field,
  );

function movement({ assignment_id, project_id, advance, ...body }, { idFrom, rowFrom, random }, kind?) {
  kind ??= random.pick(['staff_payment', 'contractor_payment', 'contractor_payment', 'collection', 'other_expense']);
  const job = assignment_id !== undefined && rowFrom('/assignments');
  const party = {
    staff_payment: { ref_id: idFrom('/staff'), advance },
    contractor_payment: job
      ? { ref_id: job.contractor_id, assignment_id: job.id }
      : { ref_id: idFrom('/contractors'), project_id },
    collection: { ref_id: idFrom('/taken-projects') },
    other_expense: { project_id },
  }[kind];
  return { ...body, kind, ...party, direction: (kind === 'collection') !== random.chance(15) ? 'in' : 'out' };
}

const job = (body, { random }) => ({ agreed_amount: `${1 + random.upTo(20)}000`, ...body, work_item_id: undefined });

/** Mends a made-up body whose fields must agree with each other. */
const shapes = {
  'PATCH /company': (body, { random }) => ({
    ...body,
    time_zone: random.pick(['Europe/Istanbul', 'Pacific/Honolulu']),
  }),
  'POST /staff': (body, { random }) => ({
    ...(random.chance(30) ? { name: body.name, needs_wage: true } : { daily_wage: random.amount(), ...body }),
    start_date: '2026-01-01',
  }),
  'POST /staff/bulk': ({ staff }, { random }) => ({
    staff: staff.map((row) => ({ daily_wage: random.amount(), ...row })),
  }),
  'POST /cash-counts'(body, { rowFrom }) {
    const { id, added_on = '' } = rowFrom('/cash-accounts') ?? {};
    return { ...body, cash_account_id: id, date: [body.date, added_on].sort()[1] };
  },
  'POST /wages/reprice': (body, { idFrom }) => ({ ...body, change_id: idFrom(lists.wage_change_id) }),
  'POST /timesheet/bulk': (body) => ({ ...body, move_start_date: true }),
  'POST /opening-checks': (_, { idFrom }) => ({ answers: [{ id: idFrom('/staff-adjustments') }] }),
  'POST /cash-movements': movement,
  'PATCH /cash-movements/:id': ({ kind, ...body }, tools) => (kind ? movement(body, tools) : body),
  'POST /cash-movements/bulk': ({ movements: [{ date }], movements }, tools) => ({
    up_to: tools.random.pick([date, [date, tools.random.pastDay()].sort()[0]]),
    movements: movements.map((row) => ({ ...movement(row, tools, 'staff_payment'), date, direction: 'out' })),
  }),
  'POST /assignments': job,
  'POST /assignments/bulk': (body, tools) => ({ ...body, jobs: body.jobs.map((row) => job(row, tools)) }),
};

function madeUp(schema, field, tools) {
  const { random, idFrom } = tools;
  if (schema.anyOf) {
    const [first] = schema.anyOf;
    return madeUp(random.chance(80) ? first : random.pick(schema.anyOf), field, tools);
  }
  if ('const' in schema) return schema.const;
  if (schema.enum) return random.pick(schema.enum);
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([name]) => schema.required?.includes(name) || (!isNeverSent(name) && random.chance(30)))
          .map(([name, part]) => [name, madeUp(part, name, tools)]),
      );
    case 'array':
      return Array.from({ length: 1 + random.upTo(2) }, () => madeUp(schema.items, field, tools));
    case 'null':
      return null;
    case 'boolean':
      return random.chance(50);
    case 'integer':
    case 'number':
      return 1 + random.upTo(6);
    default:
      if (field in lists) return idFrom(lists[field]);
      if (/(^|_)(date|from|until)$|^(to|up_to)$/.test(field)) return random.pastDay();
      if (field === 'quantity') return String(1 + random.upTo(9));
      return /amount|balance|price|wage|revise_to/.test(field) ? random.amount() : `Text ${random.upTo(99)}`;
  }
}

export const writeRoutes = endpoints
  .map(({ route }) => ({
    ...route,
    name: `${route.method} ${route.path}`,
    fields: route.body && z.toJSONSchema(route.body, { io: 'input' }),
  }))
  .filter(({ method, name }) => method !== 'GET' && !leftOut.some(([pattern]) => pattern.test(name)));

export const listOf = (path) => path.split('/:id')[0];

/** Sends one random request at a time, about rows that exist. Most are about a few, so that changes pile up on them. */
export function writerFor(owner, random) {
  const paths = [
    ...Object.values(lists),
    ...writeRoutes.filter(({ path }) => path.includes(':id')).map(({ path }) => listOf(path)),
  ];
  const rows = Object.fromEntries(paths.map((path) => [path, []]));
  const rowFrom = (path) => random.pick(random.chance(50) ? rows[path].slice(0, 4) : rows[path]);
  const tools = { random, rowFrom, idFrom: (path) => rowFrom(path)?.id };

  return {
    async lookAround() {
      for (const path in rows)
        rows[path] = (
          await owner.get(`${path}${path.includes('?') ? '&' : '?'}limit=${path.includes('history') ? 100 : 500}`)
        ).items;
    },
    async write({ name, method, path, fields }) {
      const plain = fields && madeUp(fields, '', tools);
      const body = shapes[name]?.(plain, tools) ?? plain;
      const url = path.replace(':id', () => tools.idFrom(listOf(path)));
      const answer = await owner.send(method, url, body);
      if (answer.status === 201) rows[path]?.unshift(answer.body);
      return { ...answer, request: `${method} ${url} ${JSON.stringify(body ?? '')}` };
    },
  };
}
