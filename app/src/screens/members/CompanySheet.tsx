import { companyRoutes, type Company } from '@timesheet/domain/members/contract';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { PickField } from '@/components/form/PickField';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import { useRecordForm } from '@/hooks/useRecordForm';
import { currencyOptions } from '@/utils/currencies';
import { timeZoneOptions } from '@/utils/time-zones';

type Values = Record<'name' | 'address' | 'phone' | 'tax_no' | 'time_zone' | 'currency', string>;

export function CompanySheet({ onClose }: { onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { company, currency_is_fixed } = useMe();
  const form = useRecordForm({
    routes: { update: companyRoutes.update },
    row: company,
    valuesOf: ({ name, address, phone, tax_no, time_zone, currency }: Company = company): Values => ({
      name,
      address: address ?? '',
      phone: phone ?? '',
      tax_no: tax_no ?? '',
      time_zone,
      currency,
    }),
    bodyOf: (values) => values,
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t('settings.company.details')} onClose={onClose}>
      <Text color="muted">{t('settings.company.onDocuments')}</Text>
      <TextField form={form} name="name" kind="name" label={t('auth.companyName')} />
      <TextField form={form} name="address" label={t('settings.company.address')} />
      <TextField form={form} name="phone" kind="phone" label={t('common.phone')} />
      <TextField form={form} name="tax_no" label={t('settings.company.taxNo')} />
      {(!currency_is_fixed || form.getValues('currency') !== company.currency) && (
        <PickField
          form={form}
          name="currency"
          label={t('auth.currency')}
          hint={t('settings.company.currencyHint')}
          options={currencyOptions(locale, company.currency)}
        />
      )}
      <PickField
        form={form}
        name="time_zone"
        label={t('settings.company.timeZone')}
        hint={t('settings.company.timeZoneHint')}
        options={timeZoneOptions(company.time_zone)}
      />
    </FormSheet>
  );
}
