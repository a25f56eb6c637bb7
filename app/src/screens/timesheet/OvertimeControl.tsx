import { isOvertimeAllowed, mostOvertimeHours, overtimeRates, type Mark } from '@timesheet/domain/timesheet/rules';
import { readTypedHours, type HoursChoice } from '@timesheet/domain/timesheet/typed-hours';
import { useRef, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { selectOnFocus, useAutoFocus } from '@/components/keyboard';
import { Row } from '@/components/layout/Stack';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { radius, size, typeScale } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import type { Locale } from '@/utils/locale';

// Text that is no number stands as hours that no save accepts, so it is never taken for zero.
const unreadable = -1;
const rates = overtimeRates.map((value) => ({ value, label: `×${value}`, tone: 'grey' as const }));

type Overtime = Partial<Pick<Mark, 'overtime_hours' | 'overtime_rate'>>;

interface Props {
  /** What is left out shows as not chosen. */
  value: Overtime;
  /** Gets only the part that was touched. */
  onChange(change: Overtime): void;
  autoFocus?: boolean;
}

function wordChoice({ t }: Locale, { hours, clock, isExact }: HoursChoice): string {
  if (!clock) return t('timesheet.month.hours', { hours });
  const time = t('timesheet.typedHours.clock', clock);
  return isExact ? time : t('timesheet.typedHours.about', { clock: time, hours });
}

/** Whole hours by the buttons, parts of an hour by typing, and the rate. It asks when the hours have two readings. */
export function OvertimeControl({ value, onChange, autoFocus }: Props): ReactElement {
  const locale = useLocale();
  const { t, quantity } = locale;
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState<{ text: string; hours: number; choices?: HoursChoice[] }>();
  const hours = value.overtime_hours ?? 0;
  const current = typed?.hours === hours ? typed : undefined;
  const settledText = value.overtime_hours === undefined ? '' : hours === unreadable ? '?' : quantity(hours);

  function setHours(overtime_hours: number): void {
    setTyped(undefined);
    onChange({ overtime_hours });
  }
  const step = (by: number): void =>
    setHours(Math.min(Math.max(Math.round((Math.max(hours, 0) + by) * 10) / 10, 0), mostOvertimeHours));

  function type(text: string): void {
    const read = readTypedHours(text);
    const typedHours = 'value' in read ? read.value : unreadable;
    setHours(typedHours);
    setTyped({ text, hours: typedHours, choices: 'choices' in read ? read.choices : undefined });
  }

  const problem =
    hours === unreadable
      ? t(current?.choices ? 'timesheet.typedHours.which' : 'timesheet.typedHours.unreadable')
      : locale.problem({ code: 'overtime_range' });
  const answers = current?.choices && (
    <Row wrap>
      {current.choices.map((choice) => (
        <Chip key={choice.hours} label={wordChoice(locale, choice)} onPress={() => setHours(choice.hours)} />
      ))}
    </Row>
  );

  return (
    <FieldFrame error={isOvertimeAllowed(hours) ? undefined : problem} answers={answers}>
      <Row>
        <Row gap="none" style={styles.stepper}>
          <IconButton
            look="plain"
            tone="grey"
            icon="remove"
            label={t('timesheet.lessOvertime')}
            disabled={value.overtime_hours === 0}
            onPress={() => step(-1)}
          />
          <TextInput
            aria-label={t('timesheet.overtimeHours')}
            aria-invalid={!isOvertimeAllowed(hours)}
            inputMode="decimal"
            ref={input}
            {...useAutoFocus(input, autoFocus)}
            {...selectOnFocus}
            maxLength={12}
            placeholder="–"
            placeholderTextColor={useTheme().muted}
            value={current?.text ?? settledText}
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
          value={value.overtime_rate}
          onChange={(overtime_rate) => onChange({ overtime_rate })}
          style={styles.rates}
        />
      </Row>
    </FieldFrame>
  );
}

const useStyles = themedStyles((theme) => ({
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
