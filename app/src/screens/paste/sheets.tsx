import { itemList, type ItemField } from '@timesheet/domain/paste/items';
import { peopleList, type PersonField } from '@timesheet/domain/paste/people';
import { addPeopleRoute, staffRoutes, type NewPerson } from '@timesheet/domain/staff/contract';
import { groupIban } from '@timesheet/domain/staff/iban';
import { addItemsRoute, workItemRoutes, type NewWorkItem } from '@timesheet/domain/taken/contract';
import { useMemo, type ReactElement } from 'react';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { describePricing } from '@/utils/describe-quantity';
import { joinFacts } from '@/utils/join-facts';
import { PasteSheet } from './PasteSheet';
import type { Target } from './target';

export function PastePeople({ onClose }: { onClose(): void }): ReactElement {
  const { t, money, day } = useLocale();
  const people = useAll(call(staffRoutes.list)).data;
  const target: Target<PersonField, NewPerson> = {
    name: 'people',
    kind: peopleList,
    labels: {
      name: 'staff.name',
      surname: 'paste.surname',
      daily_wage: 'staff.dailyWage',
      start_date: 'staff.startDate',
      end_date: 'paste.endDate',
      opening_balance: 'adjustmentKinds.opening',
      debt: 'paste.debt',
      phone: 'common.phone',
      iban: 'staff.iban',
      active: 'staff.active',
      days: 'paste.days',
      total: 'paste.earned',
    },
    savedNames: useMemo(() => people?.map(({ name }) => name), [people]),
    savedIbans: useMemo(() => people?.flatMap(({ iban }) => iban ?? []), [people]),
    factsOf: ({ start_date, opening_balance, phone, iban }) =>
      [
        joinFacts(day(start_date), phone),
        // On a line of its own, where its minus sign cannot be parted from it.
        opening_balance && `${t('adjustmentKinds.opening')} ${money(opening_balance)}`,
        iban && groupIban(iban),
      ]
        .filter(Boolean)
        .join('\n'),
    request: (staff) => call(addPeopleRoute, { body: { staff } }),
  };
  return <PasteSheet target={target} onClose={onClose} />;
}

export function PasteItems({ projectId, onClose }: { projectId: string; onClose(): void }): ReactElement {
  const locale = useLocale();
  const saved = useAll(call(workItemRoutes.list, { query: { project_id: projectId } })).data;
  const target: Target<ItemField, NewWorkItem> = {
    name: 'items',
    kind: itemList,
    labels: {
      description: 'common.description',
      unit: 'taken.unit',
      quantity: 'taken.quantity',
      unit_price: 'taken.unitPrice',
      total: 'taken.lineTotal',
    },
    savedNames: useMemo(() => saved?.map(({ description }) => description), [saved]),
    factsOf: (item) => describePricing(locale, item.quantity, item.unit, item.unit_price),
    request: (items) => call(addItemsRoute, { body: { project_id: projectId, items } }),
  };
  return <PasteSheet target={target} onClose={onClose} />;
}
