import type { Person } from '@timesheet/domain/staff/contract';
import type { ReactElement } from 'react';
import { AddPersonSheet } from './AddPersonSheet';

interface Props {
  person?: Person;
  onClose(saved?: Person): void;
}

export function PersonSheet({ onClose }: Props): ReactElement {
  return <AddPersonSheet onClose={onClose} />;
}
