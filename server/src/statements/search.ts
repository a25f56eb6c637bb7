import { labelsNamedBy } from '@timesheet/domain/cash/label-words';
import { absolute, type Money } from '@timesheet/domain/money/decimal';
import { readTypedNumber } from '@timesheet/domain/money/typed-number';
import { languages } from '@timesheet/domain/text/language';
import sql, { join, type Sql } from 'sql-template-tag';
import { hasWords } from '../db/search';

/** Every amount that the text could mean, in either language and without its sign. */
const amountsIn = (text: string): Money[] =>
  languages
    .map((language) => readTypedNumber(text, 'money', language))
    .flatMap((read) => ('value' in read ? [read.value] : 'readings' in read ? read.readings : []))
    .map(absolute);

/** A whole number also finds the amounts that have kuruş besides. */
const isAmount = (text: string): Sql =>
  sql`(abs(amount) = any (${amountsIn(text)}::numeric[]) or trunc(abs(amount)) = any (${amountsIn(text)}::numeric[]))`;

/** A line's facts are slow to work out, so they are named only for a word that needs them. */
function hasLabel(word: string): Sql {
  const { kinds, categories, advance } = labelsNamedBy(word);
  const labels = [sql`kind = any (${kinds}::text[])`];
  if (categories.length > 0)
    labels.push(sql`kind = 'other_expense' and facts ->> 'category' = any (${categories}::text[])`);
  if (advance) labels.push(sql`party_id is not null and facts ->> 'advance' = 'true'`);
  return join(labels, ' or ');
}

/**
 * Names are matched once, which is quicker than looking up each line's. `is true` drops a line at the first word that it
 * lacks, where a null would have every other word tried too.
 */
const hasWord = (word: string): Sql => sql`(
  ${isAmount(word)} or ${hasLabel(word)}
  or party_id in (select id from party_names() where ${hasWords(sql`name`, word)})
  or project_id in (select id from taken_projects where ${hasWords(sql`name`, word)})
  or ${hasWords(sql`description`, word)} or ${hasWords(sql`named`, word)}) is true`;

/** A line that has each word in its text or labels, or as its amount. An amount may also have spaces in it: `1 250 TL`. */
export function matchesSearch(search: string): Sql {
  const words = [...new Set(search.split(/\s+/))];
  return sql`(${isAmount(search)} or ${join(words.map(hasWord), ' and ')})`;
}
