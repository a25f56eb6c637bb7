import { view } from '@timesheet/domain/access/permissions';
import { contractorRoutes } from '@timesheet/domain/given/contract';
import type { LinkType, Note } from '@timesheet/domain/notes/contract';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { projectRoutes } from '@timesheet/domain/taken/contract';
import { sortByName } from '@timesheet/domain/text/search';
import type { Option } from '@/components/overlays/PickerSheet';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { nameOf } from '@/hooks/useSearch';
import { call } from '@/services/api';

export interface NoteLink {
  type: LinkType;
  id: string;
}

/** A link as one value, for a picker. */
export const linkKey = (type: LinkType | null | undefined, id: string | null | undefined): string | null =>
  type && id ? `${type}:${id}` : null;

export function linkFields(key: string | null): Pick<Note, 'linked_type' | 'linked_id'> {
  const [type = null, id = null] = key?.split(':') ?? [];
  return { linked_type: type as LinkType | null, linked_id: id };
}

/** Everything that the member may tie a note to. */
export function useLinkOptions(): Option[] {
  const { t, language } = useLocale();
  const staff = useAll(useCan(view('staff')) && call(staffRoutes.list));
  const projects = useAll(useCan(view('taken')) && call(projectRoutes.list));
  const contractors = useAll(useCan(view('given')) && call(contractorRoutes.list));

  const optionsOf = (type: LinkType, rows: { id: string; name: string }[] = []): Option[] =>
    sortByName(rows, nameOf, language).map(({ id, name }) => ({
      value: linkKey(type, id),
      label: name,
      detail: t(`notes.types.${type}`),
    }));

  return [
    { value: null, label: t('notes.noLink') },
    ...optionsOf('project', projects.data),
    ...optionsOf('staff', staff.data),
    ...optionsOf('contractor', contractors.data),
  ];
}
