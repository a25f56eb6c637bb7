import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Segmented, type Segment } from '../Segmented';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';
import { useReveal } from './useReveal';

type Choice = string | number;

/** One of a few choices, all in view. */
export function ChoiceField<Values extends FieldValues>({
  choices,
  ...props
}: FieldProps<Values> & { choices: readonly Segment<Choice>[] }): ReactElement {
  const labelOf = (value: Choice): string => choices.find((choice) => choice.value === value)?.label ?? '';
  const { value, onChange, inputRef, frame } = useField<Values, Choice>(props, labelOf);
  return (
    <FieldFrame ref={useReveal(inputRef)} {...frame}>
      <Segmented label={props.label} segments={choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
