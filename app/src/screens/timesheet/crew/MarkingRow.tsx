import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import type { Tick } from '@timesheet/domain/timesheet/crew-draft';
import { fullDay, previewAmount, withDayType, type DayType, type Mark } from '@timesheet/domain/timesheet/rules';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { TickBox } from '@/components/TickBox';
import { Touchable } from '@/components/Touchable';
import { size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { haptics } from '@/services/haptics';
import { DayTypeControl } from '../DayTypeControl';
import { OvertimeControl } from '../OvertimeControl';
import { rowEdge } from './row-edge';

export type ChangeTick = (change: (tick: Tick | undefined) => Tick | undefined) => void;

interface Props {
  person: PersonDay;
  tick: Tick | undefined;
  onChange: ChangeTick;
}

/** One person's controls. Touching any of them ticks the row. */
export const MarkingRow = memo(function MarkingRow({ person, tick, onChange }: Props): ReactElement {
  const { t, money } = useLocale();
  const mark = tick ?? fullDay;
  const amount = previewAmount(person.daily_wage, mark);
  const setDayType = useCallback(
    (dayType: DayType) => onChange((now = fullDay) => ({ ...now, ...withDayType(now, dayType) })),
    [onChange],
  );

  // The hours pass through nothing while they are typed, and their field has to stay.
  const [touchedTick, setTouchedTick] = useState<Mark>();
  const showsOvertime = mark.overtime_hours !== 0 || touchedTick === mark;
  function setOvertime(next: Mark): void {
    setTouchedTick(next);
    onChange(() => next);
  }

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
          <Text variant="strong" numberOfLines={2} style={styles.passive}>
            {person.name}
          </Text>
          <View style={styles.caption}>
            {!!amount && (
              <Text variant="small" color={tick ? 'text' : 'muted'} style={styles.passive}>
                {money(amount)}
              </Text>
            )}
            {!showsOvertime && mark.day_type !== 'absent' && <AddOvertime onChange={onChange} />}
          </View>
        </View>
        <DayTypeControl value={tick?.day_type} onChange={setDayType} />
      </View>
      {showsOvertime && (
        <View style={styles.overtime}>
          <Text variant="small" color="muted">
            {t('marks.overtime')}
          </Text>
          <OvertimeControl mark={mark} onChange={setOvertime} />
        </View>
      )}
    </>
  );
});

const AddOvertime = memo(function AddOvertime({ onChange }: Pick<Props, 'onChange'>): ReactElement {
  const { t } = useLocale();
  return (
    <Touchable
      aria-label={t('timesheet.crew.addOvertime')}
      onPress={() => onChange((now = fullDay) => ({ ...now, overtime_hours: 1 }))}
      style={styles.addOvertime}
    >
      <Text variant="small" color="blue">
        {t('timesheet.crew.addOvertimeShort')}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.xs },
  person: {
    flex: 1,
    minWidth: 0,
    minHeight: 64,
    justifyContent: 'center',
    paddingVertical: rowEdge,
    paddingLeft: rowEdge + size.tick + space.s - 2,
  },
  // It lies under the name and the amount, which let touches through, so that the overtime button is not inside it.
  checkbox: { position: 'absolute', inset: 0, justifyContent: 'center', paddingLeft: rowEdge, outlineOffset: -2 },
  passive: { pointerEvents: 'none' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    pointerEvents: 'box-none',
  },
  addOvertime: {
    minWidth: size.touch,
    minHeight: size.touch,
    marginVertical: -14,
    marginRight: -space.xs,
    justifyContent: 'center',
  },
  overtime: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    alignSelf: 'flex-end',
    width: '100%',
    maxWidth: 380,
    paddingLeft: rowEdge,
    paddingRight: space.xs,
    paddingBottom: space.s + 2,
  },
});
