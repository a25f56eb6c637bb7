import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useSave, type MakeRequest, type SaveOptions, type Saver } from './useSave';

/** What the field components, `FormSheet` and `SaveError` take. */
export interface SaveForm<Values extends FieldValues> extends UseFormReturn<Values> {
  saver: Saver;
  submit(): void;
  /** For a form with `onKept`: stores it on the device, to be sent from Home's review. */
  keep?(): void;
  /** Whether closing now would throw input away. */
  hasUnsavedInput(): boolean;
  /** The fields on screen, which show their own errors. */
  shownFields: Set<string>;
  /** The values that someone else has changed since the form was opened. */
  theirs?: Partial<Values>;
}

interface SaveFormOptions<Values extends FieldValues, Answer> extends Omit<
  SaveOptions<Answer>,
  'subject' | 'input' | 'draft' | 'ask'
> {
  defaults: Values;
  /** Name the form's fields as the body's, and each error lands beside its field. Nothing is sent for `undefined`. */
  request(values: Values, showBusy: () => void, isKept: boolean): ReturnType<MakeRequest<Answer>>;
  ask?(values: Values): Promise<object | undefined>;
}

/** A form whose rules are its route's contract. A refusal keeps all input. */
export function useSaveForm<Values extends FieldValues, Answer>(
  options: SaveFormOptions<Values, Answer>,
): SaveForm<Values> {
  const form = useForm<Values>({ defaultValues: options.defaults as DefaultValues<Values> });
  const saver = useSave();
  const [shownFields] = useState(() => new Set<string>());
  const isSaved = useRef(false);
  const { isDirty } = form.formState;

  // A form that is reset for the next record has input to lose again.
  useEffect(() => {
    if (!isDirty) isSaved.current = false;
  }, [isDirty]);

  async function submit(onKept?: () => void): Promise<void> {
    form.clearErrors();
    const input = form.getValues();
    await saver.save((showBusy) => options.request(input, showBusy, onKept !== undefined), {
      input,
      onKept,
      title: options.title,
      amend: options.amend,
      ask: async () => options.ask?.(input),
      onSaved(answer) {
        isSaved.current = true;
        return options.onSaved?.(answer);
      },
      onRefused(error, sent) {
        const shown = [...shownFields].filter((name) => name in error.fields);
        shown.forEach((name, index) =>
          form.setError(name as Path<Values>, { type: error.fields[name] }, { shouldFocus: index === 0 }),
        );
        options.onRefused?.(error, sent);
      },
    });
  }

  return {
    ...form,
    saver,
    shownFields,
    submit: () => void (saver.canSave && submit()),
    keep:
      options.onKept &&
      (() =>
        void submit(() => {
          isSaved.current = true;
          options.onKept?.();
        })),
    hasUnsavedInput: () => isDirty && !isSaved.current,
  };
}
