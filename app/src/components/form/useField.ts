import { useEffect } from 'react';
import { useController, type ControllerRenderProps, type FieldValues, type Path } from 'react-hook-form';
import { useLocale } from '@/hooks/useLocale';
import type { SaveForm } from '@/hooks/useSaveForm';
import type { ProblemCode } from '@/services/api-error';

export interface FieldProps<Values extends FieldValues> {
  form: SaveForm<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** After the user's own change, to fill other fields. From within `watch`, their watchers would keep the old values. */
  onEdited?(): void;
}

interface Field<Value> {
  value: Value;
  onChange(value: Value): void;
  inputRef: ControllerRenderProps['ref'];
  /** For `FieldFrame`. */
  frame: { label: string; hint?: string; error?: string; warning?: string };
}

/** Ties a control to its form. `describe` words a value that someone else has saved. */
export function useField<Values extends FieldValues, Value>(
  { form, name, label, hint, onEdited }: FieldProps<Values>,
  describe: (value: Value) => string,
): Field<Value> {
  const { t, problem } = useLocale();
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields, theirs = {} } = form;

  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);

  return {
    value: field.value,
    inputRef: field.ref,
    onChange(value) {
      field.onChange(value);
      if (fieldState.error) form.clearErrors(name);
      onEdited?.();
    },
    frame: {
      label,
      hint,
      error:
        fieldState.error && problem({ code: fieldState.error.type as ProblemCode, params: form.saver.error?.params }),
      warning:
        name in theirs ? t('common.changedTo', { value: describe(Reflect.get(theirs, name)) || '–' }) : undefined,
    },
  };
}
