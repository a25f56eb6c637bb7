import { zero } from '@timesheet/domain/money/decimal';
import { workItemRoutes, type WorkItem } from '@timesheet/domain/taken/contract';
import { lineTotal } from '@timesheet/domain/taken/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Figures } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { decimalIn } from '@/components/form/NumberInput';
import { TextField } from '@/components/form/TextField';
import { HistoryButton } from '@/components/HistoryButton';
import { Column, Row } from '@/components/layout/Stack';
import { RecordSheet } from '@/components/form/RecordSheet';
import { Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useRecordForm } from '@/hooks/useRecordForm';
import { call } from '@/services/api';

interface Props {
  projectId: string;
  onClose(): void;
}

function WorkItemForm({ projectId, item, onClose }: Props & { item?: WorkItem }): ReactElement {
  const { t, money } = useLocale();
  const form = useRecordForm({
    routes: workItemRoutes,
    row: item,
    valuesOf: (row) => ({
      description: row?.description ?? '',
      unit: row?.unit ?? '',
      quantity: row?.quantity ?? '',
      unit_price: row?.unit_price ?? '',
      date: row?.date,
    }),
    bodyOf: (values) => ({ ...values, project_id: projectId }),
    onSaved: onClose,
  });
  const [quantity, price] = useWatch({ control: form.control, name: ['quantity', 'unit_price'] }).map(decimalIn);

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
      title={t(item ? 'taken.editItem' : 'taken.addItem')}
      onClose={onClose}
      actions={item && <HistoryButton rowId={item.id} />}
      onDelete={item && (() => deleteItem(form.row ?? item))}
    >
      <TextField form={form} name="description" kind="long" label={t('common.description')} autoFocus={!item} />
      <Row style={styles.pair}>
        <Column grow>
          <NumberField form={form} name="quantity" kind="quantity" label={t('taken.quantity')} />
        </Column>
        <Column grow>
          <TextField form={form} name="unit" label={t('taken.unit')} hint={t('taken.unitHint')} />
        </Column>
      </Row>
      <NumberField form={form} name="unit_price" label={t('taken.unitPrice')} />
      <Row aria-live="polite">
        <Column grow>
          <Text color="muted">{t('taken.lineTotal')}</Text>
        </Column>
        <Text variant="heading">{quantity && price ? money(lineTotal(quantity, price)) : '–'}</Text>
      </Row>
      {item && <DateField form={form} name="date" label={t('common.date')} />}
    </FormSheet>
  );
}

function WorkItemFacts({ item }: { item: WorkItem }): ReactElement {
  const { t, money, quantity } = useLocale();
  return (
    <>
      <Text variant="strong">{item.description}</Text>
      <Figures
        figures={[
          { label: t('taken.quantity'), value: `${quantity(item.quantity)} ${item.unit}` },
          { label: t('taken.unitPrice'), value: money(item.unit_price ?? zero) },
          { label: t('taken.lineTotal'), value: money(item.total ?? zero) },
        ]}
      />
    </>
  );
}

/** Adds an item, or with `id` edits it. Without the right to edit, it only shows the item. */
export function WorkItemSheet({ id, ...props }: Props & { id?: string }): ReactElement {
  const { t } = useLocale();
  const canEdit = useCan(workItemRoutes.update.access);
  const query = useApi(id && call(workItemRoutes.get, { id }));
  if (!id) return <WorkItemForm {...props} />;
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

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
