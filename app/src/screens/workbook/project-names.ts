import type { Locale } from '@/utils/locale';
import { withDistinctNames } from '@/utils/project-names';
import type { Books } from './read-books';

function projectsShown({ balances, jobs, progress, items, unbookedItems, months, cashBooks }: Books): Set<unknown> {
  const lines = [jobs, items, unbookedItems, ...cashBooks.map(({ book }) => book.items)];
  return new Set([
    ...(balances?.projects ?? []).map(({ id }) => id),
    ...lines.flatMap((rows) => rows?.map(({ project_id }) => project_id) ?? []),
    ...(progress ?? []).map(({ taken_project_id }) => taken_project_id),
    ...months.flatMap(({ entries }) => entries.flatMap((entry) => [entry.project_id, entry.second_project_id])),
  ]);
}

/** The books with namesakes told apart, so that each project's rows can be added up to its own balance. */
export function withProjectsApart(locale: Locale, books: Books): Books {
  // A namesake that came later must not change a closed period's file.
  const shown = projectsShown(books);
  const projects =
    books.projects &&
    withDistinctNames(
      locale,
      books.projects.filter(({ id }) => shown.has(id)),
    );
  const names = new Map<string | null, string>(projects?.map(({ id, name }) => [id, name]));
  const nameOf = (id: string | null, name: string | null): string | null => name && (names.get(id) ?? name);
  return {
    ...books,
    projects,
    months: books.months.map((month) => ({
      ...month,
      entries: month.entries.map((entry) => ({
        ...entry,
        project_name: nameOf(entry.project_id, entry.project_name),
        second_project_name: nameOf(entry.second_project_id, entry.second_project_name),
      })),
    })),
    cashBooks: books.cashBooks.map(({ account, book }) => ({
      account,
      book: {
        ...book,
        items: book.items.map((line) => ({ ...line, project_name: nameOf(line.project_id, line.project_name) })),
      },
    })),
  };
}
