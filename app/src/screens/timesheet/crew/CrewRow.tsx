import type { Day } from '@timesheet/domain/calendar/dates';
import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import type { Tick } from '@timesheet/domain/timesheet/crew-draft';
import { fullDay, isOvertimeAllowed, markOf } from '@timesheet/domain/timesheet/rules';
import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { setTicks, ticksOn, type DraftStore } from './drafts';
import { MarkingRow, type ChangeTick } from './MarkingRow';
import { OverwriteNote } from './OverwriteNote';
import { rowEdge } from './row-edge';
import { StandingRow } from './StandingRow';

interface Props {
  store: DraftStore;
  date: Day;
  person: PersonDay;
  canEdit: boolean;
  isFirstNotStarted: boolean;
  isFarDown: boolean;
  /** Why the last save was refused at this row. */
  problem: string | undefined;
  onOpen(staffId: string): void;
}

export const CrewRow = memo(function CrewRow(props: Props): ReactElement {
  const { store, date, person, canEdit, isFirstNotStarted, isFarDown, onOpen } = props;
  const { id, entry } = person;
  const { t, day, problem } = useLocale();
  const styles = useStyles();
  const latest = useStore(store, (drafts) => ticksOn(drafts, date)[id]);
  const deferred = useDeferredValue(latest);
  // Everyone ticks all rows at once, and those that are out of sight of it can wait for the next frame.
  const tick = isFarDown && (latest ?? fullDay) === fullDay ? deferred : latest;
  const changeTick = useCallback<ChangeTick>(
    (change) => setTicks(store, date, (ticks) => ({ ...ticks, [id]: change(ticks[id]) })),
    [store, date, id],
  );
  const setTick = (next: Tick): void => changeTick(() => next);
  const error = tick && (isOvertimeAllowed(tick.overtime_hours) ? props.problem : problem({ code: 'overtime_range' }));

  return (
    <View role="group" aria-label={person.name}>
      {isFirstNotStarted && (
        <Text variant="label" color="muted" style={styles.section}>
          {t('timesheet.crew.notStarted')}
        </Text>
      )}
      {canEdit && (tick || !entry) ? (
        <>
          <MarkingRow person={person} tick={tick} onChange={changeTick} />
          {tick && entry && <OverwriteNote person={person} entry={entry} tick={tick} onChange={setTick} />}
        </>
      ) : (
        <StandingRow
          person={person}
          onOpen={() => onOpen(id)}
          onOverwrite={
            canEdit && entry ? () => setTick({ ...markOf(entry), replaces_version: entry.version }) : undefined
          }
        />
      )}
      {date < person.start_date && (
        <Text variant="caption" color="orange" style={styles.note}>
          {t('timesheet.crew.startsOn', { date: day(person.start_date) })}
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

const useStyles = themedStyles((theme) => ({
  section: { paddingHorizontal: rowEdge, paddingVertical: space.s, backgroundColor: theme.track },
  note: { paddingHorizontal: rowEdge, paddingBottom: space.s },
}));
