import { money as wageField } from '@timesheet/domain/api/fields';
import { add, zero } from '@timesheet/domain/money/decimal';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { totalAt, wageChecksRoute, type WageCheck } from '@timesheet/domain/staff/wage-checks';
import { workedDays } from '@timesheet/domain/timesheet/rules';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Facts } from '@/components/Facts';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { useLocale } from '@/hooks/useLocale';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call, send } from '@/services/api';
import { showToast } from '@/services/overlays';
import { wordBalance } from '@/utils/balance';
import { wordPeriod } from '@/utils/periods';

/** Shows what a first wage makes of the days at zero as it is typed. The save is checked against that total. */
export function FirstWageSheet({ check, onClose }: { check: WageCheck; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t, money, quantity } = locale;
  const [shown, setShown] = useState(check);
  const { id, name, version, days } = shown;
  const totalOf = (typed: string): string | undefined => {
    const wage = wageField.safeParse(typed).data;
    return wage && totalAt(wage, shown);
  };

  async function showFresh(): Promise<void> {
    const checks = await send(call(wageChecksRoute)).catch(() => undefined);
    const fresh = checks?.items.find((other) => other.id === id && other.needs_wage);
    if (fresh) setShown(fresh);
    else if (checks) {
      onClose();
      showToast({ message: t('wageCheck.answered', { name }) });
    }
  }

  const form = useSaveForm({
    defaults: { daily_wage: '' },
    title: `${t('staff.dailyWage')}: ${name}`,
    request: ({ daily_wage }) =>
      call(staffRoutes.update, { id, body: { daily_wage, version, expected_total: totalOf(daily_wage) } }),
    onSaved({ daily_wage, earned }) {
      onClose();
      showToast({
        message: t('wageCheck.given', { name, wage: money(daily_wage ?? zero), total: money(earned ?? zero) }),
      });
    },
    onRefused: ({ code }) => code !== 'invalid_input' && showFresh(),
  });
  const total = totalOf(useWatch({ control: form.control, name: 'daily_wage' })) ?? zero;
  const [from, to] = [days[0]?.date, days.at(-1)?.date];

  return (
    <FormSheet form={form} title={name} onClose={onClose}>
      <NumberField form={form} name="daily_wage" label={t('staff.dailyWage')} autoFocus />
      {from && to && (
        <Facts
          facts={[
            { label: t('statement.period'), value: wordPeriod(locale, { from, to }) },
            { label: t('timesheet.month.days'), value: quantity(workedDays(days)) },
            { label: t('timesheet.month.earned'), value: money(total) },
            { label: t('reprice.balanceAfter'), value: wordBalance(locale, add(shown.balance ?? zero, total)).text },
          ]}
        />
      )}
    </FormSheet>
  );
}
