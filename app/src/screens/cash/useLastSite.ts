import { homeRoutes } from '@timesheet/domain/home/contract';
import { useApi } from '@/hooks/useApi';
import { useMe } from '@/hooks/useMe';
import { useKnownProjects } from '@/hooks/useProjects';
import { call } from '@/services/api';
import { useDrafts } from '@/services/drafts';

/** The site that the member marked last: the crew form's, or on a new device that of their latest entry. */
export function useLastSite(isWanted: boolean): string | null {
  const { user_id } = useMe();
  const chosen = useDrafts(({ drafts }) => drafts.site);
  const entries = useApi(isWanted && call(homeRoutes.get)).data?.latest_entries;
  const site = chosen ?? entries?.find(({ created_by }) => created_by === user_id)?.project_id;
  return useKnownProjects().find(({ id }) => isWanted && id === site)?.id ?? null;
}
