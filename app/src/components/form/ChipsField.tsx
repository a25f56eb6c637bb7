import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import { Row } from '../layout/Stack';
import type { Option } from '../overlays/PickerSheet';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';
import { useReveal } from './useReveal';

/** One of a few choices or none, each a single tap. A second tap takes the choice back. */
export function ChipsField<Values extends FieldValues>({
  options,
  ...props
}: FieldProps<Values> & { options: readonly Option<string>[] }): ReactElement {
  const labelOf = (value: string | null): string => options.find((option) => option.value === value)?.label ?? '';
  const { value: chosen, onChange, inputRef, frame } = useField<Values, string | null>(props, labelOf);
  return (
    <FieldFrame ref={useReveal(inputRef)} {...frame}>
      <Row wrap role="group" aria-label={props.label}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === chosen}
            onPress={() => onChange(value === chosen ? null : value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
