import type { Assignment } from '@timesheet/domain/given/contract';
import { quantityLeft } from '@timesheet/domain/given/rules';
import { sum } from '@timesheet/domain/money/decimal';
import type { WorkItem } from '@timesheet/domain/taken/contract';
import { matchesSearch } from '@timesheet/domain/text/search';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { RowsCard, SectionTitle } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { Column } from '@/components/layout/Stack';
import { LoadState } from '@/components/Loaded';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { describeQuantity } from '@/utils/describe-quantity';
import { joinFacts } from '@/utils/join-facts';
import { OverPriceNotice } from './OverPriceNotice';
import { TermsFields } from './TermsFields';
import type { AssignForm } from './useAssignForm';

const searchableFrom = 8;

/** The project's work items to tick, each saying who has it already. */
export function WorkItemChoices({ assign }: { assign: AssignForm }): ReactElement {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const { items, given, ticked, form } = assign;
  const [search, setSearch] = useState('');
  // Without the assignments, an item that is already given would look free.
  if (!items.data || !given.data) return <LoadState query={items.data ? given : items} />;

  function renderItem(item: WorkItem): ReactElement {
    const slot = ticked.get(item.id);
    const holders = given.data?.filter((job) => job.work_item_id === item.id) ?? [];
    const price = item.total && t('given.clientPrice', { amount: money(item.total) });
    const left = holders.length > 0 && describeQuantity(locale, quantityLeft(item, holders), item.unit);
    return (
      <Column key={item.id} gap="none" style={styles.item}>
        <CheckRow
          label={item.description}
          caption={joinFacts(
            describeQuantity(locale, item.quantity, item.unit),
            left && t('given.quantityLeft', { quantity: left }),
            price,
          )}
          checked={slot !== undefined}
          onChange={(checked) => assign.tick(item, checked)}
        />
        <Column style={styles.details}>
          {holders.map((job) => (
            <Text key={job.id} variant="caption" color="orange">
              {t('given.alreadyGiven', { name: job.contractor_name, amount: money(job.agreed_amount) })}
            </Text>
          ))}
          {slot && <ItemAmount key={slot.key} form={form} index={slot.index} item={item} holders={holders} />}
        </Column>
      </Column>
    );
  }

  return (
    <>
      <SectionTitle title={t('given.workItems')} />
      <LoadState query={given} />
      {items.data.length === 0 && <Text color="muted">{t('given.noWorkItems')}</Text>}
      {items.data.length >= searchableFrom && <SearchField value={search} onChange={setSearch} />}
      <RowsCard>
        {items.data.filter((item) => ticked.has(item.id) || matchesSearch(item.description, search)).map(renderItem)}
      </RowsCard>
    </>
  );
}

interface AmountProps {
  form: AssignForm['form'];
  index: number;
  item: WorkItem;
  holders: Assignment[];
}

function ItemAmount({ form, index, item, holders }: AmountProps): ReactElement {
  const name = `jobs.${index}.agreed_amount` as const;
  return (
    <Column style={styles.amount} role="group" aria-label={item.description}>
      <TermsFields form={form} prefix={`jobs.${index}.`} startsOpen={holders.length > 0}>
        <OverPriceNotice
          typed={useWatch({ control: form.control, name })}
          alreadyAgreed={sum(holders.map((job) => job.agreed_amount))}
          clientPrice={item.total}
        />
      </TermsFields>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.m, paddingVertical: space.s },
  details: { paddingLeft: size.tick + space.m - space.xs },
  amount: { paddingVertical: space.xs },
});
