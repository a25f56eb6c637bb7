import { contractorRoutes, type Contractor } from '@timesheet/domain/given/contract';
import type { Option } from '@/components/overlays/PickerSheet';
import { useAll, type Loadable } from '@/hooks/useApi';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { call } from '@/services/api';

export const useContractors = (): Loadable<Contractor[]> => useAll(call(contractorRoutes.list));

export function useContractorOptions(): Option[] {
  const { found } = useSearch(useContractors().data, nameOf);
  return found.map(({ id, name, trade }) => ({ value: id, label: name, detail: trade }));
}
