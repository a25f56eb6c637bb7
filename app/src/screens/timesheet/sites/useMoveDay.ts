import type { Day } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import { isOnSite, movedEntry } from '@timesheet/domain/timesheet/crew-groups';
import type { Option } from '@/components/overlays/PickerSheet';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useRefresh } from '@/hooks/useRefresh';
import { nameOf } from '@/hooks/useSearch';
import { call, sendForAllPages } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { useDrafts } from '@/services/drafts';
import { ask, showToast } from '@/services/overlays';
import { chooseSite } from '../crew/drafts';
import { describeResult, listSome } from '../wording';

/** Moves the days of one site and date to another site, and changes nothing else about them. */
export function useMoveDay(date: Day): (from: string | null, to: Option | undefined) => Promise<void> {
  const locale = useLocale();
  const { t } = locale;
  const { refresh } = useRefresh();
  const { run, announce } = useAction();

  return async (from, to) => {
    if (!to) return;
    const crew = await sendForAllPages(call(timesheetRoutes.crew, { query: { date } })).catch((error: ApiError) =>
      showToast({ message: locale.problem(error) }),
    );
    if (!crew) return;
    const all = crew.items.filter(({ entry }) => entry && isOnSite(entry, from));
    if (all.length === 0) {
      refresh();
      return showToast({ message: t('timesheet.move.gone') });
    }

    // Two crews were saved under one site.
    const theirs = all.filter(({ usual_project_id }) => usual_project_id === to.value);
    const reply =
      theirs.length > 0 &&
      theirs.length < all.length &&
      (await ask({
        title: t('timesheet.move.whoTitle'),
        message: t('timesheet.move.whoMessage', { site: to.label, names: listSome(locale, theirs.map(nameOf)) }),
        confirmLabel: t('timesheet.move.onlyThose'),
        alternativeLabel: t('timesheet.move.all', { count: all.length }),
      }));
    if (reply === 'cancel') return;

    const entries = (reply === 'confirm' ? theirs : all).flatMap(({ entry }) =>
      entry ? movedEntry(entry, from, to.value) : [],
    );
    await run(call(timesheetRoutes.save, { body: { entries } }), {
      onDone(result) {
        // The wrong site must not be offered for the next day too.
        if ((useDrafts.getState().drafts.site ?? null) === from) chooseSite(to.value);
        announce(`${to.label}: ${describeResult(locale, result, 'movedPeople', (entry) => entry.staff_name)}`, result);
      },
    });
  };
}
