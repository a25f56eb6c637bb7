import type { Day } from '@timesheet/domain/calendar/dates';
import type { CrewMember } from '@timesheet/domain/timesheet/contract';
import { changesDeletedDay, joinHalves, type Tick } from '@timesheet/domain/timesheet/crew-draft';
import { lacksHalf } from '@timesheet/domain/timesheet/crew-groups';
import { fullDay, isOvertimeAllowed, markOf, replacing } from '@timesheet/domain/timesheet/rules';
import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/elements';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useDrafts } from '@/services/drafts';
import { setTicks, ticksOn } from './drafts';
import { MarkingRow, type ChangeTick } from './MarkingRow';
import { DeletedNote, OverwriteNote } from './OverwriteNote';
import { rowEdge } from './row-edge';
import { StandingRow } from './StandingRow';

interface Props {
  date: Day;
  person: CrewMember;
  site: string | null;
  siteName: string | null;
  canEdit: boolean;
  isFarDown: boolean;
  /** Why the last save was refused at this row. */
  problem: string | undefined;
  onOpen(staffId: string): void;
}

export const CrewRow = memo(function CrewRow(props: Props): ReactElement {
  const { date, person, site, siteName, canEdit, isFarDown, onOpen } = props;
  const { id, entry } = person;
  const { t, day } = useLocale();
  const latest = useDrafts(({ drafts }) => ticksOn(drafts, date)[id]);
  const deferred = useDeferredValue(latest);
  // Everyone ticks all rows at once, and those that are out of sight of it can wait for the next frame.
  const tick = isFarDown && (latest ?? fullDay) === fullDay ? deferred : latest;
  const changeTick = useCallback<ChangeTick>(
    (change) => setTicks(date, [person], (ticks) => ({ ...ticks, [id]: change(ticks[id]) })),
    [date, person, id],
  );
  const setTick = (next: Tick): void => changeTick(() => next);
  const isDeleted = tick && changesDeletedDay(person, tick);
  const error = tick && isOvertimeAllowed(tick.overtime_hours) && !isDeleted && props.problem;
  const remark =
    date < person.start_date
      ? t('timesheet.crew.startsOn', { date: day(person.start_date) })
      : !person.active && t('timesheet.crew.inactive');

  return (
    <View role="group" aria-label={person.name}>
      {canEdit && (tick || !entry) ? (
        <>
          <MarkingRow person={person} tick={tick} onChange={changeTick} />
          {tick && entry && <OverwriteNote {...{ person, entry, tick, site, siteName }} onChange={setTick} />}
          {isDeleted && <DeletedNote tick={tick} onChange={setTick} />}
        </>
      ) : (
        <StandingRow
          person={person}
          onOpen={() => onOpen(id)}
          onOtherHalf={
            canEdit && entry && lacksHalf(person, site) ? () => setTick(joinHalves(fullDay, entry)) : undefined
          }
          onOverwrite={canEdit && entry ? () => setTick({ ...markOf(entry), ...replacing(entry) }) : undefined}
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
