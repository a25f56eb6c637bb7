import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLocale } from '@/hooks/useLocale';
import { CheckRow } from '../CheckRow';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';
import { useReveal } from './useReveal';

export function CheckField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useLocale();
  const { value, onChange, inputRef, frame } = useField<Values, boolean>(props, (checked) =>
    t(checked ? 'common.yes' : 'common.no'),
  );
  return (
    <FieldFrame ref={useReveal(inputRef)} error={frame.error} warning={frame.warning}>
      <CheckRow label={props.label} caption={props.hint} checked={value} onChange={onChange} />
    </FieldFrame>
  );
}
