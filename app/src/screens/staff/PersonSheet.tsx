import type { Period } from '@timesheet/domain/calendar/dates';
import type { Person } from '@timesheet/domain/staff/contract';
import { useState, type ReactElement } from 'react';
import { AddPersonSheet } from './AddPersonSheet';
import { EditPersonSheet } from './EditPersonSheet';
import { RepriceSheet } from './RepriceSheet';

interface Props {
  person?: Person;
  onClose(saved?: Person): void;
  /** Offers Delete. */
  onDeleted?(): void;
}

/** Adds or edits a person. A wage change that bears on saved days goes on to Reprice. */
export function PersonSheet({ person, onClose, onDeleted }: Props): ReactElement {
  const [offer, setOffer] = useState<{ saved: Person; period: Period }>();
  if (!person) return <AddPersonSheet onClose={onClose} />;
  if (offer) return <RepriceSheet person={person} period={offer.period} isOffer onClose={() => onClose(offer.saved)} />;
  return (
    <EditPersonSheet
      person={person}
      onSaved={(saved, period) => (period ? setOffer({ saved, period }) : onClose(saved))}
      onDeleted={onDeleted}
      onClose={() => onClose()}
    />
  );
}
