import { id } from '@timesheet/domain/api/fields';
import { useLayoutEffect, type ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';
import { useDayParam } from '@/navigation/useDayParam';
import { useDrafts } from '@/services/drafts';
import { CrewForm } from './CrewForm';
import { chooseSite } from './drafts';

export function CrewScreen({ route, navigation }: ScreenProps<'Crew'>): ReactElement | null {
  const areDraftsRead = useDrafts(({ prefix }) => prefix !== undefined);
  const date = useDayParam(route.params?.date);

  // A link opens its site's own draft, and no ticks follow it.
  const linked = route.params?.project_id;
  useLayoutEffect(() => {
    if (linked === undefined || !areDraftsRead) return;
    chooseSite(id.safeParse(linked).data ?? null);
    navigation.setParams({ project_id: undefined });
  }, [linked, areDraftsRead, navigation]);

  if (!areDraftsRead) return null;
  return <CrewForm date={date} onDate={(next) => navigation.setParams({ date: next })} />;
}
