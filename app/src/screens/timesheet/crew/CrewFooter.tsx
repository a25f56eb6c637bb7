import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import { totalsOf, willBeWritten, type Ticks } from '@timesheet/domain/timesheet/crew-draft';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { SaveBar } from '@/components/form/SaveBar';
import { useIsOverdue } from '@/hooks/useIsOverdue';
import { useLocale } from '@/hooks/useLocale';
import { PaidNotice } from '../PaidNotice';
import { summarise } from '../wording';
import { useTicks, type Place } from './drafts';
import type { CrewSave } from './useCrewSave';

interface Props {
  place: Place;
  isFromRoster: boolean;
  crew: readonly PersonDay[];
  form: CrewSave;
}

/** The totals follow a tap by a frame, so that the row under the thumb answers first. The first tick wakes Save at once. */
export function CrewFooter(props: Props): ReactElement {
  const ticks = useTicks(props.place);
  const earlier = useDeferredValue(ticks);
  return <Totals {...props} ticks={Object.values(earlier).some(Boolean) ? earlier : ticks} />;
}

const Totals = memo(function Totals({
  place: { date },
  crew,
  form,
  isFromRoster,
  ticks,
}: Props & { ticks: Ticks }): ReactElement {
  const locale = useLocale().brief;
  const totals = totalsOf(crew, ({ id }) => ticks[id]);
  const people = locale.t('marks.people', { count: totals.written });
  const isLinkBad = useIsOverdue(isFromRoster);
  // The roster lacks the saved day that such a tick changes.
  const needsBooks = isFromRoster && Object.values(ticks).some((tick) => tick?.replaces_version);
  const days = crew.flatMap((person) => (willBeWritten(person, ticks[person.id]) ? { staff_id: person.id, date } : []));
  return (
    <>
      <PaidNotice days={days} from={date} />
      <SaveBar
        form={form}
        disabled={totals.written + totals.skipped === 0 || needsBooks}
        isLinkBad={isLinkBad}
        summary={summarise(locale, totals, people)}
      />
    </>
  );
});
