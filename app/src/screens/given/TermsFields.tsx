import type { Money } from '@timesheet/domain/money/decimal';
import { lineTotal } from '@timesheet/domain/taken/rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/form/NumberField';
import { decimalIn } from '@/components/form/NumberInput';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import type { SaveForm } from '@/hooks/useSaveForm';
import type { Terms } from './job-terms';

interface Props<Values extends FieldValues> {
  form: SaveForm<Values>;
  /** Where the job's fields are in a form of several: `jobs.0.`. */
  prefix?: string;
  hint?: string;
  /** The quantity needs a look. */
  startsOpen?: boolean;
  /** Stands under the agreed amount. */
  children?: ReactNode;
}

function productOf(typedQuantity: string, typedPrice: string): Money | undefined {
  const [quantity, price] = [decimalIn(typedQuantity), decimalIn(typedPrice)];
  return quantity && price && lineTotal(quantity, price);
}

/** A job's agreed amount. Its quantity, unit price and retention stay out of sight until they are wanted. */
export function TermsFields<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { form, prefix = '', hint, startsOpen, children } = props;
  const { t, money } = useLocale();
  const { control, getValues, setValue, clearErrors } = form;
  const pathOf = (field: keyof Terms): Path<Values> => `${prefix}${field}` as Path<Values>;
  const [agreed = '', quantity = '', price = '', retention = ''] = useWatch({
    control,
    name: (['agreed_amount', 'quantity', 'unit_price', 'retention_percent'] as const).map(pathOf),
  }) as (string | undefined)[];
  const [isOpen, setIsOpen] = useState(Boolean(startsOpen || price || retention));
  const product = productOf(quantity, price);

  // Only typing fills the amount, so that one which was agreed otherwise stands.
  function fillAmount(): void {
    const filled = productOf(getValues(pathOf('quantity')), getValues(pathOf('unit_price')));
    if (!filled) return;
    setValue(pathOf('agreed_amount'), filled as PathValue<Values, Path<Values>>, { shouldDirty: true });
    clearErrors(pathOf('agreed_amount'));
  }

  return (
    <>
      {isOpen && (
        <>
          <Row style={styles.pair}>
            <Column grow>
              <NumberField
                form={form}
                name={pathOf('quantity')}
                kind="quantity"
                label={t('given.quantity')}
                onEdited={fillAmount}
              />
            </Column>
            <Column grow>
              <TextField form={form} name={pathOf('unit')} label={t('given.unit')} />
            </Column>
          </Row>
          <NumberField form={form} name={pathOf('unit_price')} label={t('given.unitPrice')} onEdited={fillAmount} />
        </>
      )}
      <NumberField form={form} name={pathOf('agreed_amount')} label={t('given.agreedAmount')} hint={hint} />
      {!!product && !!decimalIn(agreed) && product !== agreed && (
        <Notice message={t('given.notTheProduct', { amount: money(product) })} />
      )}
      {children}
      {isOpen ? (
        <NumberField
          form={form}
          name={pathOf('retention_percent')}
          kind="quantity"
          label={t('given.retentionPercent')}
          hint={t('given.retentionHint')}
        />
      ) : (
        <Button
          look="plain"
          icon="calculator-outline"
          label={t('given.terms')}
          onPress={() => setIsOpen(true)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, more: { alignSelf: 'flex-start' } });
