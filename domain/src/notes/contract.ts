import * as z from 'zod';
import { edit, view } from '../access/permissions';
import { id, longText, out, shortText } from '../api/fields';
import { changesTo, crudRoutes, idFilters } from '../api/route';

export const linkTypes = ['staff', 'project', 'contractor'] as const;
export type LinkType = (typeof linkTypes)[number];

const note = z.object({
  id: out.id,
  body: out.text,
  linked_type: z.enum(linkTypes).nullable(),
  linked_id: out.id.nullable(),
  linked_name: out.text.nullable(),
  created_by: out.id.nullable().meta({ description: 'Null for a note from the first release' }),
  created_by_name: out.text.nullable(),
  created_at: out.instant,
  version: out.count,
});
export type Note = z.output<typeof note>;

const noteFields = { body: longText.min(1), linked_type: z.enum(linkTypes).nullish(), linked_id: id.nullish() };

export const noteRoutes = crudRoutes({
  path: '/notes',
  noun: 'a note',
  readers: view('notes'),
  writers: edit('notes'),
  row: note,
  filters: { ...idFilters('linked_id'), linked_type: z.enum(linkTypes).optional(), search: shortText.optional() },
  create: z.strictObject(noteFields),
  update: changesTo(noteFields),
});
