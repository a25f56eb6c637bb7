import { useState, type ReactElement } from 'react';
import { Chip } from './Chip';
import { PickerSheet, type PickerProps } from './overlays/PickerSheet';

/** A filter or a setting as a chip that shows the chosen option and opens the others. */
export function PickerChip<Value extends string | null>(props: Omit<PickerProps<Value>, 'onClose'>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find((option) => option.value === props.value)?.label ?? props.title;
  return (
    <>
      <Chip opensList label={label} accessibleName={`${props.title}: ${label}`} onPress={() => setIsOpen(true)} />
      {isOpen && <PickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
