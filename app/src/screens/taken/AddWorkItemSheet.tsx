import { zero } from '@timesheet/domain/money/decimal';
import { workItemRoutes, type WorkItem } from '@timesheet/domain/taken/contract';
import { useState, type ReactElement } from 'react';
import { CheckRow } from '@/components/CheckRow';
import { FormSheet } from '@/components/form/FormSheet';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { WorkItemFields, type ItemValues } from './WorkItemFields';

const empty: ItemValues = { description: '', unit: '', quantity: '', unit_price: '' };

export function AddWorkItemSheet({ projectId, onClose }: { projectId: string; onClose(): void }): ReactElement {
  const { t, money } = useLocale();
  const [staysOpen, setStaysOpen] = useState(false);
  const [added, setAdded] = useState<WorkItem>();

  const form = useSaveForm({
    defaults: empty,
    request: (values) => call(workItemRoutes.create, { body: { ...values, project_id: projectId } }),
    onSaved: (item) => (staysOpen ? startNext(item) : onClose()),
  });

  function startNext(item: WorkItem): void {
    setAdded(item);
    form.setFocus('description');
    form.reset(empty, { keepFieldsRef: true });
  }

  return (
    <FormSheet form={form} title={t('taken.addItem')} onClose={onClose}>
      {added && (
        <Notice
          kind="success"
          message={t('taken.itemAdded', { description: added.description, total: money(added.total ?? zero) })}
        />
      )}
      <WorkItemFields form={form} autoFocus />
      <CheckRow label={t('common.addAnother')} checked={staysOpen} onChange={setStaysOpen} />
    </FormSheet>
  );
}
