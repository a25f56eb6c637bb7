import type { CashAccount } from '@timesheet/domain/cash/contract';
import type { Counting } from '@timesheet/domain/cash/counting';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { CheckRow } from '@/components/CheckRow';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Segmented } from '@/components/Segmented';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  ref?: Ref<View>;
  account: CashAccount;
  alsoIn?: CashAccount;
  counting: Exclude<Counting, 'none'>;
  value: boolean | null;
  onChange(value: boolean): void;
  error?: string;
  warning?: string;
}

/** Whether the opening balance already includes the money. The question has no default, since either can be wrong. */
export function CountedChoice({
  ref,
  account,
  alsoIn,
  counting,
  value,
  onChange,
  error,
  warning,
}: Props): ReactElement {
  const { t, day, money } = useLocale();
  if (counting === 'offer') {
    return (
      <FieldFrame {...{ ref, error, warning }}>
        <CheckRow
          label={t('cash.counted.label')}
          caption={t('cash.counted.offer')}
          checked={value === true}
          onChange={onChange}
        />
      </FieldFrame>
    );
  }
  const label = alsoIn
    ? t('cash.counted.questionOfTwo', { name: account.name, other: alsoIn.name })
    : t('cash.counted.question', { name: account.name });
  const opening = { name: account.name, date: day(account.added_on), amount: money(account.opening_balance) };
  return (
    <FieldFrame {...{ ref, label, error, warning }} hint={t('cash.counted.hint', opening)}>
      <Segmented
        label={label}
        segments={(['yes', 'no'] as const).map((answer) => ({ value: answer, label: t(`cash.counted.${answer}`) }))}
        value={value === null ? undefined : value ? 'yes' : 'no'}
        onChange={(answer) => onChange(answer === 'yes')}
      />
    </FieldFrame>
  );
}
