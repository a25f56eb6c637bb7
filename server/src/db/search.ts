import sql, { type Sql } from 'sql-template-tag';

/** Whether every typed word is somewhere in the text, whatever its case and accents. */
export function hasWords(text: Sql, search: string): Sql {
  const patterns = search.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`fold_text(${text}) like all (array(select fold_text(unnest(${patterns}::text[]))))`;
}
