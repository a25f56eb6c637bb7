import { projectRoutes, type Project } from '@timesheet/domain/taken/contract';
import { sortByStatus } from '@timesheet/domain/taken/rules';
import { foldText } from '@timesheet/domain/text/search';
import { useMemo } from 'react';
import type { Option } from '@/components/overlays/PickerSheet';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { useAll } from './useApi';
import { useLocale } from './useLocale';
import { useCan } from './useMe';
import { nameOf, useSearch } from './useSearch';

/** Adds to a name that projects share what tells them apart: the client, and failing that the start date. */
function withDistinctNames({ day }: Locale, projects: Project[]): Project[] {
  const keys = projects.map(({ name }) => foldText(name));
  return projects.map((project, index) => {
    const namesakes = projects.filter((_, other) => other !== index && keys[other] === keys[index]);
    if (namesakes.length === 0) return project;
    const { name, client_name, start_date } = project;
    const needsDate = namesakes.some((other) => other.client_name === client_name);
    return { ...project, name: joinFacts(name, client_name, needsDate && start_date && day(start_date)) };
  });
}

/** The projects whose names the member may see, active ones first. */
export function useProjects(): Project[] {
  const locale = useLocale();
  const { data } = useAll(useCan(projectRoutes.list.access) && call(projectRoutes.list));
  const { found } = useSearch(data, nameOf);
  return useMemo(() => withDistinctNames(locale, sortByStatus(found)), [locale, found]);
}

/** For a picker. `noneLabel` adds a first option whose value is `null`. */
export function useProjectOptions(noneLabel?: string): Option[] {
  const options = useProjects().map(({ id, name, client_name }) => ({
    value: id,
    label: name,
    detail: client_name && !name.includes(client_name) ? client_name : undefined,
  }));
  return noneLabel ? [{ value: null, label: noneLabel }, ...options] : options;
}
