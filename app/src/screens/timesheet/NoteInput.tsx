import { limits } from '@timesheet/domain/api/fields';
import type { ReactElement } from 'react';
import { Input } from '@/components/form/Input';
import { useLocale } from '@/hooks/useLocale';

export function NoteInput({
  value,
  onChange,
  autoFocus,
}: {
  value: string;
  onChange(note: string): void;
  autoFocus?: boolean;
}): ReactElement {
  const { t } = useLocale();
  return (
    <Input
      aria-label={t('timesheet.note')}
      placeholder={t('timesheet.crew.noteHint')}
      maxLength={limits.name}
      {...{ value, autoFocus }}
      onChangeText={onChange}
    />
  );
}
