import type { Day } from '@timesheet/domain/calendar/dates';
import { projectRoutes } from '@timesheet/domain/taken/contract';
import { useEffect, useMemo } from 'react';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useKnownProjects } from '@/hooks/useProjects';
import { call } from '@/services/api';
import { useDrafts } from '@/services/drafts';
import { ask } from '@/services/overlays';
import { carryTicks, chooseSite, draftAt, type Place } from './drafts';

/** The sites' names by id, in the order of their pickers. Without a connection, the last known ones. */
export function useSiteNames(): ReadonlyMap<string | null, string> {
  const projects = useKnownProjects();
  return useMemo(() => new Map(projects.map(({ id, name }) => [id, name])), [projects]);
}

/** The form's date, with the site that was chosen last. */
export function usePlace(date: Day): Place {
  const site = useDrafts(({ drafts }) => drafts.site ?? null);
  const projects = useAll(call(projectRoutes.list));
  // One that was just added may not be listed yet.
  const isDeleted = site !== null && projects.data?.every(({ id }) => id !== site) && !projects.isLoading;
  useEffect(() => {
    if (!isDeleted) return;
    carryTicks({ date, site }, null, { stay: false });
    chooseSite(null);
  }, [isDeleted, date, site]);
  return useMemo(() => ({ date, site }), [date, site]);
}

/** Some tick a site and then the next, and some find that they had the wrong site. Ticks made with no site just follow. */
export function useSiteChange(place: Place): (site: string | null) => Promise<void> {
  const { t } = useLocale();
  const names = useSiteNames();
  const nameOf = (id: string | null): string => names.get(id) ?? t('common.noProject');
  return async (site) => {
    const ticks = Object.values(draftAt(place)?.ticks ?? {}).filter((tick) => tick !== undefined);
    const theirs = ticks.map(({ project_id = place.site }) => project_id).filter((id) => id !== null && id !== site);
    const reply =
      theirs.length > 0 &&
      site !== place.site &&
      (await ask({
        title: t('timesheet.crew.moveTitle'),
        message: [...new Set(theirs)]
          .map((id) => `${nameOf(id)}: ${t('marks.people', { count: theirs.filter((one) => one === id).length })}`)
          .join('\n'),
        confirmLabel: t('timesheet.paint.keepPlaces'),
        alternativeLabel: t('timesheet.paint.moveAll', { project: nameOf(site) }),
      }));
    if (reply === 'cancel') return;
    carryTicks(place, site, { stay: reply === 'confirm' });
    chooseSite(site);
  };
}
