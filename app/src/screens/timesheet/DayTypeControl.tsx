import { daySymbols, dayTypes, type DayType } from '@timesheet/domain/timesheet/rules';
import type { ReactElement } from 'react';
import { Segmented } from '@/components/Segmented';
import { dayTones } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  label: string;
  value: DayType | undefined;
  onChange(dayType: DayType): void;
  /** In words, where there is room for them. */
  spelledOut?: boolean;
}

export function DayTypeControl({ spelledOut, ...props }: Props): ReactElement {
  const { t } = useLocale();
  const segments = dayTypes.map((value) => ({
    value,
    tone: dayTones[value],
    label: spelledOut ? t(`timesheet.dayTypes.${value}`) : daySymbols[value],
    accessibleName: t(`marks.${value}`),
  }));
  return <Segmented {...props} segments={segments} />;
}
