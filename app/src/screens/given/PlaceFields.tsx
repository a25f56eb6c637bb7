import type { Day } from '@timesheet/domain/calendar/dates';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { PickField } from '@/components/form/PickField';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useProjectOptions } from '@/hooks/useProjects';
import type { SaveForm } from '@/hooks/useSaveForm';
import { useProjectAdder } from '@/screens/taken';
import { ContractorSheet } from './ContractorSheet';
import { useContractorOptions } from './useContractors';

export interface Place {
  contractor_id: string;
  taken_project_id: string | null;
  date: Day;
}

interface Props<Values extends Place> {
  form: SaveForm<Values>;
  projectHint?: string;
  /** About the contractor or the project that was chosen. */
  warning?: string;
  onProjectEdited?(): void;
}

/** Who gets the work, on which project and when. A contractor or a project can be made on the spot. */
export function PlaceFields<Values extends Place>({
  form,
  projectHint,
  warning,
  onProjectEdited,
}: Props<Values>): ReactElement {
  const { t } = useLocale();
  const field = (name: keyof Place): { form: SaveForm<Values>; name: Path<Values> } => ({
    form,
    name: name as Path<Values>,
  });
  return (
    <>
      <PickField
        {...field('contractor_id')}
        label={t('given.contractor')}
        options={useContractorOptions()}
        add={{
          label: t('given.addContractor'),
          sheet: (done) => <ContractorSheet onClose={(saved) => done(saved?.id)} />,
        }}
      />
      {!!warning && <Notice kind="warning" message={warning} />}
      <PickField
        {...field('taken_project_id')}
        label={t('common.project')}
        hint={projectHint}
        onEdited={onProjectEdited}
        options={useProjectOptions(t('common.noProject'))}
        add={useProjectAdder()}
      />
      <DateField {...field('date')} label={t('common.date')} />
    </>
  );
}
