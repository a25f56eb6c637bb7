import type { Entry } from '@timesheet/domain/timesheet/contract';
import { changesDeletedDay, joinHalves, type Tick } from '@timesheet/domain/timesheet/crew-draft';
import { lacksHalf } from '@timesheet/domain/timesheet/crew-groups';
import { fullDay, isOvertimeAllowed, markOf, replacing } from '@timesheet/domain/timesheet/rules';
import type { CrewMemberHere } from '@timesheet/domain/timesheet/waiting-days';
import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/elements';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useDrafts } from '@/services/drafts';
import { setTicks, ticksAt, type Place } from './drafts';
import { MarkingRow, type ChangeTick } from './MarkingRow';
import { DeletedNote, OverwriteNote, SitesNote } from './OverwriteNote';
import { rowEdge } from './row-edge';
import { StandingRow } from './StandingRow';
import { WaitingRow } from './WaitingRow';

interface Props {
  place: Place;
  person: CrewMemberHere;
  siteNames: ReadonlyMap<string | null, string>;
  canEdit: boolean;
  isFarDown: boolean;
  /** Why the last save was refused at this row. */
  problem: string | undefined;
  onOpen(staffId: string): void;
}

export const CrewRow = memo(function CrewRow(props: Props): ReactElement {
  const { place, person, siteNames, canEdit, isFarDown, onOpen } = props;
  const { date, site } = place;
  const { id, entry } = person;
  const { t, day } = useLocale();
  const latest = useDrafts(({ drafts }) => ticksAt(drafts, place)[id]);
  const deferred = useDeferredValue(latest);
  // Everyone ticks all rows at once, and those that are out of sight of it can wait for the next frame.
  const tick = isFarDown && (latest ?? fullDay) === fullDay ? deferred : latest;
  const changeTick = useCallback<ChangeTick>(
    (change) => setTicks(place, [person], (ticks) => ({ ...ticks, [id]: change(ticks[id]) })),
    [place, person, id],
  );
  const setTick = (next: Tick): void => changeTick(() => next);
  const isDeleted = tick && changesDeletedDay(person, tick);
  const error = tick && isOvertimeAllowed(tick.overtime_hours) && !isDeleted && props.problem;
  const remark =
    date < person.start_date
      ? t('timesheet.crew.startsOn', { date: day(person.start_date) })
      : !person.active && t('timesheet.crew.inactive');
  const actionOn = (saved: Entry): { label: string; onPress(): void } =>
    lacksHalf(person, site)
      ? { label: t('timesheet.crew.otherHalf'), onPress: () => setTick(joinHalves(fullDay, saved)) }
      : { label: t('timesheet.overwrite'), onPress: () => setTick({ ...markOf(saved), ...replacing(saved) }) };

  return (
    <View role="group" aria-label={person.name}>
      {person.waitsIn && !tick ? (
        <WaitingRow {...{ person, place }} heldBy={person.waitsIn.site} />
      ) : canEdit && (tick || !entry) ? (
        <>
          <MarkingRow person={person} tick={tick} onChange={changeTick} />
          {tick && entry && <OverwriteNote {...{ person, entry, tick, site, siteNames }} onChange={setTick} />}
          {tick && !entry && <SitesNote {...{ tick, site, siteNames }} onChange={setTick} />}
          {isDeleted && <DeletedNote tick={tick} onChange={setTick} />}
        </>
      ) : (
        <StandingRow
          person={person}
          action={canEdit && entry ? actionOn(entry) : undefined}
          onOpen={() => onOpen(id)}
        />
      )}
      {!!remark && (
        <Text variant="caption" color="orange" style={styles.note}>
          {remark}
        </Text>
      )}
      {!!error && (
        <Text variant="caption" color="red" role="alert" style={styles.note}>
          {error}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ note: { paddingHorizontal: rowEdge, paddingBottom: space.s } });
