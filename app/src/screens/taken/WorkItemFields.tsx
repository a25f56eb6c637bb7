import { lineTotal } from '@timesheet/domain/taken/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { NumberField } from '@/components/form/NumberField';
import { decimalIn } from '@/components/form/NumberInput';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import type { SaveForm } from '@/hooks/useSaveForm';

export type ItemValues = Record<'description' | 'unit' | 'quantity' | 'unit_price', string> & {
  date?: string;
  effective_date?: string;
};

/** What a new item and a saved one share. The usual units are chips, and any other is typed. */
export function WorkItemFields({ form, autoFocus }: { form: SaveForm<ItemValues>; autoFocus?: boolean }): ReactElement {
  const { t, money } = useLocale();
  const [typedUnit, ...numbers] = useWatch({ control: form.control, name: ['unit', 'quantity', 'unit_price'] });
  const [quantity, price] = numbers.map(decimalIn);
  return (
    <>
      <TextField form={form} name="description" kind="long" label={t('common.description')} autoFocus={autoFocus} />
      <Row style={styles.pair}>
        <Column grow>
          <NumberField form={form} name="quantity" kind="quantity" label={t('taken.quantity')} />
        </Column>
        <Column grow>
          <TextField form={form} name="unit" label={t('taken.unit')} />
        </Column>
      </Row>
      <Column gap="m" style={styles.chipsFirst}>
        <NumberField form={form} name="unit_price" label={t('taken.unitPrice')} />
        <Row wrap gap="xs" role="group" aria-label={t('taken.usualUnits')}>
          {['m²', 'm³', 'm', 'kg', 'ton', t('taken.piece')].map((unit) => (
            <Chip
              key={unit}
              label={unit}
              selected={unit === typedUnit}
              onPress={() => form.setValue('unit', unit, { shouldDirty: true })}
            />
          ))}
        </Row>
      </Column>
      <Row aria-live="polite">
        <Column grow>
          <Text color="muted">{t('taken.lineTotal')}</Text>
        </Column>
        <Text variant="heading">{quantity && price ? money(lineTotal(quantity, price)) : '–'}</Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  // The chips stand under the unit, and Tab still goes from there straight to the price.
  chipsFirst: { flexDirection: 'column-reverse' },
});
