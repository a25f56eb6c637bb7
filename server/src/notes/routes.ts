import { linkTypes, noteRoutes, type Note } from '@timesheet/domain/notes/contract';
import sql from 'sql-template-tag';
import { newestFirst, pageOf } from '../db/paging';
import { hasWords } from '../db/search';
import { matching, Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { Refusal } from '../refusal';

const notes = new Table(noteRoutes.list, 'notes', 'note_rows');

type LinkColumns = Record<`${(typeof linkTypes)[number]}_id`, string | null>;

/** Spreads the link over the typed columns that carry the foreign keys. */
function linkColumns({ linked_type, linked_id }: Partial<Pick<Note, 'linked_type' | 'linked_id'>>): LinkColumns {
  if (!linked_type !== !linked_id) throw Refusal.at(linked_type ? 'linked_id' : 'linked_type', 'required');
  return Object.fromEntries(
    linkTypes.map((type) => [`${type}_id`, type === linked_type ? linked_id : null]),
  ) as LinkColumns;
}

const { list, create, update, ...plainRoutes } = noteRoutes;

export const noteEndpoints: Endpoint[] = [
  ...crudEndpoints(notes, plainRoutes),
  endpoint(list, ({ db, query: { limit, cursor, search, ...link } }) => {
    const found = search ? hasWords(sql`concat_ws(' ', body, linked_name)`, search) : sql`true`;
    return pageOf<Note>(db, sql`select * from note_rows where ${matching(link)} and ${found}`, newestFirst, {
      limit,
      cursor,
    });
  }),
  endpoint(create, ({ db, body: note }) => notes.create(db, { body: note.body, ...linkColumns(note) })),
  endpoint(update, async ({ db, id, body: { body, version, ...link } }) => {
    const unlinks = link.linked_type === null || link.linked_id === null;
    const kept = unlinks ? {} : await notes.get(db, id);
    return notes.update(db, id, { body, version, ...linkColumns({ ...kept, ...link }) });
  }),
];
