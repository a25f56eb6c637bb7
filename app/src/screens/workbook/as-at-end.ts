import type { Day } from '@timesheet/domain/calendar/dates';
import type { Books } from './read-books';

const begunOf = <Row extends { in_books: boolean }>(rows: Row[] | null): Row[] | null =>
  rows && rows.filter((row) => row.in_books);

/** The books without whoever came into them after a day, and with wages as they stood on it. */
export function asAtEnd(books: Books, day: Day): Books {
  const { balances } = books;
  const wages = new Map(balances?.staff?.map(({ id, daily_wage }) => [id, daily_wage]));
  return {
    ...books,
    people: books.people?.map((person) => ({ ...person, daily_wage: wages.get(person.id) ?? null })),
    wages: books.wages
      ?.filter(({ staff_id }) => wages.get(staff_id))
      .map((wage) => ({ ...wage, to_date: wage.to_date && wage.to_date < day ? wage.to_date : null })),
    balances: balances && {
      staff: begunOf(balances.staff),
      contractors: begunOf(balances.contractors),
      projects: begunOf(balances.projects),
      accounts: begunOf(balances.accounts),
    },
  };
}
