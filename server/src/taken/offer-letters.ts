import { limits } from '@timesheet/domain/api/fields';
import { sum } from '@timesheet/domain/money/decimal';
import { offerLetterRoutes, type NewOfferLetter, type OfferLetter } from '@timesheet/domain/taken/contract';
import sql from 'sql-template-tag';
import { PastBound, type Bound } from '../db/bounded-query';
import type { Queries } from '../db/database';
import { newestFirst } from '../db/paging';
import { Table } from '../db/table';
import { Refusal } from '../refusal';

export const offerLetters = new Table(offerLetterRoutes.list, 'offer_letters', 'offer_letters', newestFirst);

/** Letters are never deleted, and a write holds the company's lock, so a count gives no number twice. */
async function nextNumber(db: Queries, year: string): Promise<string> {
  const { issued } = await db.one<{ issued: number }>(sql`
    select count(*)::int as issued from offer_letters where date between ${`${year}-01-01`} and ${`${year}-12-31`}`);
  return `${year}-${String(issued + 1).padStart(3, '0')}`;
}

const oneLetter: Bound = { step: 200, allows: (bytes, rows) => bytes <= limits.letterBytes && rows <= limits.bulkRows };

function linesOf(db: Queries, projectId: string): Promise<OfferLetter['lines']> {
  const items = sql`
    select description, unit, quantity, unit_price, total from priced_work_items where project_id = ${projectId} order by seq`;
  return db.all<OfferLetter['lines'][number]>(items, oneLetter).catch((error: unknown) => {
    throw error instanceof PastBound ? new Refusal('letter_too_long') : error;
  });
}

/** Copies the client and the items into the letter, which later changes to them leave alone. */
export async function issueOfferLetter(db: Queries, letter: NewOfferLetter): Promise<OfferLetter> {
  const project = await db.first<Pick<OfferLetter, 'project_name' | 'client'>>(sql`
    select p.name as project_name, json_build_object('name', c.name, 'phone', c.phone, 'tax_no', c.tax_no) as client
    from taken_projects p join clients c on c.id = p.client_id where p.id = ${letter.project_id}`);
  if (!project) throw Refusal.at('project_id', 'not_found');

  const lines = await linesOf(db, letter.project_id);
  if (lines.length === 0) throw new Refusal('no_work_items');

  return offerLetters.create(db, {
    ...letter,
    ...project,
    number: await nextNumber(db, letter.date.slice(0, 4)),
    lines: JSON.stringify(lines),
    total: sum(lines.map((line) => line.total)),
  });
}
