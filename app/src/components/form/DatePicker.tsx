import DateTimePicker from '@react-native-community/datetimepicker';
import type { Day } from '@timesheet/domain/calendar/dates';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useTheme } from '@/hooks/useTheme';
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

export function DatePicker({ label, value, onChange, max, style, children }: DatePickerProps): ReactElement {
  const locale = useLocale();
  const { scheme } = useTheme();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  const picker = isOpen && (
    <DateTimePicker
      testID="date-picker"
      value={noonOf(value ?? today)}
      maximumDate={max ? noonOf(max) : undefined}
      onValueChange={(_, date) => {
        close();
        onChange(dayOf(date));
      }}
      onDismiss={close}
      {...(Platform.OS === 'ios' && { display: 'inline', locale: locale.language, themeVariant: scheme })}
    />
  );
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
      {picker && Platform.OS === 'ios' ? (
        <Sheet title={label} onClose={close}>
          {picker}
        </Sheet>
      ) : (
        picker
      )}
    </>
  );
}
