import { projectRoutes, type Project } from '@timesheet/domain/taken/contract';
import { sortByStatus } from '@timesheet/domain/taken/rules';
import type { Option } from '@/components/overlays/PickerSheet';
import { call } from '@/services/api';
import { useAll } from './useApi';
import { useCan } from './useMe';
import { nameOf, useSearch } from './useSearch';

/** The projects whose names the member may see, active ones first. */
export function useProjects(): Project[] {
  const { data } = useAll(useCan(projectRoutes.list.access) && call(projectRoutes.list));
  return sortByStatus(useSearch(data, nameOf).found);
}

/** For a picker. `noneLabel` adds a first option whose value is `null`. */
export function useProjectOptions(noneLabel?: string): Option[] {
  const options = useProjects().map(({ id, name, client_name }) => ({
    value: id,
    label: name,
    detail: client_name ?? undefined,
  }));
  return noneLabel ? [{ value: null, label: noneLabel }, ...options] : options;
}
