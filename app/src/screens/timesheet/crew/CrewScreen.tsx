import { id } from '@timesheet/domain/api/fields';
import { useLayoutEffect, type ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';
import { useDayParam } from '@/navigation/useDayParam';
import { setDraft, useDrafts } from '@/services/drafts';
import { CrewForm } from './CrewForm';

export function CrewScreen({ route, navigation }: ScreenProps<'Crew'>): ReactElement | null {
  const areDraftsRead = useDrafts(({ prefix }) => prefix !== undefined);
  const date = useDayParam(route.params?.date);

  // Ticks that were made for another site must not follow a link to this one.
  const linked = route.params?.project_id;
  const site = id.safeParse(linked).data ?? null;
  const isHeldBack = useDrafts(
    ({ drafts }) => linked !== undefined && (drafts[`crew/${date}`] ?? { projectId: site }).projectId !== site,
  );
  useLayoutEffect(() => {
    if (linked === undefined || isHeldBack || !areDraftsRead) return;
    setDraft('site', site);
    navigation.setParams({ project_id: undefined });
  }, [linked, site, isHeldBack, areDraftsRead, navigation]);

  if (!areDraftsRead) return null;
  return (
    <CrewForm
      date={date}
      isHeldBack={isHeldBack}
      onDate={(next) => navigation.setParams({ date: next, project_id: undefined })}
    />
  );
}
