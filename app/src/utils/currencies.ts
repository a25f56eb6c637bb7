import { usualCurrencies } from '@timesheet/domain/money/currencies';
import type { Option } from '@/components/overlays/PickerSheet';
import { joinFacts } from './join-facts';
import type { Locale } from './locale';

/** `current` may be any code that the API was given. */
export function currencyOptions({ t }: Locale, current?: string): Option[] {
  const usual = usualCurrencies.map((code) => ({ value: code, label: joinFacts(code, t(`currencies.${code}`)) }));
  return !current || usual.some(({ value }) => value === current)
    ? usual
    : [{ value: current, label: current }, ...usual];
}
