import type { Day } from '@timesheet/domain/calendar/dates';
import type { ClosingBalances } from '@timesheet/domain/statements/closing-balances';
import { sortByName } from '@timesheet/domain/text/search';
import type { Table } from '@/documents/document';
import { listTable, type ListColumn } from '@/documents/list-table';
import type { Locale } from '@/utils/locale';
import type { Books } from './read-books';

/** Everyone with their closing balance, and what else the firm keeps about them. */
export function balanceTables({ t, day, language }: Locale, books: Books, date: Day): Table[] {
  function tableOf<Row extends { id: string; name: string }>(
    group: keyof ClosingBalances,
    rows: Row[] | undefined,
    meaning: string,
    details: ListColumn<Row>[],
  ): Table[] {
    const closing = books.balances?.[group];
    if (!closing || !rows) return [];
    const balances = new Map(closing.map(({ id, balance }) => [id, balance]));
    const sorted = sortByName(
      rows.filter(({ id }) => balances.has(id)),
      ({ name }) => name,
      language,
    );
    return [
      listTable(t(`workbook.balances.${group}`), sorted, [
        [t('common.name'), ({ name }) => name],
        [t('workbook.columns.on', { what: meaning, date: day(date) }), ({ id }) => balances.get(id), 'money'],
        ...details,
      ]),
    ];
  }
  const clients = new Map(books.clients?.map((client) => [client.id, client]));

  return [
    ...tableOf('staff', books.people, t('workbook.columns.owed'), [
      [t('staff.startDate'), (person) => person.start_date, 'day'],
      [t('common.status'), (person) => t(person.active ? 'staff.active' : 'staff.inactive')],
      [
        t('workbook.columns.on', { what: t('staff.dailyWage'), date: day(date) }),
        (person) => person.daily_wage,
        'money',
      ],
      [t('common.phone'), (person) => person.phone],
      [t('staff.iban'), (person) => person.iban],
    ]),
    ...tableOf('contractors', books.contractors, t('workbook.columns.owed'), [
      [t('workbook.columns.trade'), (contractor) => contractor.trade],
      [t('common.phone'), (contractor) => contractor.phone],
    ]),
    ...tableOf('projects', books.projects, t('workbook.columns.toCollect'), [
      [t('common.status'), (project) => t(`taken.statuses.${project.status}`)],
      [t('taken.startDate'), (project) => project.start_date, 'day'],
      [t('taken.client'), (project) => project.client_name],
      [t('common.phone'), (project) => clients.get(project.client_id ?? '')?.phone],
      [t('taken.taxNumber'), (project) => clients.get(project.client_id ?? '')?.tax_no],
    ]),
    ...tableOf('accounts', books.accounts, t('cash.balance'), [
      [
        t('statement.broughtForward'),
        ({ id }) => books.cashBooks.find(({ account }) => account.id === id)?.book.opening_balance,
        'money',
      ],
      [t('cash.type'), (account) => t(`cash.types.${account.type}`)],
    ]),
  ];
}
