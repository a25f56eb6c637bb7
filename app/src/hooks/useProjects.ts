import { projectRoutes, type Project } from '@timesheet/domain/taken/contract';
import { sortByStatus } from '@timesheet/domain/taken/rules';
import { useMemo } from 'react';
import type { Option } from '@/components/overlays/PickerSheet';
import { call } from '@/services/api';
import { useRoster, type StoredRoster } from '@/services/roster';
import { withDistinctNames } from '@/utils/project-names';
import { useAll } from './useApi';
import { useLocale } from './useLocale';
import { useCan } from './useMe';
import { nameOf, useSearch } from './useSearch';

/** The projects whose names the member may see, active ones first. */
export function useProjects(isWanted = true): Project[] {
  const locale = useLocale();
  const { data } = useAll(useCan(projectRoutes.list.access) && isWanted && call(projectRoutes.list));
  const { found } = useSearch(data, nameOf);
  return useMemo(() => withDistinctNames(locale, sortByStatus(found)), [locale, found]);
}

interface OnProject {
  project_name: string | null;
  project_id?: string | null;
  taken_project_id?: string | null;
}

/** Gives a row the name that tells its project from a namesake. Any other row stays the same object. */
export function useProjectNamer(isWanted = true): <Row extends OnProject>(row: Row) => Row {
  const projects = useProjects(isWanted);
  return useMemo(() => {
    const names = new Map(projects.map(({ id, name }) => [id, name]));
    return (row) => {
      const name = row.project_name && names.get(row.taken_project_id ?? row.project_id ?? '');
      return name && name !== row.project_name ? { ...row, project_name: name } : row;
    };
  }, [projects]);
}

/** The projects, or the last known ones while there is no list, as after a new release opens offline. */
export function useKnownProjects(): (StoredRoster['sites'][number] & Partial<Project>)[] {
  const projects = useProjects();
  return useRoster(({ roster }) => (projects.length > 0 ? undefined : roster?.sites)) ?? projects;
}

/** For a picker. `noneLabel` adds a first option whose value is `null`. */
export function useProjectOptions(noneLabel?: string): Option[] {
  const options = useKnownProjects().map(({ id, name, client_name }) => ({
    value: id,
    label: name,
    detail: client_name && !name.includes(client_name) ? client_name : undefined,
  }));
  return noneLabel ? [{ value: null, label: noneLabel }, ...options] : options;
}
