import { day } from '@timesheet/domain/api/fields';
import { useRef, useState, type ReactElement } from 'react';
import { View } from '@/components/elements';
import { radius, space, typeScale } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { confirm } from '@/services/overlays';
import type { DatePickerProps } from './DatePicker';

const isDay = (text: string): boolean => day.safeParse(text).success;

/** The browser's date input lies unseen over the date in the user's language, and shows itself to the keyboard. */
export function DatePicker({ label, value, onChange, max, style, children }: DatePickerProps): ReactElement {
  const theme = useTheme();
  const locale = useLocale();
  const beforeTyping = useRef(value);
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

  /** Typing 31 November passes through the 3rd, which must not be taken for what was meant. */
  async function leave(input: HTMLInputElement): Promise<void> {
    setHasFocus(false);
    if (hasKeyboard && (input.validity.badInput || (typed !== undefined && !isDay(typed)))) {
      // The user is in another window, and comes back to the same place.
      if (document.activeElement === input) return;
      const before = beforeTyping.current;
      const goesBack = await confirm({
        title: locale.t('common.noSuchDate'),
        confirmLabel: before ? locale.t('common.keepDate', { date: locale.day(before) }) : locale.t('common.clear'),
        cancelLabel: locale.t('common.keepEditing'),
      });
      if (!goesBack) return input.focus();
      input.value = before ?? '';
      if (before) onChange(before);
    }
    setTyped(undefined);
    setHasKeyboard(false);
  }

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
          const isWhole = isDay(target.value);
          setTyped(isWhole && !hasKeyboard ? undefined : target.value);
          if (isWhole) onChange(target.value);
        }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyUp={() => setHasKeyboard(true)}
        onKeyDown={() => setHasKeyboard(true)}
        onFocus={() => {
          setHasFocus(true);
          if (!hasKeyboard) beforeTyping.current = value;
        }}
        onBlur={({ target }) => void leave(target)}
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
