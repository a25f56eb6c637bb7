import type { Movement } from '@timesheet/domain/cash/contract';
import { usualDirection } from '@timesheet/domain/cash/rules';
import type { ReactElement } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useProjects } from '@/hooks/useProjects';
import type { TextKey } from '@/locales';
import { hasOwnProject, savedValues } from './movement-values';
import { useAccounts } from './useAccounts';

/** A movement for someone who may not change it. */
export function MovementFacts({ movement }: { movement: Movement }): ReactElement {
  const { t, money, day } = useLocale();
  const { accounts } = useAccounts();
  const { kind, direction, amount, date, description, ...ids } = savedValues(movement);
  const nameOf = (id: string): string | undefined => accounts.find((account) => account.id === id)?.name;
  const project = useProjects().find(({ id }) => id === movement.project_id);
  const usual = usualDirection(kind);
  const fact = (label: TextKey, value: string | false | null | undefined): ReactElement | null =>
    value ? (
      <FieldFrame label={t(label)}>
        <Text variant="input">{value}</Text>
      </FieldFrame>
    ) : null;

  return (
    <>
      <Text variant="figure">{money(amount)}</Text>
      {kind === 'transfer' ? (
        <>
          {fact('cash.fromAccount', nameOf(ids.from_account_id))}
          {fact('cash.toAccount', nameOf(ids.to_account_id))}
        </>
      ) : (
        <>
          {fact('cash.account', nameOf(ids.cash_account_id))}
          {fact('cash.direction', t(`cash.${direction === usual ? 'usual' : 'back'}.${usual}`))}
        </>
      )}
      {fact('common.date', day(date))}
      {fact('cash.opening', movement.already_counted && t('cash.counted.short'))}
      {fact('common.description', description)}
      {fact('common.project', hasOwnProject(kind) && project?.name)}
      {fact('cash.category', movement.category && t(`cash.categories.${movement.category}`))}
      {fact('history.fields.label', movement.advance && t('cash.advance'))}
      {fact('workbook.columns.author', movement.created_by_name)}
    </>
  );
}
