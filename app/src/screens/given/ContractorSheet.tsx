import { contractorRoutes, type Contractor } from '@timesheet/domain/given/contract';
import { foldText } from '@timesheet/domain/text/search';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useRecordForm } from '@/hooks/useRecordForm';
import { HistoryButton } from '@/components/HistoryButton';
import { useContractors } from './useContractors';

interface Props {
  /** Without one, the sheet adds a contractor. */
  contractor?: Contractor;
  onClose(saved?: Contractor): void;
  onDeleted?(): void;
}

function ContractorForm({ contractor, onClose, onDeleted }: Props): ReactElement {
  const { t } = useLocale();
  const form = useRecordForm({
    routes: contractorRoutes,
    row: contractor,
    valuesOf: (row?: Contractor) => ({ name: row?.name ?? '', trade: row?.trade ?? '', phone: row?.phone ?? '' }),
    bodyOf: (values) => values,
    onSaved: (saved: Contractor) => onClose(saved),
  });
  const name = foldText(useWatch({ control: form.control, name: 'name' }));
  const namesake = useContractors().data?.find((other) => other.id !== contractor?.id && foldText(other.name) === name);

  const confirmDelete = ({ name }: Contractor): Promise<void> =>
    form.remove({ title: t('common.deleteTitle', { name }), message: t('given.deleteContractor') }, onDeleted);

  return (
    <FormSheet
      form={form}
      title={t(contractor ? 'given.editContractor' : 'given.addContractor')}
      actions={contractor && <HistoryButton rowId={contractor.id} />}
      onClose={() => onClose()}
      onDelete={contractor && (() => confirmDelete(form.row ?? contractor))}
    >
      <TextField form={form} name="name" kind="name" label={t('common.name')} autoFocus={!contractor} />
      {namesake && <Notice kind="warning" message={t('given.sameName', { name: namesake.name })} />}
      <TextField form={form} name="trade" label={t('given.trade')} hint={t('given.tradeHint')} />
      <TextField form={form} name="phone" kind="phone" label={t('common.phone')} />
    </FormSheet>
  );
}

export const ContractorSheet = holdingFigures(ContractorForm);
