import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { Day } from '@timesheet/domain/calendar/dates';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useTheme } from '@/hooks/useTheme';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Touchable } from '../Touchable';

export interface DatePickerProps {
  label: string;
  value: Day | null;
  onChange(day: Day): void;
  /** The last day on offer. A later one can still be typed on the web, so check what arrives. */
  max?: Day;
  style?: StyleProp<ViewStyle>;
  /** Shows the date. Pressing it opens the platform's picker. */
  children: ReactNode;
}

// The picker works in the device's own time, where noon is on the right day whatever the clocks do.
const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`);
const dayOf = (date: Date): Day =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()].map((part) => String(part).padStart(2, '0')).join('-');

interface CalendarProps {
  label: string;
  start: Day;
  max?: Day;
  onPick(day: Day): void;
  onClose(): void;
}

/** Opened once by a call. As a component it goes back to its first day whenever its parent is drawn again. */
function AndroidDialog({ start, max, onPick, onClose }: CalendarProps): null {
  const pick = useEffectEvent(onPick);
  const close = useEffectEvent(onClose);
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: noonOf(start),
      maximumDate: max ? noonOf(max) : undefined,
      onValueChange: (_, date) => pick(dayOf(date)),
      onDismiss: () => close(),
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** The calendar reports each turn of its month wheel, and no tap on the highlighted day, so only Done picks. */
function IosSheet({ label, start, max, onPick, onClose }: CalendarProps): ReactElement {
  const { t, language } = useLocale();
  const { scheme } = useTheme();
  const [day, setDay] = useState(start);
  return (
    <Sheet title={label} onClose={onClose} footer={<Button label={t('common.done')} onPress={() => onPick(day)} />}>
      <DateTimePicker
        testID="date-picker"
        display="inline"
        locale={language}
        themeVariant={scheme}
        value={noonOf(day)}
        maximumDate={max ? noonOf(max) : undefined}
        onValueChange={(_, date) => setDay(dayOf(date))}
      />
    </Sheet>
  );
}

const Calendar = Platform.OS === 'ios' ? IosSheet : AndroidDialog;

export function DatePicker({ label, value, onChange, max, style, children }: DatePickerProps): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  function pick(day: Day): void {
    close();
    onChange(day);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value ? locale.day(value) : undefined}
        onPress={() => setIsOpen(true)}
        style={style}
      >
        {children}
      </Touchable>
      {isOpen && <Calendar label={label} start={value ?? today} max={max} onPick={pick} onClose={close} />}
    </>
  );
}
