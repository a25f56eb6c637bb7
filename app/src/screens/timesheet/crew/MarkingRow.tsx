import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import { withChange, type Tick, type TickChange } from '@timesheet/domain/timesheet/crew-draft';
import { fullDay, previewAmount, type DayType, type Mark } from '@timesheet/domain/timesheet/rules';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/elements';
import { isUsingKeys } from '@/components/keyboard';
import { Text } from '@/components/Text';
import { TickBox } from '@/components/TickBox';
import { Touchable } from '@/components/Touchable';
import { size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { haptics } from '@/services/haptics';
import { DayTypeControl } from '../DayTypeControl';
import { NoteInput } from '../NoteInput';
import { OvertimeControl } from '../OvertimeControl';
import { rowEdge } from './row-edge';

export type ChangeTick = (change: (tick: Tick | undefined) => Tick | undefined) => void;

interface Props {
  person: PersonDay;
  tick: Tick | undefined;
  onChange: ChangeTick;
}

/** Beside the day types, such a surname fits on one line only in smaller letters. */
const longWord = /\S{12}/;

/** One person's controls. Touching any of them ticks the row. */
export const MarkingRow = memo(function MarkingRow({ person, tick, onChange }: Props): ReactElement {
  const { t, money } = useLocale().brief;
  const mark = tick ?? fullDay;
  const amount = previewAmount(person.daily_wage, mark);
  const set = useCallback((setting: TickChange) => onChange((now = fullDay) => withChange(now, setting)), [onChange]);
  const setDayType = useCallback((day_type: DayType) => set({ day_type }), [set]);

  const [typesHours, setTypesHours] = useState(false);
  const addOvertime = useCallback(() => {
    setTypesHours(isUsingKeys());
    set({ overtime_hours: 1 });
  }, [set]);

  // The hours pass through nothing while they are typed, and their field has to stay.
  const [touchedTick, setTouchedTick] = useState<Mark>();
  const showsOvertime = mark.overtime_hours !== 0 || touchedTick === mark;
  function setOvertime(setting: TickChange): void {
    const next = withChange(mark, setting);
    setTouchedTick(next);
    onChange(() => next);
  }
  const [wantsNote, setWantsNote] = useState(false);
  const note = tick && (tick.note ?? (wantsNote ? (person.entry?.note ?? '') : undefined));

  return (
    <>
      <View style={styles.row}>
        <View style={styles.person}>
          <Touchable
            role="checkbox"
            aria-checked={tick !== undefined}
            aria-label={person.name}
            onPress={() => {
              haptics.selected();
              onChange((now) => (now ? undefined : fullDay));
            }}
            style={styles.checkbox}
          >
            <TickBox checked={tick !== undefined} />
          </Touchable>
          <View style={styles.passive}>
            <Text variant={longWord.test(person.name) ? 'label' : 'strong'}>{person.name}</Text>
          </View>
          <View style={styles.caption}>
            {!!amount && (
              <View style={styles.passive}>
                <Text variant="small" color={tick ? 'text' : 'muted'}>
                  {money(amount)}
                </Text>
              </View>
            )}
            {!showsOvertime && mark.day_type !== 'absent' && <Addition name="addOvertime" onPress={addOvertime} />}
            {mark.day_type === 'absent' && note === undefined && (
              <Addition name="addNote" onPress={() => setWantsNote(true)} />
            )}
          </View>
        </View>
        <DayTypeControl value={tick?.day_type} onChange={setDayType} />
      </View>
      {showsOvertime && (
        <View style={styles.extra}>
          <Text variant="small" color="muted" style={styles.label}>
            {t('timesheet.crew.overtimeShort')}
          </Text>
          <View style={styles.control}>
            <OvertimeControl autoFocus={typesHours} value={mark} onChange={setOvertime} />
          </View>
        </View>
      )}
      {note !== undefined && (
        <View style={styles.extra}>
          <View style={styles.control}>
            <NoteInput autoFocus={wantsNote} value={note} onChange={(text) => set({ note: text })} />
          </View>
        </View>
      )}
    </>
  );
});

const Addition = memo(function Addition({
  name,
  onPress,
}: {
  name: 'addOvertime' | 'addNote';
  onPress(): void;
}): ReactElement {
  const { t } = useLocale();
  return (
    <Touchable aria-label={t(`timesheet.crew.${name}`)} onPress={onPress} style={styles.addition}>
      <Text variant="small" color="blue">
        {t(`timesheet.crew.${name}Short`)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.xs },
  person: {
    position: 'relative',
    flex: 1,
    minWidth: 0,
    minHeight: 64,
    justifyContent: 'center',
    paddingVertical: rowEdge,
    paddingLeft: rowEdge + size.tick + space.s - 2,
  },
  // It lies under the name and the amount, which let touches through, so that the overtime button is not inside it.
  checkbox: { position: 'absolute', inset: 0, justifyContent: 'center', paddingLeft: rowEdge, outlineOffset: -2 },
  // Android ignores this on a text, so it goes on a view around it.
  passive: { pointerEvents: 'none' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Its target is taller than its line, so it keeps to the far end, away from the name.
  addition: {
    position: 'relative',
    marginLeft: 'auto',
    alignItems: 'flex-end',
    minWidth: size.touch,
    minHeight: size.touch,
    marginVertical: -14,
    justifyContent: 'center',
  },
  label: { lineHeight: size.touch },
  control: { flexGrow: 1, flexShrink: 1, flexBasis: 274 },
  extra: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    alignSelf: 'flex-end',
    width: '100%',
    maxWidth: 380,
    paddingLeft: rowEdge,
    paddingRight: space.xs,
    paddingBottom: space.s + 2,
  },
});
