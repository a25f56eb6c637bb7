import { readTypedNumber } from '@timesheet/domain/money/typed-number';
import { isOvertimeAllowed, mostOvertimeHours, overtimeRates, type Mark } from '@timesheet/domain/timesheet/rules';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { IconButton } from '@/components/Button';
import { selectOnFocus } from '@/components/keyboard';
import { Row } from '@/components/layout/Stack';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { radius, size, typeScale } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';

// Text that is no number stands as hours that no save accepts, so it is never taken for zero.
const unreadable = -1;
const rates = overtimeRates.map((value) => ({ value, label: `×${value}`, tone: 'grey' as const }));

interface Props {
  mark: Mark;
  onChange(mark: Mark): void;
}

/** Whole hours by the buttons, parts of an hour by typing, and the rate. */
export function OvertimeControl({ mark, onChange }: Props): ReactElement {
  const { t, quantity, language } = useLocale();
  const styles = useStyles();
  const [typed, setTyped] = useState<{ text: string; hours: number }>();
  const hours = mark.overtime_hours;
  const setHours = (overtime_hours: number): void => onChange({ ...mark, overtime_hours });
  const step = (by: number): void =>
    setHours(Math.min(Math.max(Math.round((hours + by) * 10) / 10, 0), mostOvertimeHours));

  function type(text: string): void {
    const read = readTypedNumber(text, 'quantity', language);
    const typedHours = 'value' in read ? Number(read.value) : read.problem === 'required' ? 0 : unreadable;
    setTyped({ text, hours: typedHours });
    setHours(typedHours);
  }

  return (
    <Row style={styles.control}>
      <Row gap="none" style={styles.stepper}>
        <IconButton
          look="plain"
          tone="grey"
          icon="remove"
          label={t('timesheet.lessOvertime')}
          disabled={hours === 0}
          onPress={() => step(-1)}
        />
        <TextInput
          aria-label={t('timesheet.overtimeHours')}
          aria-invalid={!isOvertimeAllowed(hours)}
          inputMode="decimal"
          {...selectOnFocus}
          maxLength={5}
          value={typed?.hours === hours ? typed.text : hours === unreadable ? '?' : quantity(hours)}
          onChangeText={type}
          style={[styles.hours, !isOvertimeAllowed(hours) && styles.wrong]}
        />
        <Text variant="caption" color="muted" aria-hidden>
          {t('timesheet.hoursUnit')}
        </Text>
        <IconButton
          look="plain"
          tone="grey"
          icon="add"
          label={t('timesheet.moreOvertime')}
          disabled={hours >= mostOvertimeHours}
          onPress={() => step(1)}
        />
      </Row>
      <Segmented
        label={t('timesheet.overtimeRate')}
        segments={rates}
        value={mark.overtime_rate}
        onChange={(overtime_rate) => onChange({ ...mark, overtime_rate })}
        style={styles.rates}
      />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  control: { flexGrow: 1 },
  stepper: { flexGrow: 1, backgroundColor: theme.track, borderRadius: radius.m },
  hours: {
    ...typeScale.strong,
    flexGrow: 1,
    width: 32,
    minHeight: size.touch,
    padding: 0,
    textAlign: 'center',
    color: theme.text,
  },
  wrong: { color: theme.red.text },
  rates: { flexGrow: 1 },
}));
