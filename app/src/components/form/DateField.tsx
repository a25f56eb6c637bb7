import type { Day } from '@timesheet/domain/calendar/dates';
import { useContext, type ReactElement, type Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, type View } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { joinFacts } from '@/utils/join-facts';
import { IconButton } from '../Button';
import { Row } from '../layout/Stack';
import { DatePicker } from './DatePicker';
import { FieldFrame, ValueBox } from './FieldFrame';
import { InPairContext } from './FieldPair';
import { useField, type FieldProps } from './useField';
import { useReveal } from './useReveal';

interface DateInputProps {
  ref?: Ref<View>;
  label: string;
  value: Day | null;
  onChange(day: Day): void;
  /** Makes the date optional. */
  onClear?(): void;
  /** Offers days after today too. */
  future?: boolean;
  hint?: string;
  error?: string;
  warning?: string;
}

export function DateInput({ value, onChange, onClear, future, ...frame }: DateInputProps): ReactElement {
  const { t, day } = useLocale();
  const today = useToday();
  const isToday = value === today;
  const isInPair = useContext(InPairContext);
  const text = value
    ? joinFacts(isToday && t('common.today'), !(isToday && isInPair) && day(value))
    : t('common.choose');
  return (
    <FieldFrame {...frame}>
      <Row>
        <DatePicker
          label={frame.label}
          value={value}
          onChange={onChange}
          max={future ? undefined : today}
          style={styles.picker}
        >
          <ValueBox icon="calendar-outline" text={text} isEmpty={!value} hasError={frame.error !== undefined} />
        </DatePicker>
        {onClear && value !== null && (
          <IconButton tone="grey" icon="close" label={t('common.clear')} onPress={onClear} />
        )}
      </Row>
    </FieldFrame>
  );
}

type Props<Values extends FieldValues> = FieldProps<Values> & { future?: boolean; optional?: boolean };

export function DateField<Values extends FieldValues>({ future, optional, ...props }: Props<Values>): ReactElement {
  const { day } = useLocale();
  const { value, onChange, inputRef, frame } = useField<Values, Day | null>(props, (date) => (date ? day(date) : ''));
  return (
    <DateInput
      ref={useReveal(inputRef)}
      {...frame}
      {...{ value, onChange, future }}
      onClear={optional ? () => onChange(null) : undefined}
    />
  );
}

const styles = StyleSheet.create({ picker: { flex: 1, minWidth: 0 } });
