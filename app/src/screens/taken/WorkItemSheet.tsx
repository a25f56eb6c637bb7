import { zero } from '@timesheet/domain/money/decimal';
import { workItemRoutes, type WorkItem } from '@timesheet/domain/taken/contract';
import type { ReactElement } from 'react';
import { Figures } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { EffectiveDateField } from '@/components/form/EffectiveDateField';
import { FormSheet } from '@/components/form/FormSheet';
import { HistoryButton } from '@/components/HistoryButton';
import { RecordSheet } from '@/components/form/RecordSheet';
import { Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useToday } from '@/hooks/useMe';
import { useRecordForm } from '@/hooks/useRecordForm';
import { call } from '@/services/api';
import { describeQuantity } from '@/utils/describe-quantity';
import { WorkItemFields, type ItemValues } from './WorkItemFields';

interface Props {
  projectId: string;
  onClose(): void;
}

function WorkItemForm({ projectId, item, onClose }: Props & { item: WorkItem }): ReactElement {
  const { t, money } = useLocale();
  const today = useToday();
  const form = useRecordForm({
    routes: workItemRoutes,
    row: item,
    valuesOf: (row = item): ItemValues => ({
      description: row.description,
      unit: row.unit,
      quantity: row.quantity,
      unit_price: row.unit_price ?? '',
      date: row.date,
      effective_date: today,
    }),
    bodyOf: (values) => ({ ...values, project_id: projectId }),
    onSaved: onClose,
  });
  const { dirtyFields } = form.formState;

  const deleteItem = ({ description, total }: WorkItem): Promise<void> =>
    form.remove(
      {
        title: t('taken.deleteItemTitle'),
        message: t('taken.deleteItem', { description, total: money(total ?? zero) }),
      },
      onClose,
    );

  return (
    <FormSheet
      form={form}
      title={t('taken.editItem')}
      onClose={onClose}
      actions={<HistoryButton rowId={item.id} />}
      onDelete={() => deleteItem(form.row ?? item)}
    >
      <WorkItemFields form={form} />
      {(dirtyFields.quantity || dirtyFields.unit_price) && <EffectiveDateField form={form} />}
      <DateField form={form} name="date" label={t('common.date')} />
    </FormSheet>
  );
}

function WorkItemFacts({ item }: { item: WorkItem }): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  return (
    <>
      <Text variant="strong">{item.description}</Text>
      <Figures
        figures={[
          { label: t('taken.quantity'), value: describeQuantity(locale, item.quantity, item.unit) },
          { label: t('taken.unitPrice'), value: money(item.unit_price ?? zero) },
          { label: t('taken.lineTotal'), value: money(item.total ?? zero) },
        ]}
      />
    </>
  );
}

/** Without the right to edit, it only shows the item. */
export function WorkItemSheet({ id, ...props }: Props & { id: string }): ReactElement {
  const { t } = useLocale();
  const canEdit = useCan(workItemRoutes.update.access);
  const query = useApi(call(workItemRoutes.get, { id }));
  return (
    <RecordSheet
      {...{ query, canEdit }}
      title={() => t('taken.item')}
      rowId={id}
      form={(item) => <WorkItemForm {...props} item={item} />}
      facts={(item) => <WorkItemFacts item={item} />}
      onClose={props.onClose}
    />
  );
}
