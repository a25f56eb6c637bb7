import { day } from '@timesheet/domain/api/fields';
import { useState, type ReactElement } from 'react';
import { View } from '@/components/elements';
import { radius, space, typeScale } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DatePickerProps } from './DatePicker';

/** The browser's date input lies unseen over the date in the user's language, and shows itself to the keyboard. */
export function DatePicker({ label, value, onChange, max, style, children }: DatePickerProps): ReactElement {
  const theme = useTheme();
  const [typed, setTyped] = useState<string>();
  const [hasKeyboard, setHasKeyboard] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);
  // A sheet can put focus here before any key is pressed, and the unseen input's own ring would not show.
  const ring = {
    borderRadius: radius.m,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: theme.blue.text,
  } as const;

  return (
    <View style={[{ position: 'relative' }, style, hasFocus && ring]}>
      {children}
      <input
        type="date"
        aria-label={label}
        min="1900-01-01"
        max={max ?? '9999-12-31'}
        value={typed ?? value ?? ''}
        onChange={({ target }) => {
          // Half-typed dates, such as the year 0020, stay in the input until they are whole.
          const isWhole = day.safeParse(target.value).success;
          setTyped(isWhole && !hasKeyboard ? undefined : target.value);
          if (isWhole) onChange(target.value);
        }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyUp={() => setHasKeyboard(true)}
        onKeyDown={() => setHasKeyboard(true)}
        onFocus={() => setHasFocus(true)}
        onBlur={() => {
          setHasFocus(false);
          setTyped(undefined);
          setHasKeyboard(false);
        }}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: hasKeyboard ? 1 : 0,
          cursor: 'pointer',
          paddingInline: space.m,
          border: 0,
          outline: 0,
          borderRadius: radius.m,
          fontFamily: typeScale.input.fontFamily,
          fontSize: typeScale.input.fontSize,
          color: theme.text,
          background: theme.card,
          colorScheme: theme.scheme,
        }}
      />
    </View>
  );
}
