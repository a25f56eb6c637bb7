import type { Day } from '@timesheet/domain/calendar/dates';
import { writeMark } from '@timesheet/domain/timesheet/month-sheet';
import { tickAt, type Paint, type PaintedPerson } from '@timesheet/domain/timesheet/painting';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BareText } from '@/components/elements';
import { noTabStop } from '@/components/keyboard';
import { Touchable } from '@/components/Touchable';
import { dayTones, inkOn, radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { faceOf, useCellStyles } from '../month/cell-faces';
import { GridName } from '../month/GridName';
import type { Strokes } from './useStrokes';

interface Props {
  person: PaintedPerson;
  shownName: string | undefined;
  row: number;
  /** This person's paint alone, so that other rows' strokes pass this one by. */
  painted: Paint[string];
  dates: Day[];
  openDates: Day[];
  nameWidth: number;
  cellWidth: number;
  cursorDate: Day | undefined;
  actions: Strokes['actions'];
}

/** Saved days are tinted, and painted ones solid. */
export const PaintRow = memo(function PaintRow(props: Props): ReactElement {
  const { person, shownName, row, painted, dates, openDates, nameWidth, cellWidth, cursorDate, actions } = props;
  const locale = useLocale();
  const { t, day } = locale;
  const theme = useTheme();
  const cells = useCellStyles();
  const styles = useStyles();
  return (
    <View style={cells.row}>
      <Touchable
        aria-label={t('timesheet.paint.row', { name: person.name })}
        onPress={() => actions.fillRow(row)}
        style={[styles.name, { width: nameWidth }]}
      >
        <GridName person={person} shown={shownName} />
      </Touchable>
      {dates.map((date) => {
        const tick = tickAt({ [person.id]: painted }, { person, date });
        const mark = tick ?? person.entries.get(date);
        const face = faceOf(mark ? writeMark(mark) : '', locale, cellWidth);
        const isOpen = openDates.includes(date);
        return (
          <View
            key={date}
            onStartShouldSetResponderCapture={(event) => {
              actions.touch({ row, date }, event);
              return false;
            }}
            style={[styles.cell, !isOpen && styles.closed, date === cursorDate && styles.cursor]}
          >
            <BareText
              role="button"
              {...noTabStop}
              aria-label={[
                `${person.name}, ${day(date, 'short')}: ${face.description}`,
                tick && t('timesheet.paint.unsaved'),
              ]
                .filter(Boolean)
                .join(', ')}
              disabled={!isOpen}
              allowFontScaling={false}
              onPress={() => actions.tap({ row, date })}
              style={[
                cells[face.style],
                cells[face.lines],
                !mark && isOpen && styles.empty,
                tick && {
                  color: theme[inkOn(dayTones[tick.day_type])],
                  backgroundColor: theme[dayTones[tick.day_type]].solid,
                },
              ]}
            >
              {face.text}
            </BareText>
          </View>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  name: { justifyContent: 'center', paddingLeft: space.s, outlineOffset: -2 },
  cell: { flex: 1, flexDirection: 'row', borderRadius: radius.s },
  empty: { backgroundColor: theme.track },
  closed: { opacity: 0.45 },
  cursor: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2, outlineColor: theme.text },
}));
