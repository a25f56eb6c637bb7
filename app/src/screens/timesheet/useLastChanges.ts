import { timesheetRoutes, type LastChange } from '@timesheet/domain/timesheet/contract';
import { useApi } from '@/hooks/useApi';
import { call } from '@/services/api';
import { mostListed } from './wording';

/** Who last changed these entries or deleted these people, by id, for as many as a message names. */
export function useLastChanges(ids: readonly (string | null | undefined | false)[]): Map<string, LastChange> {
  const asked = [...new Set(ids.slice(0, mostListed).filter(Boolean))].join();
  const changes = useApi(asked && call(timesheetRoutes.lastChanges, { query: { ids: asked } })).data?.items;
  return new Map(changes?.map((change) => [change.id, change]));
}
