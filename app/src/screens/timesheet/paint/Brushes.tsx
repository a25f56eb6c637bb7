import type { Brush } from '@timesheet/domain/timesheet/painting';
import { daySymbols, dayTypes, type DayType } from '@timesheet/domain/timesheet/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/elements';
import { Segmented } from '@/components/Segmented';
import { dayTones } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { OvertimeControl } from '../OvertimeControl';

const firstOvertime = { overtime_hours: 1, overtime_rate: 1 } as const;

interface Props {
  brush: Brush;
  onChange(brush: Brush): void;
}

export const Brushes = memo(function Brushes({ brush, onChange }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <Segmented<DayType | 'overtime' | 'erase'>
        label={t('timesheet.paint.tool')}
        segments={[
          ...dayTypes.map((value) => ({
            value,
            label: daySymbols[value],
            accessibleName: t(`marks.${value}`),
            tone: dayTones[value],
          })),
          {
            value: 'overtime',
            label: t('timesheet.crew.addOvertimeShort'),
            accessibleName: t('marks.overtime'),
            tone: 'grey',
          },
          {
            value: 'erase',
            label: t('timesheet.paint.eraseShort'),
            accessibleName: t('timesheet.paint.erase'),
            tone: 'grey',
          },
        ]}
        value={typeof brush === 'string' ? brush : 'overtime'}
        onChange={(picked) => onChange(picked === 'overtime' ? firstOvertime : picked)}
        style={styles.brushes}
      />
      {typeof brush === 'object' && (
        <View style={styles.brushes}>
          <OvertimeControl value={brush} onChange={(change) => onChange({ ...brush, ...change })} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({ brushes: { flexGrow: 1, flexShrink: 1, flexBasis: 300, maxWidth: 440 } });
