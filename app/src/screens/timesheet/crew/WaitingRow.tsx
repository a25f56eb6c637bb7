import { lacksHalf } from '@timesheet/domain/timesheet/crew-groups';
import type { Tick } from '@timesheet/domain/timesheet/crew-draft';
import type { CrewMemberHere } from '@timesheet/domain/timesheet/waiting-days';
import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { chooseSite, draftAt, setTicks, type Place } from './drafts';
import { StandingRow } from './StandingRow';

interface Props {
  person: CrewMemberHere;
  place: Place;
  /** The site of the draft that holds their day. */
  heldBy: string | null;
}

/** Someone whose day waits in another site's draft. It stays in one draft, so that no save depends on another. */
export function WaitingRow({ person, place, heldBy }: Props): ReactElement {
  const { t } = useLocale();
  const theirs = { ...place, site: heldBy };
  const tick = draftAt(theirs)?.ticks[person.id];
  const put = (at: Place, next: Tick | undefined): void =>
    setTicks(at, [person], (ticks) => ({ ...ticks, [person.id]: next }));

  function actionFor(own: Tick): { label: string; onPress(): void } {
    if (lacksHalf(person, place.site)) {
      const joined: Tick = { ...own, day_type: 'full', second_project_id: place.site };
      return { label: t('timesheet.crew.otherHalf'), onPress: () => put(theirs, joined) };
    }
    if (place.site !== null && person.entry?.second_project_id === place.site) {
      const parted: Tick = { ...own, day_type: 'half', second_project_id: undefined };
      return { label: t('common.undo'), onPress: () => put(theirs, parted) };
    }
    return {
      label: t(person.entry?.project_id === place.site ? 'timesheet.overwrite' : 'timesheet.crew.moveHere'),
      onPress() {
        put(place, { ...own, project_id: undefined });
        put(theirs, undefined);
      },
    };
  }

  // A change to a saved day is mended in the form where it was made.
  const action = tick && !tick.replaces_version ? actionFor(tick) : undefined;
  return (
    <StandingRow person={person} remark={t('waiting.notSent')} action={action} onOpen={() => chooseSite(heldBy)} />
  );
}
