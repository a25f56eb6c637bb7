import { projectRoutes, type Project } from '@timesheet/domain/taken/contract';
import type { Option } from '@/components/overlays/PickerSheet';
import { call } from '@/services/api';
import { useAll } from './useApi';
import { useCan } from './useMe';
import { nameOf, useSearch } from './useSearch';

const statusOrder: Record<Project['status'], number> = { active: 0, offer: 1, done: 2, cancelled: 3 };

/** The projects whose names the member may see, active ones first. */
export function useProjects(): Project[] {
  const { data } = useAll(useCan(projectRoutes.list.access) && call(projectRoutes.list));
  return [...useSearch(data, nameOf).found].sort((a, b) => statusOrder[a.status] - statusOrder[b.status]);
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
